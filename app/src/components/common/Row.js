import { StyleSheet, View } from "react-native";

/** Children side by side, centred on one line. */
export default function Row({ gap = 12, apart = false, wrap = false, style, ...rest }) {
  return <View style={[styles.row, { gap }, apart && styles.apart, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  apart: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
