import { useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import Notice from "../common/Notice";
import { Box } from "../common/primitives";

/** Why a form's last try failed, when that is no one field's fault. */
export default function FormFailure({ form }) {
  const { root } = useFormState({ control: form.control }).errors;
  if (!root) return null;
  return (
    <Box style={styles.failure}>
      <Notice tone="red" text={root.message} />
    </Box>
  );
}

const styles = StyleSheet.create({
  failure: { width: "100%" },
});
