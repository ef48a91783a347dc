import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { colors } from "../../constants/theme";
import { useFirmCall } from "../../hooks/useFirmCall";
import { useRead } from "../../hooks/useRead";
import { useIsOnline } from "../../hooks/useSynced";
import { confirmAction, showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import { firmRead } from "../../sync/reads/firmReads";
import Panel from "../common/Panel";
import Row from "../common/Row";
import Section from "../common/Section";
import TextLink from "../common/TextLink";
import Words from "../common/Words";
import InvitationDialog from "./InvitationDialog";

const REPLACE = {
  title: "Replace the invite code?",
  message: "The present code stops working. Members who have joined are not affected.",
  action: "Replace",
};

export default function InviteCode() {
  const code = useRead(firmRead).summary?.inviteCode;
  const call = useFirmCall(firmRead);
  const disabled = !useIsOnline();
  const [isMailing, setMailing] = useState(false);
  if (!code) return null;

  const copy = () => setStringAsync(code).then(() => showToast("Copied"), showFailure);
  async function replace() {
    if (await confirmAction(REPLACE))
      await call("POST", "/firm/invite-code").then(() => showToast("Code replaced"), showFailure);
  }

  return (
    <Section title="Invite code">
      <Panel style={{ gap: 4, paddingBottom: 4 }}>
        <Words selectable size="heading" weight="bold" color={colors.deep}>
          {code}
        </Words>
        <Words size="small" color={colors.muted}>
          A colleague enters it after creating an account, and joins as staff.
        </Words>
        <Row apart wrap gap={0}>
          <TextLink label="Copy" icon="copy-outline" onPress={copy} />
          <TextLink label="E-mail" icon="mail-outline" disabled={disabled} onPress={() => setMailing(true)} />
          <TextLink label="Replace" icon="refresh-outline" disabled={disabled} onPress={replace} />
        </Row>
      </Panel>
      {isMailing && <InvitationDialog onDismiss={() => setMailing(false)} />}
    </Section>
  );
}
