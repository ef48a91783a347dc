import { StyleSheet } from "react-native";
import { corners, tones } from "../../constants/theme";
import Icon from "./Icon";
import { Box } from "./primitives";
import Words from "./Words";

const icons = { red: "alert-circle", amber: "warning-outline", green: "checkmark-circle" };

/** A tinted message in the page. A red one is announced. */
export default function Notice({
  tone = "blue",
  icon = icons[tone] ?? "information-circle-outline",
  title,
  text,
  children,
}) {
  const { text: color, ground } = tones[tone];
  return (
    <Box role={tone === "red" ? "alert" : undefined} style={[styles.notice, { backgroundColor: ground }]}>
      <Icon name={icon} color={color} />
      <Box style={styles.body}>
        {title && (
          <Words weight="bold" color={color}>
            {title}
          </Words>
        )}
        {text && (
          <Words size="small" color={color}>
            {text}
          </Words>
        )}
        {children}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: 12, borderRadius: corners.control },
  body: { flex: 1, gap: 4 },
});
