import { useState } from "react";
import { builtInProcesses } from "../../../../rules/tasks/builtInProcesses";
import { copyOfProcess } from "../../../../rules/tasks/processKind";
import EmptyState from "../../components/common/EmptyState";
import SettingsPage from "../../components/firm/SettingsPage";
import ProcessForm from "../../components/processes/ProcessForm";
import NotLoaded from "../../components/sync/NotLoaded";
import { useRead } from "../../hooks/useRead";
import { processesRead } from "../../sync/reads/processesRead";

export default function EditProcessScreen({ route: { params: { processId, from } = {} } }) {
  const state = useRead(processesRead);
  // The form keeps the version that it opened with, whatever is fetched behind it.
  const [opened, open] = useState();
  const stored = state.summary?.items.find(({ id }) => id === processId);
  if (stored && !opened) open(stored);

  if (!processId) {
    const model = builtInProcesses.find(({ id }) => id === from);
    return <ProcessForm title="New process" process={model ? copyOfProcess(model) : {}} />;
  }
  if (opened)
    return <ProcessForm key={opened.version} title="Edit process" process={opened} onReload={open} />;
  return (
    <SettingsPage title="Edit process" permission="manageTemplates">
      {state.summary ? (
        <EmptyState
          icon="trash-outline"
          tone="grey"
          title="This process was deleted"
          hint="Go back to see the others."
        />
      ) : (
        <NotLoaded state={state} what="this process" />
      )}
    </SettingsPage>
  );
}
