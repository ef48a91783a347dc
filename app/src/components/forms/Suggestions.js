import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import Pill from "../common/Pill";
import Row from "../common/Row";
import Tappable from "../common/Tappable";

/** Values to take with one tap, under a field. */
export default function Suggestions({ labels, onPick }) {
  if (!labels.length) return null;
  return (
    <Row wrap gap={0}>
      {labels.map((label, place) => (
        <Tappable key={label} onPress={() => onPick(label, place)} style={styles.suggestion}>
          <Pill label={label} icon="add" tone="blue" />
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: sizes.touch,
    maxWidth: "100%",
    justifyContent: "center",
    marginRight: 8,
    marginVertical: -6,
  },
});
