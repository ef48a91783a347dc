import { documentTypeLabels } from "../../../../rules/documents/documentKind";
import { offsetInWords } from "../../../../rules/tasks/dueDates";
import { processKind, taskOfRow } from "../../../../rules/tasks/processKind";
import { colors } from "../../constants/theme";
import { useFormValue } from "../../hooks/useFormValue";
import { useProcessForm } from "../../hooks/useProcessForm";
import { useSteady } from "../../hooks/useSteady";
import { useIsOnline } from "../../hooks/useSynced";
import { showFailure } from "../../services/questions";
import { dotted } from "../../utils/when";
import Panel from "../common/Panel";
import TextLink from "../common/TextLink";
import SettingsPage from "../firm/SettingsPage";
import Field from "../forms/Field";
import FieldParts from "../forms/FieldParts";
import SubmitButton from "../forms/SubmitButton";

const { tasks, documents } = processKind.fields;
const parts = [
  { title: tasks.label, fields: { tasks } },
  { title: documents.label, fields: { documents } },
];

const emptyChoices = { chapter: "Any chapter", due: "No due date", debtorKind: "Any debtor" };
const onlyFor = { individual: "Individuals only", company: "Companies only" };

function propsFor(name, { options }) {
  const label = emptyChoices[name.split(".").at(-1)];
  return label && { options: [{ value: "", label }, ...options] };
}

function rowLook(name, row) {
  if (name.startsWith("documents"))
    return { icon: "document-text-outline", subtitle: documentTypeLabels[row.type] };
  const due = row.due ? `Due ${offsetInWords(taskOfRow(row))}` : emptyChoices.due;
  return { icon: "checkbox-outline", subtitle: dotted(due, onlyFor[row.debtorKind]) };
}

export default function ProcessForm({ title, process, onReload }) {
  const { form: plainForm, remove } = useProcessForm(process, onReload);
  const form = useSteady({ ...plainForm, propsFor, rowLook });
  const chapter = useFormValue(form, (values) => values.chapter);
  const disabled = !useIsOnline();
  const defaultHint = chapter
    ? `Makes this the default for Chapter ${chapter}, in place of any other.`
    : "Makes this the default for chapters that have none of their own.";

  return (
    <SettingsPage
      title={title}
      permission="manageTemplates"
      footer={<SubmitButton form={form} label="Save process" disabled={disabled} />}
    >
      <Panel>
        <Field form={form} name="name" />
        <Field form={form} name="chapter" />
        <Field form={form} name="isDefault" hint={defaultHint} />
      </Panel>
      <FieldParts form={form} parts={parts} />
      {process.id && (
        <TextLink
          label="Delete process"
          icon="trash-outline"
          color={colors.error}
          disabled={disabled}
          onPress={() => remove().catch(showFailure)}
        />
      )}
    </SettingsPage>
  );
}
