import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";

export default function Divider() {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.line },
});
