import { Children } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { Box } from "../common/primitives";

/** Short fields side by side, for as long as they fit. */
export default function FieldPair({ children }) {
  return (
    <Box style={styles.pair}>
      {Children.map(children, (child) => child && <Box style={styles.half}>{child}</Box>)}
    </Box>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: sizes.gap },
  half: { flexGrow: 1, flexBasis: 165 },
});
