import { useState } from "react";
import { districtById } from "../../../../rules/districts";
import { caseSources, SYNC_EVERY_MINUTES } from "../../../../rules/integrations/caseSources";
import { useFirmCall } from "../../hooks/useFirmCall";
import { useWhileVisible } from "../../hooks/useRead";
import { useWorkspace } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { showFailure } from "../../services/questions";
import { integrationsRead } from "../../sync/reads/firmReads";
import { dotted, whenInSentence } from "../../utils/when";
import ActionButton from "../common/ActionButton";
import IconLine from "../common/IconLine";
import Notice from "../common/Notice";
import Row from "../common/Row";
import CaseDefaultsDialog from "./CaseDefaultsDialog";

const WHILE_SYNCING = 1000;

/** How the sync with a connected practice or client-management tool stands. */
export default function ConnectionSync({ integration }) {
  const { provider, syncing, lastSyncAt, lastError, defaultChapter, defaultDistrict } = integration;
  const workspace = useWorkspace();
  const call = useFirmCall(integrationsRead);
  const button = { variant: "secondary", share: true, disabled: !useIsOnline() };
  const [isEditing, setEditing] = useState(false);
  useWhileVisible(() => syncing && workspace.refresh(integrationsRead), provider, WHILE_SYNCING);

  const sync = (defaults) => call("POST", `/integrations/${provider}/sync`, defaults);
  const defaults = dotted(
    defaultChapter && `Chapter ${defaultChapter}`,
    districtById(defaultDistrict)?.shortName,
  );
  const facts = {
    "swap-horizontal-outline": `Every ${SYNC_EVERY_MINUTES} minutes, new ${caseSources[provider].collection} come in as draft cases, and status and dates go back.`,
    "options-outline": defaults ? `Defaults: ${defaults}` : "No default chapter or district",
    "time-outline": lastSyncAt ? `Last synced ${whenInSentence(lastSyncAt)}` : "Not synced yet",
  };

  return (
    <>
      {Object.entries(facts).map(([icon, text]) => (
        <IconLine key={icon} icon={icon} text={text} lines={0} />
      ))}
      {lastError && <Notice tone={syncing ? "amber" : "red"} text={lastError} />}
      <Row>
        <ActionButton {...button} label="Defaults" onPress={() => setEditing(true)} />
        <ActionButton
          {...button}
          label={syncing ? "Syncing" : "Sync now"}
          busy={syncing}
          onPress={() => sync({}).catch(showFailure)}
        />
      </Row>
      {isEditing && (
        <CaseDefaultsDialog
          integration={integration}
          onSave={(values) => sync(values).then(() => setEditing(false))}
          onDismiss={() => setEditing(false)}
        />
      )}
    </>
  );
}
