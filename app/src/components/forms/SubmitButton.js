import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { useStore } from "../../utils/store";
import ActionButton from "../common/ActionButton";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import FormFailure from "./FormFailure";

/** A form's main button, under the reason why its last try failed. `otherAction` is a lesser button beside it. */
export default function SubmitButton({ form, otherAction, ...button }) {
  const isSubmitting = useStore(form.busy);
  return (
    <Box style={styles.stack}>
      <FormFailure form={form} />
      <Row>
        {otherAction && (
          <ActionButton
            variant="secondary"
            share
            disabled={button.disabled}
            style={styles.other}
            {...otherAction}
          />
        )}
        <ActionButton share onPress={form.submit} busy={isSubmitting} {...button} />
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  stack: { width: "100%", gap: sizes.gap },
  other: { minWidth: 160 },
});
