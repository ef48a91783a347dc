import { documentKind } from "../../../../rules/documents/documentKind";
import TextLink from "../../components/common/TextLink";
import DeleteRecordLink from "../../components/forms/DeleteRecordLink";
import Field from "../../components/forms/Field";
import FormPage from "../../components/forms/FormPage";
import RecordGate from "../../components/sync/RecordGate";
import { useChecklist } from "../../hooks/useChecklist";
import { useGoBack } from "../../hooks/useGoBack";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import { useRecordForm } from "../../hooks/useRecordForm";

const TITLE = "Edit document";

function DocumentForm({ document, caseId, navigation }) {
  const goBack = useGoBack();
  const defaults = { caseId, type: "other", required: true };
  const form = useRecordForm({ kind: documentKind, record: document, defaults, onSaved: goBack });
  const { items } = useChecklist();
  const parent = items.find(({ row }) => row.id === document?.parentId)?.row;
  const isEmptyRow = items.some(
    ({ row, files, uploads }) => row.id === document?.id && !files.length && !uploads.length,
  );
  // Only the app makes a packet.
  const types = documentKind.fields.type.options.filter(
    ({ value }) => value !== "packet" || document?.type === value,
  );

  return (
    <FormPage
      form={form}
      {...(document ? { title: TITLE } : { title: "Add to checklist", submitLabel: "Save document" })}
    >
      <Field form={form} name="name" autoCapitalize="sentences" />
      <Field form={form} name="type" options={types} />
      {parent ? (
        <TextLink
          label={`Edit “${parent.name}”, which holds this file`}
          onPress={() => navigation.push("EditDocument", { caseId, recordId: parent.id })}
        />
      ) : (
        <Field
          form={form}
          name="required"
          hint="The case is not ready to file until every required document is in."
        />
      )}
      {isEmptyRow && (
        <DeleteRecordLink
          form={form}
          kind={documentKind}
          message="It leaves this case's checklist."
          onDeleted={goBack}
        />
      )}
    </FormPage>
  );
}

/** Edits a document, or without a `recordId` adds a row to the checklist. */
export default function EditDocumentScreen({ route, navigation }) {
  const { caseId, recordId } = route.params;
  const dashboard = useCaseDashboard();
  const formFor = (document) => <DocumentForm document={document} caseId={caseId} navigation={navigation} />;
  if (!recordId) return formFor();
  return (
    <RecordGate kind={documentKind} id={recordId} title={TITLE} state={dashboard}>
      {formFor}
    </RecordGate>
  );
}
