import { colors } from "../../constants/theme";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useWorkspace } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { confirmAction } from "../../services/questions";
import { showToast } from "../../services/toast";
import { packetLibraryRead } from "../../sync/reads/packetReads";
import TextLink from "../common/TextLink";

const CONSEQUENCE = "It is deleted for the whole firm. Packets that were already generated stay as they are.";

/** Deletes a template or one of the firm's PDFs, after asking. */
export default function DeleteFromLibrary({ noun, path, version, onAsk, onDeleted }) {
  const workspace = useWorkspace();
  const { onPress } = useBusyAction(async () => {
    onAsk?.();
    const question = {
      title: `Delete this ${noun}?`,
      message: CONSEQUENCE,
      action: "Delete",
      destructive: true,
    };
    if (!(await confirmAction(question))) return;
    await workspace.call({ method: "DELETE", path, query: { version } });
    await workspace.refresh(packetLibraryRead, { afresh: true });
    showToast("Deleted");
    onDeleted();
  });
  return (
    <TextLink
      label={`Delete ${noun}`}
      icon="trash-outline"
      color={colors.error}
      disabled={!useIsOnline()}
      onPress={onPress}
    />
  );
}
