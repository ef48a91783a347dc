import { StyleSheet } from "react-native";
import { remembered } from "../../../../rules/calendar/remembered";
import { Box } from "./primitives";

const spaced = remembered((gap) => StyleSheet.create({ spacing: { gap } }).spacing);

/** Children side by side, centred on one line. */
export default function Row({ gap = 12, apart = false, wrap = false, style, ...rest }) {
  return (
    <Box style={[styles.row, spaced(gap), apart && styles.apart, wrap && styles.wrap, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  apart: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
