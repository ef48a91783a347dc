import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../constants/theme";

/** Short fields side by side, for as long as they fit. */
export default function FieldPair({ children }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => child && <View style={styles.half}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: sizes.gap },
  half: { flexGrow: 1, flexBasis: 165 },
});
