import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatSize } from "../../../../rules/files/fileTypes";
import { colors, corners, sizes, tones } from "../../constants/theme";
import { useWorkspace } from "../../hooks/useSession";
import { useUploadState } from "../../hooks/useUploadState";
import { dotted } from "../../utils/when";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import ProgressMeter from "../common/ProgressMeter";
import Row from "../common/Row";
import Tappable from "../common/Tappable";
import TextLink from "../common/TextLink";
import Words from "../common/Words";

function lookOf({ failure, percent }) {
  if (failure) return { tone: "red", icon: "alert-circle-outline", words: "Upload failed" };
  if (percent === undefined) return { tone: "amber", icon: "time-outline", words: "Waiting to upload" };
  return {
    tone: "blue",
    icon: "cloud-upload-outline",
    words: percent < 100 ? `Uploading ${percent}%` : "Checking",
  };
}

/** A file that is still only on this device: waiting, on its way, or failed. */
export default function UploadRow({ document }) {
  const { id, caseId, name, upload } = document;
  const navigation = useNavigation();
  const { readOnly } = useWorkspace();
  const { failure, percent, retry, discard } = useUploadState(document);
  const { tone, icon, words } = lookOf({ failure, percent });
  const { text: color, ground } = tones[tone];

  return (
    <Box style={[styles.upload, { backgroundColor: ground }]}>
      <Row gap={4}>
        <Tappable
          style={styles.file}
          onPress={() => navigation.navigate("Document", { caseId, recordId: id })}
        >
          <Icon name={icon} color={color} />
          <Box style={layout.fill}>
            <Words size="small" weight="semibold" lines={1}>
              {name}
            </Words>
            <Words size="small" color={color}>
              {dotted(words, !failure && formatSize(upload.sizeBytes))}
            </Words>
          </Box>
        </Tappable>
        {failure && retry && <TextLink label="Retry" color={tones.blue.text} onPress={retry} />}
        {!readOnly && (
          <IconButton label={`Discard ${name}`} icon="close" color={colors.muted} onPress={discard} />
        )}
      </Row>
      {(failure || percent !== undefined) && (
        <Box style={styles.foot}>
          {failure ? (
            <Words role="alert" size="small" color={color}>
              {failure}
            </Words>
          ) : (
            <ProgressMeter label={`Uploading ${name}`} percent={percent} />
          )}
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  upload: { paddingLeft: 12, borderRadius: corners.control },
  file: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 8,
  },
  foot: { paddingRight: 12, paddingBottom: 10 },
});
