import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";

export default function ProgressMeter({ label, percent }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.line },
  filled: { height: 6, borderRadius: 3, backgroundColor: colors.brand },
});
