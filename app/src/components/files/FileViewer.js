import { StyleSheet, View } from "react-native";
import { colors, sizes, tones } from "../../constants/theme";
import { useLasting } from "../../hooks/useLasting";
import { layout } from "../common/layout";
import ProgressMeter from "../common/ProgressMeter";
import Words from "../common/Words";
import NotLoaded from "../sync/NotLoaded";
import FilePages from "./FilePages";

function Opening({ progress }) {
  return (
    useLasting(true) && (
      <View style={styles.opening}>
        <ProgressMeter label="Opening" percent={Math.round(100 * progress)} />
        <Words size="small" color={colors.muted} style={layout.centredText}>
          Opening…
        </Words>
      </View>
    )
  );
}

/** Fills its parent with a PDF or picture. `opened` comes from useOpenedFile. */
export default function FileViewer({ opened }) {
  const { file, error, progress } = opened;
  return (
    <View style={styles.desk}>
      {file && <FilePages file={file} />}
      {error && <NotLoaded state={opened} what="this file" />}
      {!file && !error && <Opening progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: tones.grey.ground },
  opening: { flex: 1, width: 200, alignSelf: "center", justifyContent: "center", gap: sizes.gap },
});
