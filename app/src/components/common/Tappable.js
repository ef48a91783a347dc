import { StyleSheet } from "react-native";
import { PressTarget } from "./primitives";

/** Anything that can be pressed. It shows the press, and is a button unless told otherwise. */
export default function Tappable({ role = "button", style, disabled, ...rest }) {
  return (
    <PressTarget role={role} disabled={disabled} style={[style, disabled && styles.disabled]} {...rest} />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
});
