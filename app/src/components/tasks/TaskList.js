import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { inChecklistOrder } from "../../../../rules/tasks/checklist";
import { useNow } from "../../hooks/useNow";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import Columns from "../common/Columns";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import TaskProgress from "./TaskProgress";
import TaskRow from "./TaskRow";

const doneIdsIn = (tasks) => new Set(tasks.filter(({ done }) => done).map(({ id }) => id));

/** `action` stands beside "To do". */
export default function TaskList({ tasks, action }) {
  const workspace = useWorkspace();
  const { id: caseId } = useOpenCase();
  const { today } = useNow();
  // A task stays where it was ticked until the tab is left, so that rows do not jump and a slip is easy to undo.
  const [putAway, setPutAway] = useState(() => doneIdsIn(tasks));
  useFocusEffect(
    useCallback(() => () => setPutAway(doneIdsIn(workspace.list("task", caseId))), [workspace, caseId]),
  );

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
