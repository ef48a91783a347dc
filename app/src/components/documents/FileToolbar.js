import { useState } from "react";
import { StyleSheet } from "react-native";
import { formatSize, PDF } from "../../../../rules/files/fileTypes";
import { countOf } from "../../../../rules/text";
import { colors, sizes } from "../../constants/theme";
import { useAddFiles } from "../../hooks/useAddFiles";
import { useWorkspace } from "../../hooks/useSession";
import { dayInWords, dotted } from "../../utils/when";
import IconButton from "../common/IconButton";
import { layout } from "../common/layout";
import Pill from "../common/Pill";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";
import PickButtons from "../files/PickButtons";
import WaitingPill from "../sync/WaitingPill";
import { statusPills } from "./documentLooks";
import UploadRow from "./UploadRow";

/** Above an open file: what it is, and the ways to delete it or add another to its `row`. */
export default function FileToolbar({ file, row, onDelete }) {
  const { readOnly } = useWorkspace();
  const addFiles = useAddFiles(row);
  const [isAdding, setAdding] = useState(false);
  if (file.upload) {
    return (
      <Box style={[styles.toolbar, styles.padded]}>
        <UploadRow document={file} />
      </Box>
    );
  }
  return (
    <Box style={styles.toolbar}>
      <Row gap={0} style={styles.facts}>
        <Row wrap gap={8} style={[layout.fill, styles.wrapped]}>
          <Pill {...statusPills[file.status]} />
          <WaitingPill kind="document" id={file.id} />
          <Words size="small" color={colors.muted}>
            {dotted(
              file.mediaType === PDF ? countOf(file.pageCount, "page") : formatSize(file.sizeBytes),
              dayInWords(file.uploadedAt),
            )}
          </Words>
        </Row>
        {!readOnly && (
          <>
            <IconButton
              label="Add another file"
              icon={isAdding ? "close-circle-outline" : "add-circle-outline"}
              size={24}
              color={colors.brand}
              aria-expanded={isAdding}
              onPress={() => setAdding(!isAdding)}
            />
            <IconButton label="Delete file" icon="trash-outline" color={colors.error} onPress={onDelete} />
          </>
        )}
      </Row>
      {isAdding && (
        <Box style={styles.padded}>
          <PickButtons onFiles={(files) => addFiles(files).then(() => setAdding(false))} />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  toolbar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.line },
  facts: { minHeight: 52, paddingLeft: sizes.page, paddingRight: 6, paddingVertical: 4 },
  wrapped: { rowGap: 2 },
  padded: { paddingHorizontal: sizes.page, paddingVertical: 10 },
});
