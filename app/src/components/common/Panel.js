import { StyleSheet, View } from "react-native";
import { colors, corners, shadows, sizes } from "../../constants/theme";
import Tappable from "./Tappable";

/** A white card. With `onPress` the whole of it is a button. */
export default function Panel({ style, ...rest }) {
  const Frame = rest.onPress ? Tappable : View;
  return <Frame style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.surface,
    borderRadius: corners.card,
    paddingHorizontal: sizes.page,
    paddingVertical: 14,
    gap: 10,
    boxShadow: shadows.card,
  },
});
