import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { Pressable, StyleSheet, Text } from "react-native";

// What the kit is made of. A Box is a View that only lays out: it cannot be measured, and an absolutely placed
// child needs a View or Panel around it.

export { View as Box } from "react-native";

export const drawText = (props) => <Text {...props} />;

export const drawGlyph = (props) => <Ionicons {...props} />;

export const drawPressTarget = ({ style, drawAhead, ...rest }) => (
  <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
