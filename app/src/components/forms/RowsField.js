import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { withoutNulls } from "../../../../rules/fields/fieldTree";
import { colors } from "../../constants/theme";
import { useFormReading } from "../../hooks/useFormValue";
import { toTyped } from "../../utils/typedValues";
import { Box } from "../common/primitives";
import TextLink from "../common/TextLink";
import TopFirst from "../common/TopFirst";
import Words from "../common/Words";
import RowEditor from "./RowEditor";

/** The rows of a `rows` field, and the way to add one. `RowFields` draws the fields of a row that is open. */
export default function RowsField({ form, name, field, RowFields }) {
  const ids = useFormReading(form, name, () => Object.keys(withoutNulls(form.getValues(name) ?? {})));
  const [addedId, setAddedId] = useState();

  function add() {
    const id = randomUUID();
    setAddedId(id);
    form.setValue(`${name}.${id}`, toTyped(field.fields, {}));
  }

  return (
    <Box style={styles.rows}>
      <TopFirst first={8}>
        {ids.map((id) => (
          <RowEditor key={id} form={form} name={`${name}.${id}`} field={field} isNew={id === addedId}>
            <RowFields form={form} name={`${name}.${id}`} />
          </RowEditor>
        ))}
      </TopFirst>
      {form.readOnly ? (
        !ids.length && (
          <Words color={colors.muted} style={styles.none}>
            None listed
          </Words>
        )
      ) : (
        <TextLink label={`Add ${field.noun}`} icon="add-circle-outline" onPress={add} style={styles.add} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -4, marginBottom: -8 },
  none: { paddingVertical: 10 },
  add: { alignSelf: "flex-start" },
});
