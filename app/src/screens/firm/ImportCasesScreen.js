import { countOf } from "../../../../rules/text";
import ActionButton from "../../components/common/ActionButton";
import SettingsPage from "../../components/firm/SettingsPage";
import ExportPanel from "../../components/imports/ExportPanel";
import ImportProgress from "../../components/imports/ImportProgress";
import ImportResult from "../../components/imports/ImportResult";
import ImportReview from "../../components/imports/ImportReview";
import ImportStart from "../../components/imports/ImportStart";
import { useCaseImport } from "../../hooks/useCaseImport";
import { useIsOnline } from "../../hooks/useSynced";
import { showTab } from "../../navigation/moves";

export default function ImportCasesScreen() {
  const caseImport = useCaseImport();
  const { choices, preview, progress, result, error, isChecking, startOver, run } = caseImport;
  const isOnline = useIsOnline();
  const page = { title: "Import and export", permission: "transferCases" };
  const leave = { variant: "secondary", onPress: startOver };

  if (result) {
    const footer = (
      <>
        <ActionButton {...leave} label="Import more" share />
        <ActionButton label="See cases" share onPress={() => showTab("Cases")} />
      </>
    );
    return (
      <SettingsPage {...page} footer={footer}>
        <ImportResult {...result} />
      </SettingsPage>
    );
  }
  if (progress) {
    return (
      <SettingsPage {...page}>
        <ImportProgress fileName={choices.file.name} {...progress} />
      </SettingsPage>
    );
  }
  if (choices) {
    const footer = (
      <>
        <ActionButton {...leave} label="Cancel" />
        <ActionButton
          label={preview?.created ? `Import ${countOf(preview.created, "case")}` : "Import"}
          share
          busy={isChecking}
          disabled={!isOnline || !preview?.created || Boolean(error)}
          onPress={run}
        />
      </>
    );
    return (
      <SettingsPage {...page} footer={footer}>
        <ImportReview {...caseImport} />
      </SettingsPage>
    );
  }
  return (
    <SettingsPage {...page}>
      <ImportStart onFile={startOver} />
      <ExportPanel />
    </SettingsPage>
  );
}
