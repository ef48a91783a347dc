import { useState } from "react";
import { bringsCases } from "../../../../rules/integrations/caseSources";
import { providers } from "../../../../rules/integrations/providers";
import { inSentence } from "../../../../rules/text";
import { colors } from "../../constants/theme";
import { useFirmCall } from "../../hooks/useFirmCall";
import { useRoomForIcons } from "../../hooks/useRoomForIcons";
import { useIsOnline } from "../../hooks/useSynced";
import { confirmAction, showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import { integrationsRead } from "../../sync/reads/firmReads";
import ActionButton from "../common/ActionButton";
import IconTile from "../common/IconTile";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Pill from "../common/Pill";
import Row from "../common/Row";
import TextLink from "../common/TextLink";
import Words from "../common/Words";
import ConnectDialog from "./ConnectDialog";
import ConnectionSync from "./ConnectionSync";

const icons = {
  credit: "card-outline",
  court: "business-outline",
  practice: "briefcase-outline",
  crm: "people-outline",
};

function standingOf({ available, connected }) {
  if (!available) return { label: "Not set up", tone: "grey" };
  return connected
    ? { label: "Connected", tone: "green", icon: "checkmark-circle-outline" }
    : { label: "Not connected", tone: "amber" };
}

/** The firm's connection to one partner. */
export default function ConnectionPanel({ integration }) {
  const { provider, available, connected } = integration;
  const { label, setting, manualWay } = providers[provider];
  const call = useFirmCall(integrationsRead);
  const disabled = !useIsOnline();
  const hasRoomForIcon = useRoomForIcons();
  const [isConnecting, setConnecting] = useState(false);
  const save = (connection) => call("PUT", `/integrations/${provider}`, connection);

  async function connect(login) {
    await save(login);
    setConnecting(false);
    showToast("Connected");
  }

  async function disconnect() {
    const question = {
      title: `Disconnect ${inSentence(label)}?`,
      message: "The stored login is erased. Your cases stay as they are.",
      icon: "unlink-outline",
    };
    if (await confirmAction({ ...question, action: "Disconnect", destructive: true }))
      await save({ connected: false }).catch(showFailure);
  }

  return (
    <Panel role="group" aria-label={label}>
      <Row>
        {hasRoomForIcon && <IconTile icon={icons[provider]} />}
        <Words weight="bold" style={layout.fill}>
          {label}
        </Words>
        <Pill {...standingOf(integration)} />
      </Row>
      {available && connected ? (
        bringsCases(provider) && <ConnectionSync integration={integration} />
      ) : (
        <Words size="small" color={colors.muted}>
          {!available && `Whoever runs your server turns this on with the ${setting} setting. `}
          Without it: {inSentence(manualWay)}
        </Words>
      )}
      {available && !connected && (
        <ActionButton
          label="Connect"
          variant="secondary"
          disabled={disabled}
          onPress={() => setConnecting(true)}
        />
      )}
      {connected && (
        <TextLink
          label="Disconnect"
          color={colors.error}
          disabled={disabled}
          onPress={disconnect}
          style={{ marginVertical: -8 }}
        />
      )}
      {isConnecting && (
        <ConnectDialog
          label={label}
          asksDefaults={bringsCases(provider)}
          onConnect={connect}
          onDismiss={() => setConnecting(false)}
        />
      )}
    </Panel>
  );
}
