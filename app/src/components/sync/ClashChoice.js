import { StyleSheet, View } from "react-native";
import { inSentence } from "../../../../rules/text";
import { colors, tones } from "../../constants/theme";
import Icon from "../common/Icon";
import Row from "../common/Row";
import Tappable from "../common/Tappable";
import Words from "../common/Words";
import { controlStyles } from "../forms/controlStyles";

const LEAD_IN = 40;

/** Two long texts, from shortly before the place where they part. */
function fromWhereTheyDiffer(texts) {
  const [a, b] = texts.map((text) => [...(text ?? "")]);
  const parting = a.findIndex((letter, place) => letter !== b[place]);
  const start = (parting < 0 ? a.length : parting) - LEAD_IN;
  return start > 0 ? [a, b].map((letters) => `…${letters.slice(start).join("")}`) : texts;
}

/** My value and a colleague's for one field, side by side, to pick from. */
export default function ClashChoice({ label, mine, theirs, long, theirName, pick, onPick }) {
  const [myText, theirText] = long ? fromWhereTheyDiffer([mine, theirs]) : [mine, theirs];
  const options = [
    { value: "mine", owner: "Yours", text: myText ?? "Empty" },
    { value: "theirs", owner: theirName, text: theirText ?? "Empty" },
    ...(long ? [{ value: "both", owner: "Keep both", text: "Theirs first, then yours." }] : []),
  ];
  const question = `You both changed the ${inSentence(label)}`;

  return (
    <View style={styles.clash}>
      <Words size="small" weight="semibold">
        {question}
      </Words>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {options.map(({ value, owner, text }) => {
          const isPicked = value === pick;
          return (
            <Tappable
              key={value}
              role="radio"
              aria-checked={isPicked}
              onPress={() => onPick(value)}
              style={[
                controlStyles.box,
                styles.option,
                value === "both" && styles.wholeRow,
                isPicked && [controlStyles.focused, styles.picked],
              ]}
            >
              <Row gap={6}>
                <Icon
                  name={isPicked ? "radio-button-on" : "radio-button-off"}
                  size={16}
                  color={isPicked ? colors.brand : colors.muted}
                />
                <Words size="tiny" color={colors.muted} lines={1}>
                  {owner}
                </Words>
              </Row>
              <Words
                size={long ? "small" : "body"}
                weight={long ? "regular" : "semibold"}
                color={isPicked ? tones.blue.text : colors.ink}
              >
                {text}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clash: { gap: 6 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  option: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "column",
    alignItems: "stretch",
    gap: 2,
    padding: 10,
  },
  wholeRow: { flexBasis: "100%" },
  picked: { backgroundColor: colors.tint },
});
