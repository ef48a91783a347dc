import { StyleSheet } from "react-native";
import { useFormReading } from "../../hooks/useFormValue";
import Notice from "../common/Notice";
import { Box } from "../common/primitives";

/** Why a form's last try failed, when that is no one field's fault. */
export default function FormFailure({ form }) {
  const reason = useFormReading(form, "root", () => form.getErrors("root")?.message);
  if (!reason) return null;
  return (
    <Box style={styles.failure}>
      <Notice tone="red" text={reason} />
    </Box>
  );
}

const styles = StyleSheet.create({
  failure: { width: "100%" },
});
