import { memo } from "react";
import { addDays } from "../../../../rules/dates";
import { colors } from "../../constants/theme";
import { useEventsByDay, useEventSpan } from "../../hooks/useEvents";
import { useSynced } from "../../hooks/useSynced";
import { agendaSpan, monthSpan, reachOf } from "../../sync/reads/eventReads";
import { longDay } from "../../utils/when";
import Panel from "../common/Panel";
import Section from "../common/Section";
import Words from "../common/Words";
import EventRows from "../events/EventRows";
import NotLoaded from "../sync/NotLoaded";

function agendaCovers(workspace, day) {
  const span = agendaSpan();
  const reach = reachOf(workspace, span);
  return Boolean(reach) && day > span.query.from && (!reach.next || addDays(day, 2) < reach.last.startAt);
}

/** A day's events. It keeps the day's month fresh, and calls the day free only when it knows so. */
export default memo(function DayEvents({ day }) {
  const events = useEventsByDay(day.slice(0, 7)).get(day);
  const state = useEventSpan(monthSpan(day.slice(0, 7)));
  const isKnown = useSynced((workspace) => state.isWhole || agendaCovers(workspace, day));
  return (
    <Section title={longDay(day)}>
      {events && <EventRows key={day} events={events} first={8} underItsDay />}
      {!isKnown && <NotLoaded state={state} what="all of this month" cards={1} />}
      {isKnown && !events && (
        <Panel>
          <Words color={colors.muted}>Nothing is scheduled for this day.</Words>
        </Panel>
      )}
    </Section>
  );
});
