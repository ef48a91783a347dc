import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Platform } from "react-native";
import { formatSize } from "../../../../rules/files/fileTypes";
import { limits } from "../../../../rules/limits";
import { useAddFiles } from "../../hooks/useAddFiles";
import { useWorkspace } from "../../hooks/useSession";
import EmptyState from "../common/EmptyState";
import Panel from "../common/Panel";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import PickButtons from "../files/PickButtons";
import ChecklistRow from "./ChecklistRow";
import UploadRow from "./UploadRow";

const ACCEPTED = `PDF, JPEG, PNG or HEIC, up to ${formatSize(limits.upload.bytes)} each.`;
const HINT = Platform.OS === "web" ? `${ACCEPTED} You can also drop files here, or on any row.` : ACCEPTED;

/** The documents that have files, and the way to add one that the checklist does not ask for. */
export default function OnFileSection({ items, looseUploads }) {
  const navigation = useNavigation();
  const { readOnly } = useWorkspace();
  const addFiles = useAddFiles();
  const [isAdding, setAdding] = useState(false);
  const isEmpty = !items.length && !looseUploads.length;
  const toggle = { label: isAdding ? "Cancel" : "Add", onPress: () => setAdding(!isAdding) };
  const view = ({ caseId, id }) => navigation.navigate("Document", { caseId, recordId: id });

  return (
    <Section title="On file" action={!readOnly && !isEmpty && toggle}>
      {(isEmpty || isAdding) && (
        <Panel style={{ paddingTop: 4, gap: 0 }}>
          <EmptyState
            icon="cloud-upload-outline"
            title={isEmpty ? "Nothing on file yet" : "Add a document"}
            hint={HINT}
          />
          {!readOnly && <PickButtons onFiles={(files) => addFiles(files).then(() => setAdding(false))} />}
        </Panel>
      )}
      {looseUploads.map((upload) => (
        <UploadRow key={upload.id} document={upload} />
      ))}
      <RowPanel>
        {items.map((item) => (
          <ChecklistRow key={item.row.id} item={item} onPress={() => view(item.files[0])} />
        ))}
      </RowPanel>
    </Section>
  );
}
