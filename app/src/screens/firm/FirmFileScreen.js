import { useState } from "react";
import { StyleSheet, View } from "react-native";
import FilterTabs from "../../components/common/FilterTabs";
import SettingsPage from "../../components/firm/SettingsPage";
import NotLoaded from "../../components/sync/NotLoaded";
import FieldMatches from "../../components/templates/FieldMatches";
import FirmFileDialog from "../../components/templates/FirmFileDialog";
import FirmFilePreview from "../../components/templates/FirmFilePreview";
import { useHasTwoColumns } from "../../hooks/useLayout";
import { useRead } from "../../hooks/useRead";
import { firmFileRead } from "../../sync/reads/packetReads";

const VIEWS = [
  { value: "fields", label: "Fields" },
  { value: "preview", label: "Preview" },
];

/** One of the firm's own PDFs: its fields beside its preview or, on a phone, behind tabs. */
export default function FirmFileScreen({ route }) {
  const state = useRead(firmFileRead(route.params.fileId));
  const file = state.error?.status === 404 ? undefined : state.summary;
  const isSideBySide = useHasTwoColumns();
  const [view, setView] = useState(VIEWS[0].value);
  const [caseId, setCaseId] = useState("");
  const [isEditing, setEditing] = useState(false);
  const isFillable = file?.fields.length > 0;
  const hasTabs = isFillable && !isSideBySide;
  const shows = (name) => !hasTabs || view === name;

  return (
    <SettingsPage
      title={file?.name ?? "Your firm's PDF"}
      permission="manageTemplates"
      action={file && { label: "Edit", icon: "create-outline", onPress: () => setEditing(true) }}
      scrolls={!file}
    >
      {hasTabs && <FilterTabs label="View" options={VIEWS} value={view} onChange={setView} />}
      {file ? (
        <View style={styles.panes}>
          {isFillable && shows("fields") && (
            <FieldMatches file={file} style={isSideBySide && styles.beside} />
          )}
          {shows("preview") && <FirmFilePreview file={file} caseId={caseId} onChooseCase={setCaseId} />}
        </View>
      ) : (
        <NotLoaded state={state} what="this PDF" />
      )}
      {file && isEditing && <FirmFileDialog file={file} onDismiss={() => setEditing(false)} />}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  beside: { maxWidth: 360 },
});
