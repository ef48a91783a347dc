import { shareAsync } from "expo-sharing";
import { passingFile } from "./fileContent";

async function share({ name, mediaType, content }) {
  // The other app sees the file's own name, and a stored file's is an id.
  const named = passingFile(name);
  await content.copy(named);
  await shareAsync(named.uri, { mimeType: mediaType, dialogTitle: name });
}

/** The ways in which this device can hand a file on: `{ label, icon, handOn(file) }`. */
export const waysToShare = [{ label: "Share", icon: "share-outline", handOn: share }];
