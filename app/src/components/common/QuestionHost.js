import { StyleSheet, View } from "react-native";
import { colors, corners, sizes } from "../../constants/theme";
import { questionStore } from "../../services/questions";
import { useStore } from "../../utils/store";
import ActionButton from "./ActionButton";
import Dialog from "./Dialog";
import Words from "./Words";

const MOST_DETAILS = 8;

export default function QuestionHost() {
  const question = useStore(questionStore);
  if (!question) return null;
  const { title, message, details = [], icon, tone, answers, answer } = question;
  const hidden = details.length - MOST_DETAILS;
  const lines = [...details.slice(0, MOST_DETAILS), ...(hidden > 0 ? [`and ${hidden} more`] : [])];
  const inRow = answers.length <= 2;
  const inOrder = inRow ? answers : [...answers.slice(1), answers[0]];

  return (
    <Dialog title={title} icon={icon} tone={tone} onDismiss={() => answer()}>
      {message && <Words>{message}</Words>}
      {lines.length > 0 && (
        <View style={styles.details}>
          {lines.map((line, place) => (
            <Words key={place} size="small" lines={3}>
              {line}
            </Words>
          ))}
        </View>
      )}
      <View style={[styles.answers, inRow && styles.inRow]}>
        {inOrder.map(({ value, ...button }) => (
          <ActionButton key={button.label} {...button} share={inRow} onPress={() => answer(value)} />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  details: { gap: 6, padding: 12, borderRadius: corners.control, backgroundColor: colors.canvas },
  answers: { gap: sizes.gap, marginTop: 4 },
  inRow: { flexDirection: "row", flexWrap: "wrap" },
});
