import { StyleSheet } from "react-native";
import { drawPressTarget } from "./primitives";

/**
 * Anything that can be pressed. It shows the press, and is a button unless told otherwise. A browser calls
 * `drawAhead` while the finger is still down, to draw out of sight what the press will show; it may return the way to
 * drop that again.
 */
export default function Tappable({ role = "button", style, disabled, ...rest }) {
  return drawPressTarget({ role, disabled, style: [style, disabled && styles.disabled], ...rest });
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
});
