import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import ActionButton from "./ActionButton";
import IconTile from "./IconTile";
import { layout } from "./layout";
import { Box } from "./primitives";
import Words from "./Words";

/** `action` is an ActionButton's props. */
export default function EmptyState({ icon, tone, title, hint, action }) {
  return (
    <Box style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={64} round />
      <Words weight="bold" style={[layout.centredText, styles.spaced]}>
        {title}
      </Words>
      <Words size="small" color={colors.muted} style={[layout.centredText, styles.hint]}>
        {hint}
      </Words>
      {action && <ActionButton {...action} style={styles.spaced} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 4, padding: 16 },
  spaced: { marginTop: 10 },
  hint: { maxWidth: 340 },
});
