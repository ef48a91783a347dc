import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, tones } from "../../constants/theme";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import Row from "../common/Row";
import Words from "../common/Words";

export default function DropZone({ label, onFiles, disabled, style, children }) {
  const zone = useRef();
  const [isUnderFiles, setUnderFiles] = useState(false);

  const hear = useEffectEvent((event) => {
    if (!event.dataTransfer.types.includes("Files")) return;
    if (event.type === "dragleave") return zone.current.contains(event.relatedTarget) || setUnderFiles(false);
    // A zone inside this one hears first, and has then taken the event.
    const isMine = !event.defaultPrevented && !disabled;
    event.preventDefault();
    setUnderFiles(isMine && event.type === "dragover");
    if (isMine && event.type === "drop") {
      const dropped = [...event.dataTransfer.files];
      onFiles(dropped.map((content) => ({ name: content.name, mediaType: content.type, content })));
    }
  });

  useEffect(() => {
    const stopper = new AbortController();
    for (const type of ["dragover", "dragleave", "drop"])
      zone.current.addEventListener(type, (event) => hear(event), { signal: stopper.signal });
    return () => stopper.abort();
  }, []);

  return (
    <View ref={zone} style={style}>
      {children}
      {isUnderFiles && (
        <View style={[StyleSheet.absoluteFill, styles.outline]}>
          <View style={[StyleSheet.absoluteFill, styles.veil]} />
          <Row gap={8} style={styles.label}>
            <Icon name="cloud-upload-outline" color={colors.surface} />
            <Words weight="semibold" color={colors.surface} lines={1} style={layout.shrink}>
              {label}
            </Words>
          </Row>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    pointerEvents: "none",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.brand,
    borderRadius: corners.card,
  },
  // Rows must show through the whole page's zone, to be aimed at.
  veil: { borderRadius: corners.card, backgroundColor: colors.tint, opacity: 0.6 },
  label: {
    maxWidth: "90%",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 20,
    backgroundColor: tones.blue.text,
  },
});
