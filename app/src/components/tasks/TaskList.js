import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { inChecklistOrder } from "../../../../rules/tasks/checklist";
import { useNow } from "../../hooks/useNow";
import Columns from "../common/Columns";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import TaskProgress from "./TaskProgress";
import TaskRow from "./TaskRow";

/** `action` stands beside "To do". */
export default function TaskList({ tasks, action }) {
  const { today } = useNow();
  // A task stays where it was ticked until the tab is left, so that rows do not jump and a slip is easy to undo.
  const [whenOpened, setWhenOpened] = useState(tasks);
  if (!useIsFocused() && whenOpened !== tasks) setWhenOpened(tasks);
  const putAway = new Set(whenOpened.filter(({ done }) => done).map(({ id }) => id));

  const [toDo, finished] = [[], []];
  for (const task of inChecklistOrder(tasks))
    (task.done && putAway.has(task.id) ? finished : toDo).push(
      <TaskRow key={task.id} task={task} today={today} />,
    );

  const open = (
    <Section title={toDo.length ? "To do" : "Nothing left to do"} action={action}>
      <RowPanel>{toDo}</RowPanel>
    </Section>
  );
  const done = (
    <Section title="Done">
      <RowPanel>{finished}</RowPanel>
    </Section>
  );
  return (
    <>
      <TaskProgress tasks={tasks} today={today} />
      {finished.length ? <Columns first={open} second={done} /> : open}
    </>
  );
}
