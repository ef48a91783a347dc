import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { useNoteEditor } from "../../hooks/useNoteEditor";
import { useSynced } from "../../hooks/useSynced";
import { clockTime } from "../../utils/when";
import IconLine from "../common/IconLine";
import Row from "../common/Row";
import Words from "../common/Words";
import FieldFrame from "../forms/FieldFrame";
import TextBox from "../forms/TextBox";
import WaitingPill from "../sync/WaitingPill";

/** My own note for today, which saves itself. */
export default function TodaysNote({ caseId, date, note }) {
  const { text, noteId, isSaved, error, type, setFocused } = useNoteEditor({ caseId, date, note });
  const savedAt =
    useSynced(({ outbox }) => outbox.entriesFor("note", noteId).at(-1)?.madeAt) ?? note?.updatedAt;
  return (
    <>
      <Row gap={8} wrap style={styles.heading}>
        <Words role="heading" aria-level={2} weight="bold" style={styles.title}>
          Meeting notes
        </Words>
        <WaitingPill kind="note" id={noteId} />
        {isSaved && savedAt && (
          <IconLine icon="checkmark-circle-outline" text={`Saved ${clockTime(savedAt)}`} />
        )}
      </Row>
      <FieldFrame error={error}>
        <TextBox
          multiline
          aria-label="Meeting notes"
          placeholder="Type today's notes. They save as you go."
          value={text}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          isWrong={Boolean(error)}
          boxStyle={styles.paper}
          style={styles.text}
        />
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 24 },
  title: { flexGrow: 1 },
  paper: { borderColor: colors.line },
  // A phone's text box grows by itself; fieldSizing asks the same of a browser's.
  text: { minHeight: 112, maxHeight: 420, fieldSizing: "content" },
});
