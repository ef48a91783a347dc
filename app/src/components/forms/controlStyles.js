import { StyleSheet } from "react-native";
import { colors, corners, sizes } from "../../constants/theme";

/** The box of a text field or a dropdown. A ring, not a thicker edge, marks its state, so nothing moves. */
export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    borderRadius: corners.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  wrong: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
});

/** A chooser is a dialog, so its field is closed whenever a screen reader can reach it. */
export const opensChooser = { "aria-haspopup": "dialog", "aria-expanded": false };
