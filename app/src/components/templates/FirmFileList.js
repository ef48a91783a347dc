import { useBusyAction } from "../../hooks/useBusyAction";
import { useWorkspace } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { leadingTo } from "../../navigation/moves";
import { uploadFirmFile } from "../../services/api/packetCalls";
import { chooseFiles } from "../../services/files/pickFiles";
import { showFailure } from "../../services/questions";
import { firmFileSummary } from "../../utils/templateWords";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";

const leadingToFile = ({ id }) => leadingTo("FirmFile", { fileId: id });

export default function FirmFileList({ files }) {
  const workspace = useWorkspace();
  const upload = useBusyAction(
    (picked) => uploadFirmFile(workspace, picked).then((file) => leadingToFile(file).onPress()),
    "This file was not added",
  );
  const action = {
    label: upload.busy ? "Uploading…" : "Upload a PDF",
    disabled: !useIsOnline() || upload.busy,
    onPress: () =>
      chooseFiles({ multiple: false }).then(([picked]) => picked && upload.onPress(picked), showFailure),
  };
  return (
    <Section title="Your PDFs" action={action}>
      <RowPanel>
        {files.map((file) => (
          <ListRow
            key={file.id}
            icon={file.fieldCount ? "create-outline" : "document-outline"}
            title={file.name}
            subtitle={firmFileSummary(file)}
            {...leadingToFile(file)}
          />
        ))}
        {!files.length && (
          <ListRow
            icon="document-outline"
            tone="grey"
            title="None yet"
            subtitle="Such as a local form or a retainer. A fillable one is filled from each case."
          />
        )}
      </RowPanel>
    </Section>
  );
}
