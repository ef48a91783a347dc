import { useRef } from "react";
import { calendarDateOf } from "../../../../rules/dates";
import { processesFor, tasksToAdd } from "../../../../rules/tasks/processes";
import { countOf } from "../../../../rules/text";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { useRecords } from "../../hooks/useSynced";
import { showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import ListRow from "../common/ListRow";

/** Adds the tasks of one of `processes` (rules/tasks/processes.js) to the open case. */
export default function ProcessChooser({ processes, onClose }) {
  const workspace = useWorkspace();
  const caseRecord = useOpenCase();
  const existing = useRecords("task", caseRecord.id);
  const isAdding = useRef(false);

  async function add(tasks) {
    if (isAdding.current) return;
    isAdding.current = true;
    onClose();
    for (const { id, ...task } of tasks) await workspace.create("task", id, task);
    showToast(`Added ${countOf(tasks.length, "task")}`);
  }

  return (
    <Dialog
      title="Add from a process"
      subtitle="Due dates fill in as the case's dates become known."
      onDismiss={onClose}
    >
      {processesFor(processes, caseRecord).map((process) => {
        const tasks = tasksToAdd(process, caseRecord, existing, calendarDateOf());
        const row = tasks.length
          ? {
              icon: "list-outline",
              subtitle: `Adds ${countOf(tasks.length, "task")}`,
              onPress: () => add(tasks).catch(showFailure),
            }
          : { icon: "checkmark", tone: "green", subtitle: "All of its tasks are already here" };
        return <ListRow key={process.id} title={process.name} {...row} />;
      })}
      <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
