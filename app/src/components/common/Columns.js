import { StyleSheet, View } from "react-native";
import { sizes } from "../../constants/theme";
import { useHasTwoColumns } from "../../hooks/useLayout";

/** Two stacks of cards: side by side where there is room, otherwise the first above the second. */
export default function Columns({ first, second }) {
  const sideBySide = useHasTwoColumns();
  const column = [styles.stack, sideBySide && styles.column];
  return (
    <View style={[styles.stack, sideBySide && styles.columns]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: sizes.gap },
  columns: { flexDirection: "row", alignItems: "flex-start", gap: sizes.page },
  column: { flex: 1 },
});
