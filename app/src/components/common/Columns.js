import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { useHasTwoColumns } from "../../hooks/useLayout";
import { Box } from "./primitives";
import TopFirst from "./TopFirst";

/** Two stacks of cards: side by side where there is room, otherwise the first above the second. */
export default function Columns({ first, second }) {
  const sideBySide = useHasTwoColumns();
  const column = [styles.stack, sideBySide && styles.column];
  return (
    <Box style={[styles.stack, sideBySide && styles.columns]}>
      <Box style={column}>{first}</Box>
      <Box style={column}>
        <TopFirst first={sideBySide ? 3 : 1}>
          {second?.type === Fragment ? second.props.children : second}
        </TopFirst>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  stack: { gap: sizes.gap },
  columns: { flexDirection: "row", alignItems: "flex-start", gap: sizes.page },
  column: { flex: 1 },
});
