import { memo } from "react";
import { StyleSheet } from "react-native";
import { debtKind } from "../../../../rules/debts/debtKind";
import { displayValue } from "../../../../rules/fields/valueKinds";
import { inSentence, listInWords } from "../../../../rules/text";
import { debtGaps } from "../../../../rules/workflow/progress";
import { collateralTitle, debtClassOf } from "../../../../rules/workflow/totals";
import { colors, corners, sizes } from "../../constants/theme";
import { useRoomForIcons } from "../../hooks/useRoomForIcons";
import { leadingTo } from "../../navigation/moves";
import { dotted } from "../../utils/when";
import Divider from "../common/Divider";
import ListRow from "../common/ListRow";
import { Box } from "../common/primitives";
import RowFigure from "../workflow/RowFigure";
import { assetIcon } from "../workflow/rowLooks";
import { debtClassLooks } from "./debtClassLooks";

function detailOf(debt, workflow, gaps) {
  if (gaps.length) return `needs ${listInWords(gaps.map(inSentence))}`;
  const source = debt.source !== "manual" && inSentence(displayValue(debtKind.fields.source, debt.source));
  return collateralTitle(debt, workflow) ?? debt.description ?? source;
}

/** One debt. The rows of a list join up into a card. */
function DebtRow({ debt, workflow, isFirst, isLast }) {
  const hasRoom = useRoomForIcons();
  const { label, icon } = debtClassLooks[debtClassOf(debt)];
  const asset = workflow.assets[debt.collateralId];
  const gaps = debtGaps(debt, workflow);
  return (
    <Box style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        icon={hasRoom && (asset ? assetIcon(asset) : icon)}
        tone={gaps.length ? "amber" : "blue"}
        title={debt.creditorName}
        subtitle={dotted(label, detailOf(debt, workflow, gaps))}
        trailing={<RowFigure cents={debt.amountCents} kind="debt" id={debt.id} />}
        {...leadingTo("EditDebt", { caseId: debt.caseId, recordId: debt.id })}
      />
      {!isLast && <Divider />}
    </Box>
  );
}

export default memo(DebtRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.page, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  last: {
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
});
