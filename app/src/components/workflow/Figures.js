import { StyleSheet } from "react-native";
import { formatMoney } from "../../../../rules/money";
import { colors } from "../../constants/theme";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";

/** Captioned amounts side by side. Each is `{ label, cents }`, with a `color` when it is the key to a bar. */
export default function Figures({ figures }) {
  return (
    <Row apart wrap style={styles.figures}>
      {figures.map(({ label, cents, color }) => (
        <Box key={label} accessible role="group" aria-label={`${label} ${formatMoney(cents)}`}>
          <Row gap={5}>
            {color && <Box style={[styles.dot, { backgroundColor: color }]} />}
            <Words size="tiny" color={colors.muted}>
              {label}
            </Words>
          </Row>
          <Words weight="semibold" color={cents < 0 ? colors.error : colors.ink}>
            {formatMoney(cents)}
          </Words>
        </Box>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: 8 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
