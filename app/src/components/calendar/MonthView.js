import { useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { eventsByDay } from "../../../../rules/calendar/agenda";
import { sizes } from "../../constants/theme";
import { useEvents } from "../../hooks/useEvents";
import { usePaneWidth } from "../../hooks/useLayout";
import { FLOATING_CLEARANCE } from "../common/FloatingButton";
import { layout } from "../common/layout";
import DayEvents from "./DayEvents";
import MonthGrid from "./MonthGrid";

const SIDE_BY_SIDE_FROM = 920;

export default function MonthView({ day, onChoose }) {
  const month = day.slice(0, 7);
  const events = useEvents();
  const days = useMemo(() => eventsByDay(events, month), [events, month]);
  const sideBySide = usePaneWidth() >= SIDE_BY_SIDE_FROM;

  return (
    <ScrollView contentContainerStyle={[styles.content, sideBySide && styles.sideBySide]}>
      <View style={sideBySide && layout.fill}>
        <MonthGrid day={day} days={days} onChoose={onChoose} />
      </View>
      <View role="region" aria-label="Events of the day" style={sideBySide && styles.aside}>
        <DayEvents day={day} events={days.get(day)} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: sizes.page, paddingBottom: FLOATING_CLEARANCE, gap: sizes.gap },
  sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: sizes.page },
  aside: { width: "30%", maxWidth: 420 },
});
