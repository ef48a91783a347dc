import { Checkbox } from "expo-checkbox";
import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/theme";
import { useFocusableFrame } from "../../hooks/useFocusableFrame";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Words from "../common/Words";
import CheckTarget from "./CheckTarget";
import FieldFrame from "./FieldFrame";

/** A tick box with its label, or with `children` in the label's place. The whole row toggles it. */
export default function CheckField({
  ref,
  label,
  value,
  onChange,
  error,
  hint,
  badge,
  disabled,
  frameStyle,
  children,
}) {
  return (
    <FieldFrame ref={useFocusableFrame(ref)} error={error} hint={hint} style={frameStyle}>
      <CheckTarget
        label={label}
        checked={Boolean(value)}
        disabled={disabled}
        onToggle={() => onChange(!value)}
        style={styles.row}
      >
        <Checkbox
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          color={value ? colors.brand : colors.fieldEdge}
          style={styles.box}
        />
        <Box style={layout.fill}>{children ?? <Words weight="semibold">{label}</Words>}</Box>
        {badge && <Box aria-hidden>{badge}</Box>}
      </CheckTarget>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: "row", alignItems: "center", gap: 12 },
  box: { width: 22, height: 22, borderRadius: 4 },
});
