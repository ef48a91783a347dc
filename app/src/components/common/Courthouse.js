import { Platform, StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";

/** The drawing in the lower right corner of a deep blue panel. */
export default function Courthouse({ width = 150 }) {
  const unit = width / 30;
  const roof = { borderLeftWidth: 15 * unit, borderRightWidth: 15 * unit, borderBottomWidth: 7 * unit };
  return (
    <View aria-hidden style={[styles.building, { width, gap: unit / 1.5, right: -2.5 * unit }]}>
      <View style={[styles.roof, roof]} />
      <View style={[styles.stone, { width: 28 * unit, height: 1.6 * unit }]} />
      <View style={[styles.columns, { width: 25 * unit }]}>
        {[1, 2, 3, 4, 5].map((column) => (
          <View key={column} style={[styles.stone, { width: 2.6 * unit, height: 10 * unit }]} />
        ))}
      </View>
      <View style={[styles.stone, { width: 28 * unit, height: 1.6 * unit }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would paint it over the text that follows it.
  building: { position: "absolute", zIndex: Platform.select({ web: -1 }), bottom: 0, alignItems: "center" },
  roof: { borderColor: colors.clear, borderBottomColor: colors.deepArt },
  stone: { backgroundColor: colors.deepArt, borderRadius: 1 },
  columns: { flexDirection: "row", justifyContent: "space-between" },
});
