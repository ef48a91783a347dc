import ConnectionPanel from "../../components/firm/ConnectionPanel";
import SettingsPage from "../../components/firm/SettingsPage";
import NotLoaded from "../../components/sync/NotLoaded";
import { useRead } from "../../hooks/useRead";
import { integrationsRead } from "../../sync/reads/firmReads";

export default function ConnectionsScreen() {
  const state = useRead(integrationsRead);
  return (
    <SettingsPage title="Connections" permission="manageIntegrations">
      {!state.summary && <NotLoaded state={state} what="the connections" />}
      {state.summary?.items.map((integration) => (
        <ConnectionPanel key={integration.provider} integration={integration} />
      ))}
    </SettingsPage>
  );
}
