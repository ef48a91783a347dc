import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { caseValues } from "../../../../rules/packets/caseValues";
import { colors, sizes } from "../../constants/theme";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useFirmCall } from "../../hooks/useFirmCall";
import { useIsOnline } from "../../hooks/useSynced";
import { showToast } from "../../services/toast";
import { firmFileRead, packetLibraryRead } from "../../sync/reads/packetReads";
import { layout } from "../common/layout";
import Words from "../common/Words";
import SelectField from "../forms/SelectField";

const optionsFor = (kind) => [
  { value: null, label: "Leave it as it is" },
  ...caseValues.filter((each) => each.kind === kind),
];
const options = { text: optionsFor("text"), tick: optionsFor("tick") };

/** The fields of one of the firm's PDFs, each with the case value that fills it. A choice is saved at once. */
export default function FieldMatches({ file, style }) {
  const read = firmFileRead(file.id);
  const call = useFirmCall(read, packetLibraryRead);
  const [saving, setSaving] = useState({});
  const save = useBusyAction(async (matches) => {
    setSaving(matches);
    await call("PUT", read.path, { version: file.version, matches }).finally(() => setSaving({}));
    showToast("Saved");
  }, "That match was not saved");
  const disabled = !useIsOnline() || save.busy;

  const renderField = ({ item: { number, name, kind, page, match } }) => (
    <SelectField
      label={`${number}. ${name}`}
      badge={
        file.pageCount > 1 && (
          <Words size="small" color={colors.muted}>
            Page {page}
          </Words>
        )
      }
      options={options[kind]}
      value={number in saving ? saving[number] : match}
      disabled={disabled}
      onChange={(value) => save.onPress({ [number]: value })}
    />
  );

  return (
    <FlatList
      data={file.fields}
      keyExtractor={({ number }) => String(number)}
      renderItem={renderField}
      keyboardShouldPersistTaps="handled"
      style={[layout.fill, style]}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Words size="small" color={colors.muted}>
          Choose what fills each field. Names inside a PDF can mislead, so the preview shows where each number
          is.
        </Words>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: sizes.page, paddingBottom: 3 * sizes.page, gap: sizes.gap },
});
