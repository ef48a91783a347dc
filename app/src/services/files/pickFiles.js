import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";
import moment from "moment";
import { confirmAction } from "../questions";
import { contentOfAsset } from "./fileContent";

// Each picker resolves with files (see fileContent.js): none when it is cancelled or access is denied.

const PICTURES = { mediaTypes: ["images"], quality: 0.9 };

async function explainDenial(what, why) {
  const wantsSettings = await confirmAction({
    title: `Allow access to ${what}`,
    message: `Quittance needs ${what} ${why}. You can allow it in Settings.`,
    icon: "lock-closed-outline",
    action: "Open settings",
    cancel: "Not now",
  });
  if (wantsSettings) await openSettings();
  return [];
}

const fileOf = async (asset) => ({
  name: asset.name ?? asset.fileName ?? photoName(),
  mediaType: asset.mimeType || "application/octet-stream",
  content: await contentOfAsset(asset),
});

const photoName = () => `Photo ${moment().format("MMM D, h.mm.ss A")}.jpg`;

async function filesFrom(picking, whenDenied) {
  try {
    return await Promise.all(((await picking).assets ?? []).map(fileOf));
  } catch (error) {
    if (!/permission/i.test(`${error.code} ${error.message}`)) throw error;
    return whenDenied();
  }
}

export async function takePhoto() {
  const whenDenied = () => explainDenial("the camera", "to photograph a client's papers");
  if (!(await requestCameraPermissionsAsync()).granted) return whenDenied();
  const photos = await filesFrom(launchCameraAsync(PICTURES), whenDenied);
  // A camera names its pictures at random.
  return photos.map((photo) => ({ ...photo, name: photoName() }));
}

export const choosePhotos = () =>
  filesFrom(
    launchImageLibraryAsync({ ...PICTURES, allowsMultipleSelection: true, orderedSelection: true }),
    () => explainDenial("your photos", "to add the ones that you choose to a case"),
  );

/** `type` narrows what is offered. By default nothing is hidden, since a good file may have a wrong label. */
export const chooseFiles = ({ type = "*/*", multiple = true } = {}) =>
  filesFrom(getDocumentAsync({ type, multiple }), () =>
    explainDenial("your files", "to upload the ones that you choose"),
  );
