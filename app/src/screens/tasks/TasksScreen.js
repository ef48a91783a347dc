import { useState } from "react";
import { builtInProcesses } from "../../../../rules/tasks/builtInProcesses";
import CasePage from "../../components/cases/CasePage";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import ProcessChooser from "../../components/tasks/ProcessChooser";
import TaskList from "../../components/tasks/TaskList";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { useRecords } from "../../hooks/useSynced";

export default function TasksScreen({ navigation }) {
  const { readOnly } = useWorkspace();
  const { id: caseId } = useOpenCase();
  const tasks = useRecords("task", caseId);
  const [isChoosing, setChoosing] = useState(false);
  const fromProcess = !readOnly && { label: "Add from a process", onPress: () => setChoosing(true) };
  const addTask = () => navigation.navigate("NewTask", { caseId });

  return (
    <CasePage floating={!readOnly && <FloatingButton label="New task" onPress={addTask} />}>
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
      {isChoosing && <ProcessChooser processes={builtInProcesses} onClose={() => setChoosing(false)} />}
    </CasePage>
  );
}
