import { StyleSheet } from "react-native";
import { canPutBack } from "../../../../rules/history/historyEntries";
import { patchOf } from "../../../../rules/patches";
import { inSentence } from "../../../../rules/text";
import { colors } from "../../constants/theme";
import { useWorkspace } from "../../hooks/useSession";
import { showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import TextLink from "../common/TextLink";
import Words from "../common/Words";

/** One field's old and new value, with the way to have the old one again. */
export default function PastChange({ kind, record, change, words: { label, from, to, secret } }) {
  const workspace = useWorkspace();
  const isOffered = !secret && !workspace.readOnly && canPutBack(kind, record, change);
  const putBack = () =>
    workspace.update(kind.name, record, patchOf([{ path: change.path, to: change.from }])).then(
      () => showToast("Saved"),
      (error) => showFailure(error, "That value cannot be put back"),
    );

  return (
    <Row style={styles.change}>
      <Box style={layout.fill}>
        <Words size="tiny" color={colors.muted}>
          {label}
        </Words>
        <Words selectable lines={6}>
          {secret ? "Changed" : (to ?? "Removed")}
        </Words>
        {!secret && Boolean(from) && (
          <Words selectable size="small" color={colors.muted} lines={6}>
            Was: {from}
          </Words>
        )}
      </Box>
      {isOffered && (
        <TextLink
          label="Put back"
          aria-label={`Put back the ${inSentence(label)}`}
          icon="arrow-undo-outline"
          onPress={putBack}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  change: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.line },
});
