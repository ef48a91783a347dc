import { useRef } from "react";
import { calendarDateOf } from "../../../../rules/dates";
import { documentsToAdd, processesFor, tasksToAdd } from "../../../../rules/tasks/processes";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { useRecords } from "../../hooks/useSynced";
import { showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import ListRow from "../common/ListRow";
import { workInWords } from "../processes/processWords";

/** Adds the tasks and required documents of one of `processes` (rules/tasks/processes.js) to the open case. */
export default function ProcessChooser({ processes, onClose }) {
  const workspace = useWorkspace();
  const caseRecord = useOpenCase();
  const existingTasks = useRecords("task", caseRecord.id);
  const existingDocuments = useRecords("document", caseRecord.id);
  const isAdding = useRef(false);

  async function add(work) {
    if (isAdding.current) return;
    isAdding.current = true;
    onClose();
    for (const { id, ...task } of work.tasks) await workspace.create("task", id, task);
    for (const { id, ...document } of work.documents) await workspace.create("document", id, document);
    showToast(`Added ${workInWords(work)}`);
  }

  return (
    <Dialog
      title="Add from a process"
      subtitle="Due dates fill in as the case's dates become known."
      onDismiss={onClose}
    >
      {processesFor(processes, caseRecord).map((process) => {
        const work = {
          tasks: tasksToAdd(process, caseRecord, existingTasks, calendarDateOf()),
          documents: documentsToAdd(process, caseRecord, existingDocuments),
        };
        const row =
          work.tasks.length + work.documents.length
            ? {
                icon: "list-outline",
                subtitle: `Adds ${workInWords(work)}`,
                onPress: () => add(work).catch(showFailure),
              }
            : { icon: "checkmark", tone: "green", subtitle: "All of its tasks are already here" };
        return <ListRow key={process.id} title={process.name} {...row} />;
      })}
      <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
