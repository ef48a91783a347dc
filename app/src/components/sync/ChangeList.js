import { StyleSheet, View } from "react-native";
import { colors, corners } from "../../constants/theme";
import Words from "../common/Words";

/** Described changes under a caption: "Chapter: Chapter 7 to Chapter 13". */
export default function ChangeList({ caption, changes }) {
  if (!changes.length) return null;
  return (
    <View style={styles.list}>
      <Words size="tiny" color={colors.muted}>
        {caption}
      </Words>
      {changes.map(({ path, label, from, to, long }) => (
        <Words key={path.join(".")} size="small" lines={4}>
          {label}: {from !== null && !long && `${from} to `}
          <Words size="small" weight="bold">
            {to ?? "empty"}
          </Words>
        </Words>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: corners.control,
    backgroundColor: colors.canvas,
  },
});
