import { startActivityAsync } from "expo-intent-launcher";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import { nameToSaveAs, PDF } from "../../../../rules/files/fileTypes";
import { colors } from "../../constants/theme";
import { passingFile } from "../../services/files/fileContent";
import { showFailure } from "../../services/questions";
import EmptyState from "../common/EmptyState";

const GRANT_READ_PERMISSION = 1;

const openInReader = ({ contentUri }) =>
  startActivityAsync("android.intent.action.VIEW", {
    data: contentUri,
    type: PDF,
    flags: GRANT_READ_PERMISSION,
  }).catch(() =>
    showFailure(new Error("Install a PDF reader on this device, then try again."), "No PDF reader"),
  );

/** A copy with the ending that the system's viewer goes by, alone in the one folder that the viewer may read. */
function useViewerCopy({ content, mediaType }) {
  const [copy, setCopy] = useState();
  useEffect(() => {
    const made = passingFile(nameToSaveAs("Document", mediaType));
    const copying = content.copy(made).then(() => setCopy(made), showFailure);
    return () => void copying.then(() => made.exists && made.delete());
  }, [content, mediaType]);
  return copy;
}

/** The system draws the file, with its own zoom. Android has no PDF view to embed, so its reader opens one. */
export default function FilePages({ file }) {
  const copy = useViewerCopy(file);
  if (!copy) return null;
  if (Platform.OS === "android" && file.mediaType === PDF) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={file.name}
        hint="It opens in this device's PDF reader, with or without a connection."
        action={{ label: "Open PDF", icon: "open-outline", onPress: () => openInReader(copy) }}
      />
    );
  }
  return (
    <WebView
      aria-label={file.name}
      source={{ uri: copy.uri }}
      originWhitelist={["file://*"]}
      allowFileAccess
      allowingReadAccessToURL={copy.parentDirectory.uri}
      javaScriptEnabled={false}
      style={{ backgroundColor: colors.clear }}
    />
  );
}
