import { useRef, useState } from "react";
import { patchBetween, sameValue } from "../../../rules/patches";
import { processKind } from "../../../rules/tasks/processKind";
import { ask, confirmAction } from "../services/questions";
import { showToast } from "../services/toast";
import { processesRead } from "../sync/reads/processesRead";
import { toTyped } from "../utils/typedValues";
import { whenInSentence } from "../utils/when";
import { useFieldForm } from "./useFieldForm";
import { useFirmCall } from "./useFirmCall";
import { useGoBack } from "./useGoBack";
import { useLeaveGuard } from "./useLeaveGuard";
import { useWorkspace } from "./useSession";

const NO_CONTEXT = {};

const { fields } = processKind;

const askAboutConflict = ({ updatedByName, updatedAt }) =>
  ask({
    title: "Changed elsewhere",
    message: `${updatedByName} saved this process ${whenInSentence(updatedAt)}. Reload drops your changes. Overwrite saves them on top, and keeps whatever you did not touch.`,
    icon: "git-compare-outline",
    tone: "amber",
    answers: [
      { label: "Reload", value: "reload", variant: "secondary" },
      { label: "Overwrite", value: "overwrite" },
    ],
  });

/** The `form` of a stored process, or of a new one that has no id, and the way to `remove` it. */
export function useProcessForm(process, onReload) {
  const call = useFirmCall(processesRead);
  const goBack = useGoBack();
  const [newId] = useState(useWorkspace().newId);
  const isSettled = useRef(false);
  const path = `/processes/${process.id}`;

  function leave(message) {
    isSettled.current = true;
    showToast(message);
    goBack();
  }

  async function saveOn({ version }, patch) {
    try {
      await call("PUT", path, { ...patch, version });
      leave("Saved");
    } catch (error) {
      if (error.status !== 409) throw error;
      const choice = await askAboutConflict(error.current);
      if (choice === "reload") onReload(error.current);
      if (choice === "overwrite") await saveOn(error.current, patch);
    }
  }

  async function onSubmit(values) {
    if (process.id) return saveOn(process, patchBetween(processKind.valuesOf(process), values));
    await call("POST", "/processes", { ...values, id: newId });
    return leave("Saved");
  }

  async function remove() {
    const question = {
      title: `Delete ${process.name}?`,
      message: "Cases keep the tasks and documents that it has already added.",
    };
    if (!(await confirmAction({ ...question, action: "Delete", destructive: true }))) return;
    await call("DELETE", `${path}?version=${process.version}`);
    leave("Process deleted");
  }

  const form = useFieldForm({ fields, values: process, context: NO_CONTEXT, onSubmit });
  useLeaveGuard({
    hasUnsaved: () => !isSettled.current && !sameValue(form.getValues(), toTyped(fields, process)),
    onDiscard: () => (isSettled.current = true),
  });
  return { form, remove };
}
