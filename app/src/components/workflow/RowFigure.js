import { StyleSheet } from "react-native";
import { formatMoney } from "../../../../rules/money";
import { Box } from "../common/primitives";
import Words from "../common/Words";
import WaitingPill from "../sync/WaitingPill";

/** The end of a listed asset, job or debt: its amount, if it has one, and whether it is waiting to be sent. */
export default function RowFigure({ cents, ...place }) {
  return (
    <Box style={styles.figure}>
      {cents !== undefined && <Words weight="semibold">{formatMoney(cents)}</Words>}
      <WaitingPill {...place} />
    </Box>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "flex-end", gap: 2 },
});
