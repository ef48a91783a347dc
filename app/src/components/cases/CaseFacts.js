import { StyleSheet } from "react-native";
import { caseKind } from "../../../../rules/cases/caseKind";
import { caseTitle } from "../../../../rules/cases/caseTitle";
import { displayValue } from "../../../../rules/fields/valueKinds";
import { colors } from "../../constants/theme";
import { usePaneWidth } from "../../hooks/useLayout";
import { useOpenCase } from "../../hooks/useOpenCase";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import RowPanel from "../common/RowPanel";
import Words from "../common/Words";
import WaitingPill from "../sync/WaitingPill";

/** A fact with no `whenEmpty` is left out while it is empty. */
const facts = [
  { name: "debtorName", icon: "person-outline" },
  { name: "jointDebtorName", icon: "people-outline" },
  { name: "district", icon: "business-outline" },
  { name: "trustee", icon: "person-circle-outline", whenEmpty: "Not named yet" },
  { name: "caseNumber", icon: "pricetag-outline", whenEmpty: "Assigned at filing" },
  { name: "petitionDate", icon: "document-text-outline" },
  { name: "first341Date", icon: "calendar-outline" },
];

// The top bar shows the names too, but cuts long ones short.
const lettersInTopBar = (paneWidth) => Math.min(24, (paneWidth - 150) / 11);

export default function CaseFacts() {
  const record = useOpenCase();
  const namesFit = caseTitle(record).length <= lettersInTopBar(usePaneWidth());
  return (
    <RowPanel>
      {facts.slice(namesFit ? 2 : 0).map(({ name, icon, whenEmpty }) => {
        const field = caseKind.fields[name];
        const value = displayValue(field, record[name]);
        if (!value && !whenEmpty) return null;
        return (
          <Row key={name} style={styles.fact}>
            <Icon name={icon} color={colors.brand} />
            <Box style={layout.fill}>
              <Words size="tiny" color={colors.muted}>
                {field.label}
              </Words>
              <Words selectable color={value ? colors.ink : colors.muted}>
                {value ?? whenEmpty}
              </Words>
            </Box>
            <WaitingPill kind="case" id={record.id} path={[name]} />
          </Row>
        );
      })}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: 10 },
});
