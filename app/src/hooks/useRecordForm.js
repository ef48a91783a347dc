import { useEffect, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { applyPatch, patchBetween, sameValue } from "../../../rules/patches";
import { saveAndSaySo } from "../services/saveAndSaySo";
import { toTyped, withoutSecrets } from "../utils/typedValues";
import { useFieldForm } from "./useFieldForm";
import { useLeaveGuard } from "./useLeaveGuard";
import { useWorkspace } from "./useSession";
import { useSteady } from "./useSteady";

/**
 * The form of a screen that saves one record and then leaves: a `record` to edit, or else a new one starting from
 * `defaults`. It keeps the version and values that it opened with, keeps unsaved typing as a draft, and asks
 * before dropping it.
 */
export function useRecordForm({ kind, record, defaults = {}, onSaved }) {
  const workspace = useWorkspace();
  const { drafts } = workspace;
  const { fields } = kind;
  const isFinished = useRef(false);
  const [{ draftName, draft, recordId }] = useState(() => {
    const name = `${kind.name}/${record?.id ?? `new/${defaults.caseId ?? ""}`}`;
    const stored = drafts.get(name);
    const wasSaved = !record && stored && workspace.get(kind.name, stored.recordId);
    return {
      draftName: name,
      draft: wasSaved ? undefined : stored,
      recordId: record?.id ?? workspace.newId(),
    };
  });
  const startFrom = (from) => ({
    opened: from,
    untouched: toTyped(fields, from ? kind.valuesOf(from) : defaults),
  });
  const [start, setStart] = useState(() => startFrom(draft?.opened ?? record));
  const { opened, untouched } = start;

  const context = useSteady(workspace.contextFor(opened ?? defaults));
  const changesTo = (values) => (opened ? patchBetween(kind.valuesOf(opened), values) : values);

  function finish() {
    isFinished.current = true;
    drafts.remove(draftName);
  }

  async function save(values) {
    const saved = await (opened
      ? workspace.update(kind.name, opened, changesTo(values))
      : workspace.create(kind.name, recordId, values));
    finish();
    return saved;
  }

  const form = useFieldForm({
    fields,
    context,
    typing: untouched,
    check: (values) => kind.check(opened ?? null, changesTo(values), context),
    async onSubmit(values) {
      if (isFinished.current) return;
      onSaved(await saveAndSaySo(workspace, () => save(values)));
    },
  });
  const { getValues, reset, subscribe } = form;

  function keepDraft(typed, from) {
    if (isFinished.current || sameValue(typed, from.untouched)) drafts.remove(draftName);
    else drafts.set(draftName, { recordId, opened: from.opened, typed: withoutSecrets(fields, typed) });
  }

  const restoreDraft = useLatestCallback(() =>
    reset({ ...untouched, ...draft.typed }, { keepDefaultValues: true }),
  );
  const onTyped = useLatestCallback(({ values }) => keepDraft(values, start));
  // After Reload or Overwrite the form moves to the record as it now is, and what is unsaved comes along.
  const onDecided = useLatestCallback((ids) => {
    const current = opened && ids.includes(recordId) && workspace.get(kind.name, recordId);
    if (!current) return;
    const fresh = startFrom(current);
    const typed = applyPatch(fresh.untouched, patchBetween(untouched, getValues()));
    setStart(fresh);
    reset(typed);
    keepDraft(typed, fresh);
  });

  useEffect(() => {
    if (draft) restoreDraft();
    return subscribe({ formState: { values: true }, callback: onTyped });
  }, [draft, onTyped, restoreDraft, subscribe]);
  useEffect(() => workspace.onDecided(onDecided), [workspace, onDecided]);

  useLeaveGuard({
    hasUnsaved: () => !isFinished.current && !sameValue(getValues(), untouched),
    onDiscard: finish,
  });

  return useSteady({
    ...form,
    opened,
    recordId,
    finish,
    readOnly: workspace.readOnly,
    wasRestored: Boolean(draft),
  });
}
