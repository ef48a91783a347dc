import { formatDate } from "../../../../rules/dates";
import { noteKind } from "../../../../rules/notes/noteKind";
import DeleteRecordLink from "../../components/forms/DeleteRecordLink";
import Field from "../../components/forms/Field";
import FormPage from "../../components/forms/FormPage";
import RecordGate from "../../components/sync/RecordGate";
import { useGoBack } from "../../hooks/useGoBack";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import { useRecordForm } from "../../hooks/useRecordForm";

const TITLE = "Edit note";

function NoteForm({ note }) {
  const goBack = useGoBack();
  const form = useRecordForm({ kind: noteKind, record: note, onSaved: goBack });
  return (
    <FormPage form={form} title={TITLE}>
      <Field form={form} name="text" label={`Notes of ${formatDate(note.date)}`} style={{ minHeight: 280 }} />
      <DeleteRecordLink form={form} kind={noteKind} onDeleted={goBack} />
    </FormPage>
  );
}

export default function EditNoteScreen({ route }) {
  return (
    <RecordGate kind={noteKind} id={route.params.recordId} title={TITLE} state={useCaseDashboard()}>
      {(note) => <NoteForm note={note} />}
    </RecordGate>
  );
}
