import { StyleSheet, View } from "react-native";
import { formatCount } from "../../../../rules/text";
import { corners, tones } from "../../constants/theme";
import { layout } from "../common/layout";
import Row from "../common/Row";
import Words from "../common/Words";

export default function ImportTally({ created, skipped, problems }) {
  const figures = [
    ["New", created, "green"],
    ["Already here", skipped, "blue"],
    ["Left out", problems.length, "red"],
  ];
  return (
    <Row gap={8} aria-live="polite" style={styles.figures}>
      {figures.map(([label, count, tone]) => {
        const { text, ground } = tones[count ? tone : "grey"];
        return (
          <View key={label} accessible style={[styles.figure, { backgroundColor: ground }]}>
            <Words size="title" weight="bold" color={text}>
              {formatCount(count)}
            </Words>
            <Words size="small" color={text} style={layout.centredText}>
              {label}
            </Words>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "stretch" },
  figure: {
    flex: 1,
    alignItems: "center",
    paddingVertical: 10,
    paddingHorizontal: 4,
    borderRadius: corners.control,
  },
});
