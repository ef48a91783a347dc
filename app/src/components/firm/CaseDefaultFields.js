import { mapValues } from "../../../../rules/fields/fieldTree";
import { caseDefaultFields } from "../../../../rules/imports/caseDefaults";
import Field from "../forms/Field";

/** Few tools know a chapter or district, so a form insists on both. */
export const neededDefaults = mapValues(caseDefaultFields, (field) => ({ ...field, required: true }));

export default function CaseDefaultFields({ form }) {
  return (
    <>
      <Field form={form} name="defaultChapter" />
      <Field
        form={form}
        name="defaultDistrict"
        hint="A case that comes without a chapter or district takes these."
      />
    </>
  );
}
