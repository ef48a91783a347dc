import moment from "moment";
import { StyleSheet, View } from "react-native";
import { tones } from "../../constants/theme";
import Words from "../common/Words";

export default function DateTile({ date, tone }) {
  const { text, ground } = tones[tone];
  const [, month, day] = date.split("-").map(Number);
  return (
    <View style={[styles.tile, { backgroundColor: ground }]}>
      <Words size="tiny" weight="bold" color={text} style={styles.month}>
        {moment.monthsShort(month - 1)}
      </Words>
      <Words size="title" weight="bold" color={text} style={styles.day}>
        {day}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 46, padding: 4, borderRadius: 10, alignItems: "center", alignSelf: "flex-start" },
  month: { textTransform: "uppercase" },
  day: { lineHeight: 24 },
});
