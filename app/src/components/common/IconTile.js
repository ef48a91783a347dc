import { StyleSheet } from "react-native";
import { tones } from "../../constants/theme";
import Icon from "./Icon";
import { Box } from "./primitives";

export default function IconTile({ icon, tone = "blue", size = 40, round = false }) {
  const { text, ground } = tones[tone];
  return (
    <Box
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: round ? size / 2 : 10, backgroundColor: ground },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
