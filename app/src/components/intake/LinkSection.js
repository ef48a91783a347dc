import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { hasLiveLink } from "../../../../rules/intake/intakeRequest";
import { colors, corners, sizes } from "../../constants/theme";
import { useIsOnline } from "../../hooks/useSynced";
import { showFailure } from "../../services/questions";
import { openLink, shareLink } from "../../services/shareLink";
import { showToast } from "../../services/toast";
import { longDay, whenInSentence } from "../../utils/when";
import ActionButton from "../common/ActionButton";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import Panel from "../common/Panel";
import Row from "../common/Row";
import Section from "../common/Section";
import TextLink from "../common/TextLink";
import Words from "../common/Words";
import MailLinkDialog from "./MailLinkDialog";

const ONLY_HERE =
  "This link works only on this computer, because the server's address is localhost. Ask whoever runs the server to give it a public address.";

function linkLook(intake, link) {
  if (!hasLiveLink(intake)) {
    const title = intake.revokedAt
      ? `Revoked ${whenInSentence(intake.revokedAt)}`
      : `Expired ${whenInSentence(intake.expiresAt)}`;
    return { icon: "unlink-outline", tone: "grey", title, subtitle: "A new link keeps the answers so far." };
  }
  return {
    icon: "link-outline",
    tone: "teal",
    title: `Works until ${longDay(intake.expiresAt)}`,
    subtitle: link
      ? "Send it now. For the client's privacy, no copy of it is kept."
      : "No copy of it is kept. To send it again, create a new one.",
  };
}

function WaysToSend({ link: { url, isLocal }, onMail }) {
  const isOnline = useIsOnline();
  const [isMailing, setMailing] = useState(false);
  const copy = () => setStringAsync(url).then(() => showToast("Link copied"), showFailure);
  return (
    <>
      <Words selectable size="small" color={colors.deep} style={styles.address}>
        {url}
      </Words>
      {isLocal && <Notice tone="amber" text={ONLY_HERE} />}
      <Row wrap gap={10}>
        <ActionButton label="Copy link" icon="copy-outline" variant="secondary" share onPress={copy} />
        {shareLink && (
          <ActionButton
            label="Share"
            icon="share-outline"
            variant="secondary"
            share
            onPress={() => shareLink(url).catch(showFailure)}
          />
        )}
        <ActionButton
          label="E-mail"
          icon="mail-outline"
          share
          disabled={!isOnline}
          onPress={() => setMailing(true)}
        />
      </Row>
      {isMailing && <MailLinkDialog onSend={onMail} onDismiss={() => setMailing(false)} />}
    </>
  );
}

/** The state of the client's link and, just after it was made, the ways to send it. `actions` are useIntakeActions'. */
export default function LinkSection({ intake, actions: { link, createLink, revokeLink, mailLink } }) {
  const disabled = !useIsOnline();
  const isLive = hasLiveLink(intake);
  return (
    <Section title="The client's link">
      <Panel style={styles.panel}>
        <ListRow {...linkLook(intake, link)} style={styles.state} />
        {isLive && link && <WaysToSend link={link} onMail={mailLink} />}
        <Row apart wrap gap={0}>
          <TextLink label="New link" icon="refresh-outline" disabled={disabled} onPress={createLink} />
          {isLive && link && (
            <TextLink
              label="Open"
              icon="open-outline"
              onPress={() => openLink(link.url).catch(showFailure)}
            />
          )}
          {isLive && (
            <TextLink
              label="Revoke"
              icon="close-circle-outline"
              color={colors.error}
              disabled={disabled}
              onPress={revokeLink}
            />
          )}
        </Row>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: 4 },
  state: { flexDirection: "row", alignItems: "center", gap: sizes.gap },
  address: { padding: sizes.gap, borderRadius: corners.control, backgroundColor: colors.canvas },
});
