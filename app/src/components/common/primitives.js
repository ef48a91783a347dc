import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, Text, TextInput } from "react-native";

// What the kit is made of. A Box is a View that only lays out: it cannot be measured, and an absolutely placed
// child needs a View or Panel around it.

export { View as Box } from "react-native";

export const ClearOfKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;

export const Scroller = (props) => <ScrollView keyboardShouldPersistTaps="handled" {...props} />;

export const drawInput = (props) => <TextInput {...props} />;

export const drawText = (props) => <Text {...props} />;

export const drawGlyph = (props) => <Ionicons {...props} />;

export const drawPressTarget = ({ style, drawAhead, ...rest }) => (
  <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
