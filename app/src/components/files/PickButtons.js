import { useState } from "react";
import { Platform } from "react-native";
import { chooseFiles, choosePhotos, takePhoto } from "../../services/files/pickFiles";
import { showFailure } from "../../services/questions";
import ActionButton from "../common/ActionButton";
import Row from "../common/Row";

const pickers = [
  { label: "Choose file", icon: "folder-open-outline", pick: chooseFiles, variant: "secondary" },
  // A browser's file chooser offers the photo library itself.
  Platform.OS !== "web" && {
    label: "Photos",
    icon: "images-outline",
    pick: choosePhotos,
    variant: "secondary",
  },
  { label: "Take photo", icon: "camera-outline", pick: takePhoto },
].filter(Boolean);

/** The ways to pick documents on this device. The pressed one is busy until `onFiles(files)` has resolved. */
export default function PickButtons({ onFiles }) {
  const [busyLabel, setBusyLabel] = useState();

  async function pickWith(pick, label) {
    const files = await pick();
    if (!files.length) return;
    setBusyLabel(label);
    await onFiles(files).finally(() => setBusyLabel(undefined));
  }

  return (
    <Row wrap gap={10}>
      {pickers.map(({ pick, ...button }) => (
        <ActionButton
          key={button.label}
          {...button}
          share
          style={{ flexBasis: 135 }}
          busy={busyLabel === button.label}
          onPress={() => pickWith(pick, button.label).catch(showFailure)}
        />
      ))}
    </Row>
  );
}
