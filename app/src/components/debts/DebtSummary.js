import { StyleSheet } from "react-native";
import { countOf } from "../../../../rules/text";
import { debtTotals } from "../../../../rules/workflow/totals";
import { colors } from "../../constants/theme";
import { Box } from "../common/primitives";
import Figures from "../workflow/Figures";
import TotalPanel from "../workflow/TotalPanel";
import { debtClassLooks } from "./debtClassLooks";

/** What is owed, split by class as a bar. */
export default function DebtSummary({ workflow, children }) {
  const totals = debtTotals(workflow);
  const shares = Object.entries(debtClassLooks).map(([name, look]) => ({ ...look, cents: totals[name] }));
  return (
    <TotalPanel label={countOf(workflow.debts.length, "creditor")} cents={totals.total}>
      <Box aria-hidden style={[styles.bar, !totals.total && styles.emptyBar]}>
        {shares
          .filter(({ cents }) => cents > 0)
          .map(({ label, cents, color }) => (
            <Box
              key={label}
              style={[styles.share, { flexGrow: (100 * cents) / totals.total, backgroundColor: color }]}
            />
          ))}
      </Box>
      <Figures figures={shares} />
      {children}
    </TotalPanel>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: "row", gap: 2, borderRadius: 3 },
  emptyBar: { backgroundColor: colors.line },
  share: { flexBasis: 0, minWidth: 5, borderRadius: 3 },
});
