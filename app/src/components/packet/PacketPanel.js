import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { hasOtherForms } from "../../../../rules/packets/packetStanding";
import { countOf } from "../../../../rules/text";
import { colors } from "../../constants/theme";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { makePacket } from "../../services/api/packetCalls";
import { waysToShare } from "../../services/files/shareFile";
import { showToast } from "../../services/toast";
import { sourceOf } from "../../utils/documentSource";
import { dotted, whenInSentence } from "../../utils/when";
import ActionButton from "../common/ActionButton";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import Panel from "../common/Panel";
import { Box } from "../common/primitives";
import Row from "../common/Row";

const [{ handOn, label: shareLabel, icon: shareIcon }] = waysToShare;

function noticeAbout({ packet, isCurrent }, { template, plan }) {
  if (!isCurrent)
    return {
      tone: "amber",
      title: "Out of date",
      text: "The case has changed since this packet was generated.",
    };
  if (!plan) return undefined;
  if (packet.template.id !== template.id) return { text: `It was generated from “${packet.template.name}”.` };
  if (packet.template.version !== template.version) return { text: "Its template has been changed since." };
  if (hasOtherForms(plan, packet)) return { text: "Your firm's official forms have changed since." };
  if (packet.isDraft) return { text: "Its pages are marked as a draft until every requirement is met." };
  return !packet.hasPetition && { text: "For review only: it holds no official petition." };
}

function LatestPacket({ document }) {
  const { files } = useWorkspace();
  const share = useBusyAction(async () => handOn(await files.open(sourceOf(document))));
  return (
    <ListRow
      icon="documents-outline"
      title={sourceOf(document).name}
      subtitle={dotted(
        countOf(document.pageCount, "page"),
        `generated ${whenInSentence(document.uploadedAt)}`,
      )}
      trailing={
        <IconButton
          label={`${shareLabel} the packet`}
          icon={shareIcon}
          color={colors.brand}
          disabled={share.busy}
          onPress={share.onPress}
          style={styles.share}
        />
      }
    />
  );
}

/** The `latest` packet (usePacket), and the button that makes the next (usePacketChoices). */
export default function PacketPanel({ latest, choices }) {
  const { template, attorney, requirements, plan } = choices;
  const willBeDraft = requirements.some(({ problem }) => problem);
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { id: caseId } = useOpenCase();
  const { document } = latest;
  const generate = useBusyAction(async () => {
    const { isDraft } = await makePacket(workspace, caseId, {
      templateId: template.id,
      attorneyId: attorney?.id,
    });
    showToast(isDraft ? "Draft generated" : "Packet generated");
  }, "The packet was not generated");
  const disabled = !useIsOnline() || workspace.readOnly || !plan;
  const notice = document && noticeAbout(latest, choices);

  return (
    <Panel>
      <Box style={styles.heading}>
        {document ? (
          <LatestPacket document={document} />
        ) : (
          <ListRow
            icon="documents-outline"
            tone="grey"
            title="No packet yet"
            subtitle={willBeDraft ? "You can generate a draft at any time." : "Every requirement is met."}
          />
        )}
      </Box>
      {notice && <Notice {...notice} />}
      <Row wrap>
        {document && (
          <ActionButton
            label="View"
            variant="secondary"
            share
            onPress={() => navigation.navigate("Document", { caseId, recordId: document.id })}
          />
        )}
        <ActionButton
          label={(document && "Generate again") || (willBeDraft ? "Generate draft" : "Generate PDF")}
          variant={latest.isCurrent ? "secondary" : "primary"}
          share
          style={styles.generate}
          disabled={disabled}
          {...generate}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -10 },
  share: { marginHorizontal: -10 },
  generate: { minWidth: 156 },
});
