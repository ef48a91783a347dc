import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { useAddFiles } from "../../hooks/useAddFiles";
import { useRoomForIcons } from "../../hooks/useRoomForIcons";
import { useWorkspace } from "../../hooks/useSession";
import { useSynced } from "../../hooks/useSynced";
import { failureOf } from "../../hooks/useUploadState";
import { useWaiting } from "../../hooks/useWaiting";
import ListRow from "../common/ListRow";
import Pill from "../common/Pill";
import { Box } from "../common/primitives";
import DropZone from "../files/DropZone";
import { itemSummary, statusPills, typeIcons } from "./documentLooks";
import UploadRow from "./UploadRow";

function usePill({ row, status, uploads }) {
  const hasUnsentEdit = useWaiting("document", row.id);
  const isComing = useSynced((workspace) => uploads.some((upload) => !failureOf(workspace, upload)));
  if (hasUnsentEdit || (isComing && status === "missing")) return statusPills.waiting;
  return status === "missing" && !row.required ? statusPills.optional : statusPills[status];
}

/** One item of the checklist, with the uploads on their way to it. Files can be dropped on it. */
export default function ChecklistRow({ item, children, ...button }) {
  const { row, files, uploads } = item;
  const { readOnly } = useWorkspace();
  const pill = usePill(item);
  const neededTone = row.required ? "red" : "grey";
  const filedTone = row.type === "other" ? "grey" : "blue";
  return (
    <DropZone label={`Add to ${row.name}`} onFiles={useAddFiles(row)} disabled={readOnly} style={styles.zone}>
      <ListRow
        icon={useRoomForIcons() && typeIcons[row.type]}
        tone={files.length ? filedTone : neededTone}
        title={row.name}
        titleLines={3}
        subtitle={itemSummary(item)}
        trailing={<Pill {...pill} />}
        {...button}
      />
      {uploads.length > 0 && (
        <Box style={styles.uploads}>
          {uploads.map((upload) => (
            <UploadRow key={upload.id} document={upload} />
          ))}
        </Box>
      )}
      {children}
    </DropZone>
  );
}

const styles = StyleSheet.create({
  zone: { marginHorizontal: -sizes.page, paddingHorizontal: sizes.page },
  uploads: { gap: 8, paddingBottom: sizes.gap },
});
