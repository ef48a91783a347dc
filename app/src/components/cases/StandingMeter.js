import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { Box } from "../common/primitives";
import ProgressMeter from "../common/ProgressMeter";
import Row from "../common/Row";
import Words from "../common/Words";

/** One of the meters that share a line of CaseStanding. */
export default function StandingMeter({ label, percent, reading = `${percent}%` }) {
  return (
    <Box style={styles.meter}>
      <Row apart wrap gap={0}>
        <Words size="small" color={colors.muted}>
          {label}
        </Words>
        <Words size="small" weight="semibold" color={colors.muted}>
          {reading}
        </Words>
      </Row>
      <ProgressMeter label={label} percent={percent} />
    </Box>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, gap: 2 },
});
