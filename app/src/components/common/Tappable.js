import { Pressable, StyleSheet } from "react-native";

/** Anything that can be pressed. It shows the press, and is a button unless told otherwise. */
export default function Tappable({ role = "button", style, disabled, ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
