import { StyleSheet } from "react-native";
import { colors, corners, shadows, sizes } from "../../constants/theme";
import { Box } from "./primitives";
import Tappable from "./Tappable";

/** A white card. With `onPress` the whole of it is a button. */
export default function Panel({ style, ...rest }) {
  const Frame = rest.onPress ? Tappable : Box;
  return <Frame style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: {
    position: "relative",
    zIndex: 0,
    backgroundColor: colors.surface,
    borderRadius: corners.card,
    paddingHorizontal: sizes.page,
    paddingVertical: 14,
    gap: 10,
    boxShadow: shadows.card,
  },
});
