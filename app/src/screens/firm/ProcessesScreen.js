import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import Panel from "../../components/common/Panel";
import DropZone from "../../components/files/DropZone";
import SettingsPage from "../../components/firm/SettingsPage";
import FirmProcesses from "../../components/processes/FirmProcesses";
import StartingPoints from "../../components/processes/StartingPoints";
import NotLoaded from "../../components/sync/NotLoaded";
import { useProcessUpload } from "../../hooks/useProcessUpload";
import { useRead } from "../../hooks/useRead";
import { useIsOnline } from "../../hooks/useSynced";
import { leadingTo } from "../../navigation/moves";
import { chooseCsv } from "../../services/files/csvFiles";
import { showFailure } from "../../services/questions";
import { processesRead } from "../../sync/reads/processesRead";

export default function ProcessesScreen() {
  const state = useRead(processesRead);
  const processes = state.summary?.items;
  const disabled = !useIsOnline();
  const { upload, isUploading } = useProcessUpload();

  const footer = (
    <>
      <ActionButton
        label="Upload CSV"
        variant="secondary"
        share
        disabled={disabled}
        busy={isUploading}
        onPress={() => chooseCsv().then(upload, showFailure)}
      />
      <ActionButton label="New process" share disabled={disabled} {...leadingTo("NewProcess")} />
    </>
  );

  return (
    <SettingsPage title="Processes" permission="manageTemplates" footer={footer}>
      <DropZone
        label="Upload this checklist"
        disabled={disabled || isUploading}
        onFiles={([file]) => upload(file)}
      >
        {!processes && <NotLoaded state={state} what="the processes" />}
        {processes?.length > 0 && <FirmProcesses processes={processes} />}
        {processes?.length === 0 && (
          <Panel>
            <EmptyState
              icon="list-outline"
              title="No processes of your own yet"
              hint="A process is your firm's checklist: tasks with due dates, and required documents. Upload one or write it here."
            />
          </Panel>
        )}
      </DropZone>
      <StartingPoints />
    </SettingsPage>
  );
}
