import { Pressable, StyleSheet } from "react-native";

// What the kit is made of. A Box is a View that only lays out: it cannot be measured, and an absolutely placed
// child needs a View or Panel around it.

export { Ionicons as Glyph } from "@react-native-vector-icons/ionicons/static";
export { View as Box, Text } from "react-native";

export const PressTarget = ({ style, ...rest }) => (
  <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
