import { colors } from "../../constants/theme";
import { useWorkspace } from "../../hooks/useSession";
import { confirmAction, showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import TextLink from "../common/TextLink";

/** Deletes the record that a useRecordForm opened, after asking. */
export default function DeleteRecordLink({
  form,
  kind,
  message = "It is deleted for the whole firm.",
  onDeleted,
}) {
  const workspace = useWorkspace();

  async function remove() {
    if (
      !(await confirmAction({
        title: `Delete this ${kind.noun}?`,
        message,
        action: "Delete",
        destructive: true,
      }))
    )
      return;
    await workspace.remove(kind.name, form.opened);
    form.finish();
    showToast("Deleted");
    onDeleted();
  }

  return (
    <TextLink
      label={`Delete ${kind.noun}`}
      icon="trash-outline"
      color={colors.error}
      onPress={() => remove().catch(showFailure)}
    />
  );
}
