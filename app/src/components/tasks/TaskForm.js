import { addDays, calendarDateOf, formatTypedDate } from "../../../../rules/dates";
import { taskKind } from "../../../../rules/tasks/taskKind";
import { useGoBack } from "../../hooks/useGoBack";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useWorkspace } from "../../hooks/useSession";
import DeleteRecordLink from "../forms/DeleteRecordLink";
import Field from "../forms/Field";
import FormPage from "../forms/FormPage";
import Suggestions from "../forms/Suggestions";

const DAYS_AWAY = { Today: 0, Tomorrow: 1, "In a week": 7 };

/** Edits a `task`, or makes one in the open case. */
export default function TaskForm({ task, title }) {
  const { readOnly } = useWorkspace();
  const goBack = useGoBack();
  const form = useRecordForm({
    kind: taskKind,
    record: task,
    defaults: { caseId: useOpenCase().id },
    onSaved: goBack,
  });
  const setDue = (label) =>
    form.setValue("dueAt", formatTypedDate(addDays(calendarDateOf(), DAYS_AWAY[label])));
  return (
    <FormPage form={form} title={title} submitLabel={task ? undefined : "Save task"} disabled={readOnly}>
      <Field form={form} name="title" autoCapitalize="sentences" />
      <Field form={form} name="dueAt" isLast>
        <Suggestions labels={Object.keys(DAYS_AWAY)} onPick={setDue} />
      </Field>
      {task && <Field form={form} name="done" />}
      {task && !readOnly && <DeleteRecordLink form={form} kind={taskKind} onDeleted={goBack} />}
    </FormPage>
  );
}
