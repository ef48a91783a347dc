import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { Box } from "./primitives";

export default function Divider() {
  return <Box style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.line },
});
