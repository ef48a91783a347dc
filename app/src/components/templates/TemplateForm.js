import { templateFields } from "../../../../rules/packets/packetTemplates";
import { colors } from "../../constants/theme";
import { useIsOnline } from "../../hooks/useSynced";
import { useTemplateForm } from "../../hooks/useTemplateForm";
import TrusteeField from "../cases/TrusteeField";
import Section from "../common/Section";
import TopFirst from "../common/TopFirst";
import Words from "../common/Words";
import Field from "../forms/Field";
import FieldPair from "../forms/FieldPair";
import FormPage from "../forms/FormPage";
import ConnectionNote from "../sync/ConnectionNote";
import DeleteFromLibrary from "./DeleteFromLibrary";
import TemplateParts from "./TemplateParts";
import TemplateRequirements from "./TemplateRequirements";

const orAny = (name) => ({ name, options: [{ value: "", label: "Any" }, ...templateFields[name].options] });
const [CHAPTER, DEBTOR_KIND, DISTRICT] = ["chapter", "debtorKind", "district"].map(orAny);

/** `template` has no id while it is new. `files` are the firm's own PDFs. */
export default function TemplateForm({ template, files }) {
  const { form, lists, change, leave, path, version } = useTemplateForm(template);
  return (
    <FormPage
      form={form}
      title={template.id ? "Edit template" : "New template"}
      submitLabel="Save template"
      disabled={!useIsOnline()}
    >
      <ConnectionNote what="Saving a template" />
      <Field form={form} name="name" />
      <Section title="Meant for">
        <Words size="small" color={colors.muted}>
          A case is first offered the template that fits it most closely.
        </Words>
        <FieldPair>
          <Field form={form} {...CHAPTER} />
          <Field form={form} {...DEBTOR_KIND} />
        </FieldPair>
        <Field form={form} {...DISTRICT} />
        <TrusteeField form={form} />
      </Section>
      <TopFirst first={1}>
        <TemplateParts parts={lists.parts} files={files} onChange={(parts) => change({ parts })} />
        <TemplateRequirements lists={lists} onChange={change} />
        {template.id && <DeleteFromLibrary noun="template" path={path} version={version} onDeleted={leave} />}
      </TopFirst>
    </FormPage>
  );
}
