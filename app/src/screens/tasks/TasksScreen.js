import { useState } from "react";
import { builtInProcesses } from "../../../../rules/tasks/builtInProcesses";
import { asProcess } from "../../../../rules/tasks/processKind";
import CasePage from "../../components/cases/CasePage";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import ProcessChooser from "../../components/tasks/ProcessChooser";
import TaskList from "../../components/tasks/TaskList";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useRead } from "../../hooks/useRead";
import { useWorkspace } from "../../hooks/useSession";
import { useRecords } from "../../hooks/useSynced";
import { leadingTo } from "../../navigation/moves";
import { processesRead } from "../../sync/reads/processesRead";

export default function TasksScreen() {
  const { readOnly } = useWorkspace();
  const { id: caseId } = useOpenCase();
  const tasks = useRecords("task", caseId);
  const firmProcesses = useRead(processesRead).summary?.items ?? [];
  const [isChoosing, setChoosing] = useState(false);
  const fromProcess = !readOnly && { label: "Add from a process", onPress: () => setChoosing(true) };
  const addTask = leadingTo("NewTask", { caseId });

  return (
    <CasePage floating={!readOnly && <FloatingButton label="New task" {...addTask} />}>
      {tasks.length ? (
        <TaskList tasks={tasks} action={fromProcess} />
      ) : (
        <EmptyState
          icon="checkbox-outline"
          title="No tasks yet"
          hint="Start from the chapter's usual steps, or add your own with the + button."
          action={fromProcess}
        />
      )}
      {isChoosing && (
        <ProcessChooser
          processes={[...firmProcesses.map(asProcess), ...builtInProcesses]}
          onClose={() => setChoosing(false)}
        />
      )}
    </CasePage>
  );
}
