import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { Box } from "./primitives";

export default function ProgressMeter({ label, percent }) {
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Box style={[styles.filled, { width: `${percent}%` }]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.line },
  filled: { height: 6, borderRadius: 3, backgroundColor: colors.brand },
});
