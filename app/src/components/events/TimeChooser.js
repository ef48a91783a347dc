import { StyleSheet } from "react-native";
import { formatTime, timeAt } from "../../../../rules/dates";
import { colors, corners, sizes, tones } from "../../constants/theme";
import Dialog from "../common/Dialog";
import Row from "../common/Row";
import Tappable from "../common/Tappable";
import TextLink from "../common/TextLink";
import Words from "../common/Words";

const halfHours = Array.from({ length: 21 }, (_, step) => timeAt(8 * 60 + step * 30));

/** `onClose` gets the chosen time, if any. */
export default function TimeChooser({ title, time, onClose }) {
  return (
    <Dialog
      title={title}
      subtitle="Any other time can be typed."
      icon="time-outline"
      onDismiss={() => onClose()}
    >
      <Row wrap gap={8}>
        {halfHours.map((slot) => (
          <Tappable
            key={slot}
            onPress={() => onClose(slot)}
            style={[styles.slot, slot === time && styles.chosen]}
          >
            <Words size="small" weight="semibold" color={slot === time ? colors.surface : tones.blue.text}>
              {formatTime(slot)}
            </Words>
          </Tappable>
        ))}
      </Row>
      <TextLink label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: sizes.touch,
    borderRadius: corners.control,
    backgroundColor: colors.tint,
    alignItems: "center",
    justifyContent: "center",
  },
  chosen: { backgroundColor: colors.brand },
});
