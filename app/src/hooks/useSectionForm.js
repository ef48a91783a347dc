import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { sectionId } from "../../../rules/workflow/sectionKind";
import { afterPaint } from "../services/afterPaint";
import { showFailure } from "../services/questions";
import { saveAndSaySo } from "../services/saveAndSaySo";
import { showToast } from "../services/toast";
import { openSectionTyping } from "../utils/sectionTyping";
import { fromTyped } from "../utils/typedValues";
import { useFieldForm } from "./useFieldForm";
import { useLeaveGuard } from "./useLeaveGuard";
import { useWorkspace } from "./useSession";
import { useSteady } from "./useSteady";

/** The form of one workflow step. Leaving its screen saves it; typing that is wrong so far stays, as a draft too. */
export function useSectionForm(step, workflow) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const recordId = sectionId(workflow.caseRecord.id, step.name);
  const [typing] = useState(() => openSectionTyping(workspace, step, recordId));
  const [wasRestored, setRestored] = useState(typing.wasRestored);

  const form = useFieldForm({
    fields: step.fields,
    context: workflow,
    typing: typing.first,
    check: (values) => typing.check(values, workflow),
    onSubmit: () => save(),
  });
  const { getValues, reset, subscribe } = form;
  const hasUnsaved = () => typing.hasUnsaved(getValues());

  async function save(marks) {
    await saveAndSaySo(workspace, () => typing.save(form, marks));
    setRestored(false);
  }

  function isSound() {
    try {
      return Boolean(typing.check(fromTyped(step.fields, getValues(), workflow), workflow));
    } catch {
      return false;
    }
  }

  function show(typed) {
    reset(typed);
    typing.keepDraft(typed);
  }

  const onLeave = useEffectEvent(() => {
    if (!hasUnsaved()) return;
    if (isSound()) save().catch(showFailure);
    else showToast(`${step.label} is not saved yet: a value needs fixing`);
  });
  const onReturn = useEffectEvent(() => typing.isCurrent() || hasUnsaved() || show(typing.afresh()));
  const onDecided = useEffectEvent((ids) => ids.includes(recordId) && show(typing.afresh(getValues())));

  useEffect(() => {
    if (workspace.readOnly) return undefined;
    const stops = [
      subscribe({
        formState: { values: true },
        callback: () => afterPaint().then(() => typing.keepDraft(getValues())),
      }),
      navigation.addListener("blur", () => onLeave()),
      navigation.addListener("beforeRemove", () => onLeave()),
      navigation.addListener("focus", () => onReturn()),
      workspace.onDecided((ids) => onDecided(ids)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [getValues, navigation, subscribe, typing, workspace]);

  useLeaveGuard({ hasUnsaved: () => hasUnsaved() && !isSound(), onDiscard: () => show(typing.afresh()) });

  return useSteady({
    ...form,
    recordId,
    wasRestored,
    readOnly: workspace.readOnly,
    onRowDone: () => hasUnsaved() && save(),

    /** Saves what there is to save, with any `marks` on the step, and tells whether it may now be left. */
    settle: async (marks) =>
      workspace.readOnly || (!marks && !hasUnsaved()) || form.attempt(() => save(marks)),
  });
}
