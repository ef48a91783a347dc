import { taskKind } from "../../../../rules/tasks/taskKind";
import RecordGate from "../../components/sync/RecordGate";
import TaskForm from "../../components/tasks/TaskForm";
import { useCaseDashboard } from "../../hooks/useOpenCase";

const TITLE = "Edit task";

export default function EditTaskScreen({ route }) {
  return (
    <RecordGate kind={taskKind} id={route.params.recordId} title={TITLE} state={useCaseDashboard()}>
      {(task) => <TaskForm task={task} title={TITLE} />}
    </RecordGate>
  );
}
