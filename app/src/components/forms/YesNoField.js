import { StyleSheet } from "react-native";
import { colors, sizes, tones } from "../../constants/theme";
import { useFocusableFrame } from "../../hooks/useFocusableFrame";
import Icon from "../common/Icon";
import Row from "../common/Row";
import Tappable from "../common/Tappable";
import Words from "../common/Words";
import { controlStyles } from "./controlStyles";
import FieldFrame from "./FieldFrame";

const answers = { Yes: true, No: false };

/** A question that starts unanswered. Pressing the chosen answer again takes it back. */
export default function YesNoField({ ref, value, onChange, disabled, label, required, error, hint, badge }) {
  return (
    <FieldFrame ref={useFocusableFrame(ref)} {...{ label, required, error, hint, badge }}>
      <Row role="radiogroup" aria-label={label}>
        {Object.entries(answers).map(([word, answer]) => {
          const isChosen = value === answer;
          const color = isChosen ? tones.blue.text : colors.muted;
          return (
            <Tappable
              key={word}
              role="radio"
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => onChange(isChosen ? "" : answer)}
              style={[controlStyles.box, styles.answer, isChosen && [controlStyles.focused, styles.chosen]]}
            >
              <Icon name={isChosen ? "radio-button-on" : "radio-button-off"} size={18} color={color} />
              <Words weight={isChosen ? "semibold" : "regular"} color={isChosen ? color : colors.ink}>
                {word}
              </Words>
            </Tappable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  answer: { flex: 1, minHeight: sizes.touch, paddingHorizontal: 12, gap: 8 },
  chosen: { backgroundColor: colors.tint },
});
