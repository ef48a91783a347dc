import { StyleSheet } from "react-native";
import { debtorNames } from "../../../../rules/cases/caseDebtors";
import { districtById } from "../../../../rules/districts";
import { colors } from "../../constants/theme";
import Row from "../common/Row";
import Words from "../common/Words";

export const captionFacts = (caseRecord) => ({
  [caseRecord.joint ? "Debtors" : "Debtor"]: debtorNames(caseRecord).join("\n"),
  Chapter: caseRecord.chapter,
  Court: districtById(caseRecord.district).name,
});

/** `facts` maps each label to its value. An empty one is left out. */
export default function FactLines({ facts }) {
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Row key={label} accessible style={styles.line}>
        <Words size="small" color={colors.muted}>
          {label}
        </Words>
        <Words size="small" weight="semibold" style={styles.value}>
          {value}
        </Words>
      </Row>
    ));
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
  value: { flex: 1, textAlign: "right" },
});
