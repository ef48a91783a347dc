import { setStringAsync } from "expo-clipboard";
import { colors } from "../../constants/theme";
import { useWorkspace } from "../../hooks/useSession";
import { confirmAction, showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import { entrySentences, typedText } from "../../utils/entryWords";
import Row from "../common/Row";
import TextLink from "../common/TextLink";

/** Copy, resend or discard a record's edits that are not getting through. */
export default function RescueLinks({ entries }) {
  const workspace = useWorkspace();

  async function copy() {
    await setStringAsync(typedText(entries));
    showToast("Copied");
  }

  async function discard() {
    const affected = workspace.withDependents(entries);
    const isConfirmed = await confirmAction({
      title: "Discard for good?",
      message: "These changes exist only on this device.",
      details: affected.flatMap(entrySentences),
      action: "Discard",
      destructive: true,
    });
    if (isConfirmed && (await workspace.discard(affected))) showToast("Discarded");
  }

  return (
    <Row apart wrap>
      <TextLink label="Copy text" icon="copy-outline" onPress={() => copy().catch(showFailure)} />
      {entries[0].refusal && (
        <TextLink
          label="Resend"
          disabled={workspace.readOnly}
          onPress={() => workspace.sendAgain(entries).catch(showFailure)}
        />
      )}
      <TextLink
        label="Discard"
        icon="trash-outline"
        color={colors.error}
        disabled={workspace.readOnly}
        onPress={() => discard().catch(showFailure)}
      />
    </Row>
  );
}
