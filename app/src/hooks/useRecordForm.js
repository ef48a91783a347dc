import { useEffect, useRef, useState } from "react";
import { patchBetween, sameValue } from "../../../rules/patches";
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
  const [{ draftName, draft, opened, recordId, untouched }] = useState(() => {
    const name = `${kind.name}/${record?.id ?? `new/${defaults.caseId ?? ""}`}`;
    const stored = drafts.get(name);
    const wasSaved = !record && stored && workspace.get(kind.name, stored.recordId);
    const start = stored?.opened ?? record;
    return {
      draftName: name,
      draft: wasSaved ? undefined : stored,
      opened: start,
      recordId: record?.id ?? workspace.newId(),
      untouched: toTyped(fields, start ? kind.valuesOf(start) : defaults),
    };
  });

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
    values: opened ? kind.valuesOf(opened) : defaults,
    check: (values) => kind.check(opened ?? null, changesTo(values), context),
    async onSubmit(values) {
      if (isFinished.current) return;
      onSaved(await saveAndSaySo(workspace, () => save(values)));
    },
  });
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    if (draft) reset({ ...untouched, ...draft.typed }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback({ values: typed }) {
        if (isFinished.current || sameValue(typed, untouched)) drafts.remove(draftName);
        else drafts.set(draftName, { recordId, opened, typed: withoutSecrets(fields, typed) });
      },
    });
  }, [draft, draftName, drafts, fields, opened, recordId, reset, subscribe, untouched]);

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
