import { Checkbox } from "expo-checkbox";
import { StyleSheet, View } from "react-native";
import { colors, sizes } from "../../constants/theme";
import { useFocusableFrame } from "../../hooks/useFocusableFrame";
import { layout } from "../common/layout";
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
        <View style={layout.fill}>{children ?? <Words weight="semibold">{label}</Words>}</View>
        {badge && <View aria-hidden>{badge}</View>}
      </CheckTarget>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: "row", alignItems: "center", gap: 12 },
  box: { width: 22, height: 22, borderRadius: 4 },
});
