import TaskForm from "../../components/tasks/TaskForm";

export default function NewTaskScreen() {
  return <TaskForm title="New task" />;
}
