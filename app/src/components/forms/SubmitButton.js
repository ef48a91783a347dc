import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../constants/theme";
import ActionButton from "../common/ActionButton";
import Notice from "../common/Notice";

/** A form's main button, under the reason why its last try failed, when that is no one field's fault. */
export default function SubmitButton({ form, ...button }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <View style={styles.stack}>
      {errors.root && <Notice tone="red" text={errors.root.message} />}
      <ActionButton onPress={form.submit} busy={isSubmitting} {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: "100%", gap: sizes.gap },
});
