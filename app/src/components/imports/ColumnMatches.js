import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { mapValues } from "../../../../rules/fields/fieldTree";
import { caseColumns } from "../../../../rules/imports/caseColumns";
import { countOf } from "../../../../rules/text";
import { colors } from "../../constants/theme";
import Panel from "../common/Panel";
import Row from "../common/Row";
import Section from "../common/Section";
import TextLink from "../common/TextLink";
import Words from "../common/Words";
import Dropdown from "../forms/Dropdown";

const ALWAYS_SHOWN = 12;
const NOT_USED = "Not used";

const options = [
  { label: NOT_USED, value: null },
  ...Object.entries(caseColumns).map(([value, { label }]) => ({ value, label })),
];

/** Each of a file's `columns` beside what it is taken for. `onChange` gets the whole new mapping. */
export default function ColumnMatches({ columns, mapping, onChange }) {
  const [showsAll, setShowsAll] = useState(false);
  const fieldOf = (column) => Object.keys(mapping).find((field) => mapping[field] === column);
  const shown = columns.filter((column, place) => showsAll || place < ALWAYS_SHOWN || fieldOf(column));
  const match = (column, field) =>
    onChange({
      ...mapValues(mapping, (other) => (other === column ? null : other)),
      ...(field && { [field]: column }),
    });

  return (
    <Section title="Columns">
      <Panel>
        <Words size="small" color={colors.muted}>
          {"Your file's columns are on the left. Correct any that was taken for the wrong thing."}
        </Words>
        {shown.map((column) => (
          <Row key={column} gap={8}>
            <Words size="small" weight="semibold" lines={3} style={styles.column}>
              {column.replaceAll("_", " ")}
            </Words>
            <View style={styles.field}>
              <Dropdown
                label={column}
                options={options}
                value={fieldOf(column)}
                placeholder={NOT_USED}
                onChange={(field) => match(column, field)}
              />
            </View>
          </Row>
        ))}
        {shown.length < columns.length && (
          <TextLink
            label={`Show ${countOf(columns.length - shown.length, "more column")}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ column: { width: "38%" }, field: { flex: 1 } });
