import { useNavigation } from "@react-navigation/native";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { uploadPart } from "../../services/api/packetCalls";
import { chooseFiles } from "../../services/files/pickFiles";
import { showFailure } from "../../services/questions";
import { showToast } from "../../services/toast";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import Words from "../common/Words";
import ConnectionNote from "../sync/ConnectionNote";
import BlankNotice from "./BlankNotice";

const PUBLIC = "It becomes public, so it must show no full SSN or account number.";

function adviceOn({ kind, source, uploads }) {
  if (source === "uploaded") return `The court gets ${uploads.map(({ fileName }) => fileName).join(", ")}.`;
  if (source === "filled")
    return "Quittance fills this form from the workflow. A PDF that you upload takes its place.";
  if (kind === "document") return `Upload it to add it to the packet. ${PUBLIC}`;
  return `Complete this form outside Quittance, then upload it. ${PUBLIC}`;
}

function uploadLabel({ kind, source }) {
  if (kind === "document") return source === "uploaded" ? "Add another file" : "Upload";
  return source === "uploaded" ? "Replace it" : "Upload completed form";
}

/** What can be done about one form or document of the packet (see planPacket). */
export default function PartDialog({ part, onDismiss }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { id: caseId } = useOpenCase();
  const disabled = !useIsOnline() || workspace.readOnly;
  const [uploaded] = part.uploads;
  const upload = useBusyAction(async (picked) => {
    await uploadPart(workspace, caseId, part, picked);
    showToast(`${part.label ?? "Document"} uploaded`);
    onDismiss();
  }, "This file was not added");
  const pick = () =>
    chooseFiles({ multiple: false }).then(([picked]) => picked && upload.onPress(picked), showFailure);

  const opening = (screen, params) => () => {
    onDismiss();
    navigation.navigate(screen, { caseId, ...params });
  };

  return (
    <Dialog title={part.title} subtitle={part.label} icon="document-text-outline" onDismiss={onDismiss}>
      <Words>{adviceOn(part)}</Words>
      {part.kind === "form" && !part.blank && !uploaded && (
        <BlankNotice text="Your firm has not added this form's blank." onLeave={onDismiss} />
      )}
      <ConnectionNote what="Downloading or uploading" />
      {uploaded && (
        <ActionButton
          label="View"
          variant="secondary"
          onPress={opening("Document", { recordId: uploaded.id })}
        />
      )}
      {part.blank && (
        <ActionButton
          label="Download with caption"
          icon="download-outline"
          variant="secondary"
          disabled={disabled}
          onPress={opening("PacketFile", { file: part.id })}
        />
      )}
      <ActionButton
        label={uploadLabel(part)}
        icon="cloud-upload-outline"
        disabled={disabled}
        busy={upload.busy}
        onPress={pick}
      />
      <ActionButton label="Close" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}
