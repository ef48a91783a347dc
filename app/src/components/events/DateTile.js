import { StyleSheet } from "react-native";
import { monthOf } from "../../../../rules/dates";
import { tones } from "../../constants/theme";
import { Box } from "../common/primitives";
import Words from "../common/Words";

export default function DateTile({ date, tone }) {
  const { text, ground } = tones[tone];
  return (
    <Box style={[styles.tile, { backgroundColor: ground }]}>
      <Words size="tiny" weight="bold" color={text} style={styles.month}>
        {monthOf(date).slice(0, 3)}
      </Words>
      <Words size="title" weight="bold" color={text} style={styles.day}>
        {Number(date.slice(8))}
      </Words>
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 46, padding: 4, borderRadius: 10, alignItems: "center", alignSelf: "flex-start" },
  month: { textTransform: "uppercase" },
  day: { lineHeight: 24 },
});
