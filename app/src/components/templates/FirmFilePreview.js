import { StyleSheet, View } from "react-native";
import { caseTitle } from "../../../../rules/cases/caseTitle";
import { nameToSaveAs, PDF } from "../../../../rules/files/fileTypes";
import { sizes, tones } from "../../constants/theme";
import { useCaseList } from "../../hooks/useCaseList";
import { useOpenedFile } from "../../hooks/useOpenedFile";
import FileViewer from "../files/FileViewer";
import SelectField from "../forms/SelectField";

function Pages({ file, caseId }) {
  const source = { path: `/packet-files/${file.id}/preview`, query: { caseId }, mediaType: PDF };
  return <FileViewer opened={useOpenedFile({ ...source, name: nameToSaveAs(file.name, PDF) })} />;
}

/** One of the firm's PDFs as a packet would hold it for a case or, with no case, with its fields numbered. */
export default function FirmFilePreview({ file, caseId, onChooseCase }) {
  const { cases } = useCaseList({ q: "" });
  const options = cases.map((record) => ({ value: record.id, label: caseTitle(record) }));
  return (
    <View style={styles.preview}>
      {file.fields.length > 0 && (
        <SelectField
          label="Preview with"
          options={[{ value: "", label: "Field numbers" }, ...options]}
          value={caseId}
          onChange={onChooseCase}
          frameStyle={styles.choice}
        />
      )}
      <Pages key={`${file.version} ${caseId}`} file={file} caseId={caseId} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, backgroundColor: tones.grey.ground },
  choice: { width: "100%", maxWidth: sizes.form, alignSelf: "center", padding: sizes.page, paddingBottom: 4 },
});
