import pLimit from "p-limit";
import { leafFields } from "../../../rules/fields/fieldTree";
import { applyPatch, isEmpty, patchBetween, patchOf, valueAt } from "../../../rules/patches";
import { sectionKind } from "../../../rules/workflow/sectionKind";
import { fromTyped, respelled, toTyped, withoutSecrets } from "./typedValues";

/**
 * What stands behind a workflow step's form, which stays open across saves: the record that it builds on, and
 * which of its typing is not saved yet.
 */
export function openSectionTyping(workspace, { fields, prefill }, id) {
  const { drafts } = workspace;
  const draftName = `section/${id}`;
  const inTurn = pLimit(1);
  let opened;
  let openedInCase;
  let untouched;

  const savedPayload = () => sectionKind.valuesOf(opened).payload;
  const unsavedIn = (typed) => patchBetween(untouched, respelled(fields, typed));

  function startFrom(record, unsaved = {}) {
    opened = record;
    openedInCase = workspace.contextFor(record).caseRecord;
    const suggested = prefill?.(openedInCase, savedPayload()) ?? {};
    untouched = toTyped(fields, applyPatch(savedPayload(), suggested));
    return applyPatch(untouched, unsaved);
  }

  function changesIn(values, context) {
    const shown = fromTyped(fields, toTyped(fields, savedPayload()), context);
    return { payload: patchBetween(shown, values) };
  }

  function keepDraft(typed) {
    const unsaved = patchBetween(
      withoutSecrets(fields, untouched),
      withoutSecrets(fields, respelled(fields, typed)),
    );
    if (isEmpty(unsaved)) drafts.remove(draftName);
    else drafts.set(draftName, { recordId: id, opened, typed: unsaved });
  }

  /** Puts a mask in the place of each SSN that was saved, unless it has been typed in since. */
  function maskSecrets(form) {
    for (const { name } of leafFields(fields, untouched).filter(({ field }) => field.secret)) {
      const path = name.split(".");
      const [saved, mask] = [valueAt(untouched, path), valueAt(savedPayload(), path) ?? ""];
      untouched = applyPatch(untouched, patchOf([{ path, to: mask }]));
      if (saved !== mask && form.getValues(name) === saved) form.setValue(name, mask);
    }
  }

  async function save(form, marks) {
    const typed = respelled(fields, form.getValues());
    const changes = changesIn(fromTyped(fields, typed, form.context), form.context);
    opened = await workspace.update("section", opened, { ...changes, ...marks });
    untouched = typed;
    maskSecrets(form);
    keepDraft(form.getValues());
  }

  const draft = workspace.readOnly ? undefined : drafts.get(draftName);
  return {
    first: startFrom(draft?.opened ?? workspace.get("section", id), draft?.typed),
    wasRestored: Boolean(draft),
    keepDraft,
    isCurrent: () =>
      opened === workspace.get("section", id) && openedInCase === workspace.contextFor(opened).caseRecord,
    hasUnsaved: (typed) => !isEmpty(unsavedIn(typed)),
    check: (values, context) => sectionKind.check(opened, changesIn(values, context)),
    save: (form, marks) => inTurn(() => save(form, marks)),

    /** Moves to the record as it now is, and gives the typing to show. What is unsaved in `typed` comes along. */
    afresh: (typed = untouched) => startFrom(workspace.get("section", id), unsavedIn(typed)),
  };
}
