import { memberFields } from "../../../../rules/accounts/firmFields";
import { colors } from "../../constants/theme";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useFormValue } from "../../hooks/useFormValue";
import FormDialog from "../common/FormDialog";
import TextLink from "../common/TextLink";
import Field from "../forms/Field";

const fields = {
  ...memberFields,
  isAttorney: { ...memberFields.isAttorney, when: ({ role }) => role === "admin" },
};

const roleHints = {
  staff: "Edits cases, documents, tasks and events, and builds packets.",
  attorney: "Does all that staff do, and files, closes cases and pulls credit.",
  admin: "Does all that staff do, and manages members, templates and connections.",
};

export default function MemberDialog({ member, onSave, onRemove, onDismiss }) {
  const form = useFieldForm({ fields, values: member, onSubmit: onSave });
  const hint = useFormValue(form, ({ role }) => roleHints[role]);
  return (
    <FormDialog
      form={form}
      title={member.displayName}
      subtitle={member.email}
      icon="person-outline"
      submit={{ label: "Save changes" }}
      onDismiss={onDismiss}
    >
      <Field form={form} name="role" hint={hint} />
      <Field form={form} name="isAttorney" />
      <TextLink
        label="Remove from the firm"
        icon="person-remove-outline"
        color={colors.error}
        onPress={onRemove}
      />
    </FormDialog>
  );
}
