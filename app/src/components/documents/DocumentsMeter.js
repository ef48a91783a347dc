import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { useChecklist } from "../../hooks/useChecklist";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import ProgressMeter from "../common/ProgressMeter";
import Row from "../common/Row";
import Words from "../common/Words";

/** The checklist's percentage, to share a Row on Overview's first card. */
export default function DocumentsMeter() {
  const { percent } = useChecklist().progress;
  const isKnown = Boolean(useCaseDashboard().summary);
  return (
    <View style={styles.meter}>
      <Row apart gap={4}>
        <Words size="small" color={colors.muted}>
          Documents
        </Words>
        <Words size="small" weight="bold" color={colors.muted}>
          {isKnown ? `${percent}%` : "–"}
        </Words>
      </Row>
      <ProgressMeter label="Documents" percent={isKnown ? percent : 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, gap: 2 },
});
