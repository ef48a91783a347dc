import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import IconLine from "../common/IconLine";
import Words from "../common/Words";

/** A label above a control, and its error or hint below. The control carries the label as its own name. */
export default function FieldFrame({ ref, label, required, error, hint, style, children }) {
  return (
    <View ref={ref} style={[styles.field, style]}>
      {label && (
        <Words aria-hidden size="small" weight="semibold">
          {label}
          {required && (
            <Words size="small" color={colors.error}>
              {" *"}
            </Words>
          )}
        </Words>
      )}
      {children}
      {error ? (
        <View role="alert">
          <IconLine icon="alert-circle" text={error} color={colors.error} lines={0} />
        </View>
      ) : (
        Boolean(hint) && (
          <Words size="small" color={colors.muted}>
            {hint}
          </Words>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
