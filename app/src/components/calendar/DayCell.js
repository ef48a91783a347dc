import { StyleSheet } from "react-native";
import { monthOf, weekdayOf } from "../../../../rules/dates";
import { countOf } from "../../../../rules/text";
import { colors, tones } from "../../constants/theme";
import { Box } from "../common/primitives";
import Tappable from "../common/Tappable";
import Words from "../common/Words";

const DOT_STEP = 9;

/** One dot, and the others as its shadows. A month's time to open goes by its number of views. */
function dotsIn(toneNames) {
  const [first, ...others] = toneNames.map((tone) => (tone === "grey" ? colors.fieldEdge : tones[tone].text));
  const shadows = others.map((color, place) => `${DOT_STEP * (place + 1)}px 0 0 ${color}`);
  return {
    backgroundColor: first,
    marginRight: DOT_STEP * others.length,
    boxShadow: shadows.join(", ") || undefined,
  };
}

function Titles({ titles, count }) {
  return (
    <>
      {titles.map(({ id, title, tone }) => (
        <Words
          key={id}
          size="tiny"
          weight="semibold"
          lines={1}
          color={tones[tone].text}
          style={[styles.title, { backgroundColor: tones[tone].ground }]}
        >
          {title}
        </Words>
      ))}
      {count > titles.length && (
        <Words size="tiny" color={colors.muted} lines={1} style={styles.title}>
          {`${count - titles.length} more`}
        </Words>
      )}
    </>
  );
}

/** A day of the month grid. Its `marking` (see MonthGrid) has `titles` where there is room, otherwise `dots`. */
export default function DayCell({ date, marking, onPress }) {
  const { count, dots, titles, isChosen, isToday } = marking;
  const name = `${weekdayOf(date.dateString)}, ${monthOf(date.dateString)} ${date.day}`;
  return (
    <Tappable
      aria-label={count ? `${name}, ${countOf(count, "event")}` : name}
      aria-pressed={isChosen}
      aria-current={isToday ? "date" : undefined}
      accessibilityState={{ selected: isChosen }}
      onPress={() => onPress(date)}
      style={[styles.cell, titles && styles.roomy]}
    >
      <Words
        weight={isChosen || isToday ? "bold" : "regular"}
        color={(isChosen && colors.surface) || (isToday ? tones.blue.text : colors.ink)}
        maxFontSizeMultiplier={1.3}
        style={[styles.number, isToday && styles.today, isChosen && styles.chosen]}
      >
        {date.day}
      </Words>
      {titles ? (
        <Titles titles={titles} count={count} />
      ) : (
        count > 0 && <Box style={[styles.dot, dotsIn(dots)]} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: "stretch", minHeight: 44, alignItems: "center", gap: 2, paddingTop: 2 },
  roomy: { flexGrow: 1, minHeight: 88, paddingHorizontal: 2 },
  number: { minWidth: 30, lineHeight: 30, borderRadius: 15, textAlign: "center" },
  today: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.brand },
  dot: { width: 6, height: 6, borderRadius: 3 },
  title: { alignSelf: "stretch", paddingHorizontal: 4, borderRadius: 4 },
});
