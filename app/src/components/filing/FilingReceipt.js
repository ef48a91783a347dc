import { StyleSheet, View } from "react-native";
import { formatDate } from "../../../../rules/dates";
import { colors, sizes } from "../../constants/theme";
import { openCase } from "../../navigation/moves";
import { whenInSentence } from "../../utils/when";
import ActionButton from "../common/ActionButton";
import IconTile from "../common/IconTile";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Row from "../common/Row";
import Words from "../common/Words";
import FactLines, { captionFacts } from "./FactLines";

const NOTCH = 22;
const DASHES = Array.from({ length: 28 }, (_, place) => place);

/** A filed case's ticket. One that was filed elsewhere has no `filing`. */
export default function FilingReceipt({ caseRecord, filing }) {
  const { id, caseNumber, petitionDate, trustee } = caseRecord;
  const isFromCourt = filing?.settledBy === "court";
  return (
    <Panel role="group" aria-label="Filing receipt" style={styles.ticket}>
      <View role="status" style={styles.head}>
        <IconTile icon="checkmark" tone="green" size={52} round />
        <Words role="heading" aria-level={2} size="heading" weight="bold" style={layout.centredText}>
          {isFromCourt ? "The court accepted this filing" : "This case is filed"}
        </Words>
        {isFromCourt && (
          <Words size="small" color={colors.muted} style={layout.centredText}>
            Filed by {filing.requestedByName} {whenInSentence(filing.filedAt)}
          </Words>
        )}
      </View>
      <View accessible style={styles.number}>
        <Words size="tiny" color={colors.muted}>
          Case number
        </Words>
        <Words selectable weight="bold" color={colors.deep} style={styles.digits}>
          {caseNumber}
        </Words>
      </View>
      <Row aria-hidden gap={5} style={styles.tear}>
        <View style={styles.notch} />
        {DASHES.map((place) => (
          <View key={place} style={styles.dash} />
        ))}
        <View style={styles.notch} />
      </Row>
      <FactLines
        facts={{
          "Receipt number": filing?.receiptNumber,
          "Petition date": petitionDate && formatDate(petitionDate),
          ...captionFacts(caseRecord),
          Trustee: trustee,
        }}
      />
      <ActionButton
        label="See the deadlines"
        icon="calendar-outline"
        variant="secondary"
        onPress={() => openCase(id, "Events")}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: "hidden", paddingVertical: sizes.page },
  head: { alignItems: "center", gap: 4 },
  number: { alignItems: "center" },
  digits: { fontSize: 28, lineHeight: 36, textAlign: "center" },
  tear: { marginHorizontal: -sizes.page - NOTCH / 2, marginVertical: -4 },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: NOTCH / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  dash: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.line },
});
