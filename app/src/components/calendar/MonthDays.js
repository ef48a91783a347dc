import moment from "moment";
import { memo, useCallback } from "react";
import { StyleSheet } from "react-native";
import { Calendar } from "react-native-calendars";
import { addDays } from "../../../../rules/dates";
import { toneOfEvent } from "../../constants/eventLooks";
import { colors } from "../../constants/theme";
import { useEventsByDay } from "../../hooks/useEvents";
import { useHasTwoColumns } from "../../hooks/useLayout";
import { useNow } from "../../hooks/useNow";
import { layout } from "../common/layout";
import Row from "../common/Row";
import Words from "../common/Words";
import DayCell from "./DayCell";

const LINES_IN_CELL = 3;
const calendarTheme = { calendarBackground: colors.surface, weekVerticalMargin: 0 };
const ruledTheme = {
  ...calendarTheme,
  "stylesheet.calendar.main": { week: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.line } },
};

function WeekdayNames() {
  const letters = useHasTwoColumns() ? 3 : 1;
  return (
    <Row aria-hidden gap={0} style={styles.weekdays}>
      {moment.weekdays().map((name) => (
        <Words key={name} size="tiny" color={colors.muted} style={[layout.fill, layout.centredText]}>
          {name.slice(0, letters)}
        </Words>
      ))}
    </Row>
  );
}

const dotsFor = (events, now) => ({ dots: [...new Set(events.map((event) => toneOfEvent(event, now)))] });

function titlesFor(events, now) {
  const openFirst = [true, false].flatMap((isOpen) =>
    events.filter(({ outcome }) => (outcome === "open") === isOpen),
  );
  const shown = events.length > LINES_IN_CELL ? openFirst.slice(0, LINES_IN_CELL - 1) : openFirst;
  return {
    titles: shown.map((event) => ({ id: event.id, title: event.title, tone: toneOfEvent(event, now) })),
  };
}

/** The grid of the chosen `day`'s month. */
export default memo(function MonthDays({ day, onChoose }) {
  const now = useNow();
  const isRoomy = useHasTwoColumns();
  const marksFor = isRoomy ? titlesFor : dotsFor;
  const month = day.slice(0, 7);
  const days = useEventsByDay(month);
  const onDayPress = useCallback(({ dateString }) => onChoose(dateString), [onChoose]);

  const markings = {};
  for (let date = `${month}-01`; date.startsWith(month); date = addDays(date, 1)) {
    const events = days.get(date) ?? [];
    markings[date] = {
      ...marksFor(events, now),
      count: events.length,
      isChosen: date === day,
      isToday: date === now.today,
    };
  }

  return (
    <Calendar
      key={isRoomy}
      current={day}
      hideExtraDays
      theme={isRoomy ? ruledTheme : calendarTheme}
      customHeader={WeekdayNames}
      dayComponent={DayCell}
      markedDates={markings}
      onDayPress={onDayPress}
    />
  );
});

const styles = StyleSheet.create({
  weekdays: { paddingBottom: 6 },
});
