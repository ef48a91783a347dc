import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { leadingTo } from "../../navigation/moves";
import { dayInWords, dotted } from "../../utils/when";
import IconButton from "../common/IconButton";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";
import WaitingPill from "../sync/WaitingPill";

export default function EarlierNote({ note, canEdit }) {
  const edit = leadingTo("EditNote", { caseId: note.caseId, recordId: note.id });
  return (
    <Box style={styles.note}>
      <Row gap={8}>
        <Words size="small" weight="semibold" color={colors.muted} style={layout.fill}>
          {dotted(note.authorName, dayInWords(note.date))}
        </Words>
        <WaitingPill kind="note" id={note.id} />
        {canEdit && (
          <IconButton
            label={`Change my note of ${dayInWords(note.date)}`}
            icon="create-outline"
            size={18}
            color={colors.brand}
            {...edit}
            style={styles.edit}
          />
        )}
      </Row>
      <Words selectable>{note.text}</Words>
    </Box>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, paddingTop: 10, borderTopWidth: 1, borderColor: colors.line },
  edit: { margin: -12 },
});
