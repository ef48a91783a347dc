import { StyleSheet, View } from "react-native";
import { conflictInWords } from "../../../../rules/intake/answerWords";
import { canKeepBoth } from "../../../../rules/intake/differences";
import { stepNamed } from "../../../../rules/workflow/steps";
import { colors, corners, sizes, tones } from "../../constants/theme";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Pill from "../common/Pill";
import Row from "../common/Row";
import Tappable from "../common/Tappable";
import TextLink from "../common/TextLink";
import Words from "../common/Words";

function Side({ owner, text, action, ...button }) {
  const [first, ...details] = (text ?? "Left empty").split("\n");
  return (
    <Tappable style={styles.side} {...button}>
      <View style={styles.value}>
        <Words size="tiny" color={colors.muted}>
          {owner}
        </Words>
        <Words weight={text ? "semibold" : "regular"} color={text ? colors.ink : colors.muted}>
          {first}
        </Words>
        {details.length > 0 && <Words size="small">{details.join("\n")}</Words>}
      </View>
      <Words
        size="small"
        weight="semibold"
        color={tones.blue.text}
        style={[layout.centredText, styles.action]}
      >
        {action}
      </Words>
    </Tappable>
  );
}

/** The case's value beside the client's. A tap on either settles it. */
export default function Difference({ conflict, payload, disabled, onSettle }) {
  const { label, ours, theirs } = conflictInWords(conflict, payload);
  const areTwoDebts = canKeepBoth(conflict);
  const keeping = (keep) => ({ disabled, onPress: () => onSettle(conflict, keep) });
  return (
    <Panel role="group" aria-label={label}>
      <Row gap={8}>
        <Words weight="bold" style={layout.fill}>
          {label}
        </Words>
        <Pill label={stepNamed(conflict.section).label} tone="grey" />
      </Row>
      <View style={styles.sides}>
        <Side owner="In the case" text={ours} action="Keep ours" {...keeping("staff")} />
        <Side
          owner="The client says"
          text={theirs}
          action={areTwoDebts ? "Use this amount" : "Use the client's"}
          {...keeping("debtor")}
        />
      </View>
      {areTwoDebts && (
        <TextLink
          label="Add as a separate debt"
          icon="add-circle-outline"
          style={styles.both}
          {...keeping("both")}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    borderRadius: corners.control,
  },
  value: { flexGrow: 1, gap: 2, padding: 10 },
  action: { padding: sizes.gap, backgroundColor: colors.tint },
  both: { marginTop: -4, marginBottom: -8 },
});
