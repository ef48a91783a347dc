import { StyleSheet } from "react-native";
import { isAsked } from "../../../../rules/fields/checkFields";
import { labelFor } from "../../../../rules/fields/fieldWords";
import { colors, sizes } from "../../constants/theme";
import { fieldsWithin, useFormValue } from "../../hooks/useFormValue";
import { Box } from "../common/primitives";
import TopFirst from "../common/TopFirst";
import Words from "../common/Words";
import { AskedField } from "./Field";
import RowsField from "./RowsField";

/** Which of the named fields apply now, in the whole form or `within` a group or row. */
export function useAskedNames(form, names, within) {
  const fields = fieldsWithin(form, within);
  return useFormValue(
    form,
    (values) => names.filter((name) => isAsked(fields[name], values, form.context)),
    within,
  );
}

function FieldsWithin({ form, name }) {
  const names = useAskedNames(form, Object.keys(fieldsWithin(form, name)), name);
  return <FieldList form={form} names={names} within={name} />;
}

function NestedFields({ form, name, field, title }) {
  const label = labelFor(field, form.context);
  const content =
    field.kind === "rows" ? (
      <RowsField form={form} name={name} field={field} RowFields={FieldsWithin} />
    ) : (
      <FieldsWithin form={form} name={name} />
    );
  if (label === title) return content;
  return (
    <Box role="group" aria-label={label} style={[styles.nested, field.kind === "group" && styles.group]}>
      <Words aria-hidden weight="bold" color={colors.deep}>
        {label}
      </Words>
      {content}
    </Box>
  );
}

/** Lays out fields, groups and rows, short ones side by side. One labelled like the `title` above is not headed again. */
export default function FieldList({ form, names, within, title }) {
  const fields = fieldsWithin(form, within);
  return (
    <Box style={styles.list}>
      <TopFirst first={7}>
        {names.map((key) => {
          const field = fields[key];
          const name = within ? `${within}.${key}` : key;
          return (
            <Box key={key} style={field.short && !form.context.forClient ? styles.short : styles.whole}>
              {field.fields ? (
                <NestedFields form={form} name={name} field={field} title={title} />
              ) : (
                <AskedField form={form} name={name} />
              )}
            </Box>
          );
        })}
      </TopFirst>
    </Box>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", gap: sizes.gap },
  whole: { width: "100%" },
  short: { flexGrow: 1, flexBasis: "40%", minWidth: 140 },
  nested: { marginTop: 4 },
  group: { gap: 8 },
});
