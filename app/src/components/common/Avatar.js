import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { Box } from "./primitives";
import Words from "./Words";

function initialsOf(name) {
  const [first, ...others] = name.split(" ").map(([letter]) => letter);
  return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}

export default function Avatar({ name, size = 46 }) {
  return (
    <Box aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      <Words
        size={size > 50 ? "title" : "body"}
        weight="bold"
        color={colors.surface}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Words>
    </Box>
  );
}

const styles = StyleSheet.create({
  disc: { backgroundColor: colors.brand, alignItems: "center", justifyContent: "center" },
});
