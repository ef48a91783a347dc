import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PDF } from "../../../../rules/files/fileTypes";
import { colors, shadows, sizes } from "../../constants/theme";
import EmptyState from "../common/EmptyState";
import IconButton from "../common/IconButton";
import { layout } from "../common/layout";
import Row from "../common/Row";
import PdfPages from "./PdfPages.web";

const ZOOMS = [1, 1.5, 2, 3];
const WIDEST_FIT = 880;
const SCROLL_BAR = 16;

const scroller = { position: "absolute", inset: 0, overflow: "auto" };
const sheet = { display: "block", width: "100%", background: colors.surface, boxShadow: shadows.card };
const stack = { display: "grid", gap: sizes.gap, margin: "0 auto", padding: `${sizes.page}px 8px 76px` };

function Picture({ file: { name, content }, sheetStyle, onFailure }) {
  const [address, setAddress] = useState();
  useEffect(() => {
    const made = URL.createObjectURL(content);
    setAddress(made);
    return () => URL.revokeObjectURL(made);
  }, [content]);
  return address && <img src={address} alt={name} style={sheetStyle} onError={onFailure} draggable={false} />;
}

export default function FilePages({ file }) {
  const [room, setRoom] = useState(0);
  const [step, setStep] = useState(0);
  const [hasFailed, setFailed] = useState(false);
  const width = Math.min(room - 16 - SCROLL_BAR, WIDEST_FIT) * ZOOMS[step];
  const Sheets = file.mediaType === PDF ? PdfPages : Picture;

  if (hasFailed) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="This browser cannot show the file"
        hint="Download it to open it elsewhere. A HEIC photo shows here once it has been uploaded."
      />
    );
  }
  return (
    // A screen that is covered by another has no width.
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => setRoom((last) => nativeEvent.layout.width || last)}
    >
      <div role="region" aria-label={file.name} tabIndex={0} style={scroller}>
        {width > 0 && (
          <div style={{ ...stack, width }}>
            <Sheets file={file} width={width} sheetStyle={sheet} onFailure={() => setFailed(true)} />
          </div>
        )}
      </div>
      <Row gap={0} style={styles.zoom}>
        <IconButton
          label="Zoom out"
          icon="remove"
          color={colors.ink}
          disabled={step === 0}
          onPress={() => setStep(step - 1)}
        />
        <IconButton
          label="Zoom in"
          icon="add"
          color={colors.ink}
          disabled={step === ZOOMS.length - 1}
          onPress={() => setStep(step + 1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: {
    position: "absolute",
    alignSelf: "center",
    bottom: sizes.page,
    paddingHorizontal: 4,
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
