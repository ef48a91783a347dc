import { memo } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import IconLine from "../common/IconLine";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";

const Label = memo(function Label({ label, required, badge }) {
  return (
    <Row apart gap={2}>
      <Words aria-hidden size="small" weight="semibold" style={layout.shrink}>
        {label}
        {required && (
          <Words size="small" color={colors.error}>
            {" *"}
          </Words>
        )}
      </Words>
      {badge && <Box style={styles.badge}>{badge}</Box>}
    </Row>
  );
});

/** A label above a control, and its error or hint below. The control carries the label as its own name. */
export default function FieldFrame({ ref, label, required, error, hint, badge, style, children }) {
  return (
    <Box ref={ref} style={[styles.field, style]}>
      {label && <Label label={label} required={required} badge={badge} />}
      {children}
      {error ? (
        <Box role="alert">
          <IconLine icon="alert-circle" text={error} color={colors.error} lines={0} />
        </Box>
      ) : (
        Boolean(hint) && (
          <Words size="small" color={colors.muted}>
            {hint}
          </Words>
        )
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  badge: { marginVertical: -2 },
});
