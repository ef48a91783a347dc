import { StyleSheet } from "react-native";
import { colors, shadows, sizes } from "../../constants/theme";
import IconButton from "./IconButton";

const DIAMETER = 56;

/** What scrolling content leaves free at its end, so that the button covers none of it. */
export const FLOATING_CLEARANCE = DIAMETER + 2 * sizes.page;

export default function FloatingButton(button) {
  return <IconButton icon="add" size={30} color={colors.surface} style={styles.button} {...button} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: sizes.page,
    bottom: sizes.page,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.brand,
    boxShadow: shadows.brand,
  },
});
