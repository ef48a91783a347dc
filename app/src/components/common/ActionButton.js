import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, corners, sizes, tones } from "../../constants/theme";
import { useLasting } from "../../hooks/useLasting";
import Icon from "./Icon";
import { layout } from "./layout";
import Tappable from "./Tappable";
import Words from "./Words";

const WORTH_A_SPINNER = 200;
const labelColors = { primary: colors.surface, secondary: tones.blue.text, danger: colors.surface };

/** `share` makes it divide a row with its neighbours. */
export default function ActionButton({
  label,
  onPress,
  variant = "primary",
  icon,
  busy = false,
  share,
  style,
  ...rest
}) {
  const color = labelColors[variant];
  const spins = useLasting(busy, WORTH_A_SPINNER);
  return (
    <Tappable
      onPress={() => busy || onPress()}
      aria-busy={busy}
      style={[styles.button, styles[variant], share && styles.share, style]}
      {...rest}
    >
      {spins ? <ActivityIndicator color={color} aria-hidden /> : icon && <Icon name={icon} color={color} />}
      <Words weight="semibold" color={color} style={[layout.shrink, layout.centredText]}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: corners.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  share: { flexGrow: 1, flexBasis: 110, paddingHorizontal: 8 },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.tint, borderWidth: 1, borderColor: colors.brand },
  danger: { backgroundColor: colors.error },
});
