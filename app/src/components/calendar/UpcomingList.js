import { memo, useMemo, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import { placeOf } from "../../../../rules/calendar/agenda";
import { colors, corners, sizes } from "../../constants/theme";
import { useAgendaSpan, useEventsAhead } from "../../hooks/useEvents";
import { useNow } from "../../hooks/useNow";
import { nearDay } from "../../utils/eventWords";
import { dotted, longDay } from "../../utils/when";
import Divider from "../common/Divider";
import { FLOATING_CLEARANCE } from "../common/FloatingButton";
import { Box } from "../common/primitives";
import Words from "../common/Words";
import EventRow from "../events/EventRow";
import NoEventsAhead from "../events/NoEventsAhead";
import NotLoaded from "../sync/NotLoaded";

const ROWS_AHEAD = 40;

/** Everything ahead, under the heading of each day. Further pages arrive just ahead of the scrolling. */
export default memo(function UpcomingList() {
  const { today } = useNow();
  const events = useEventsAhead();
  const days = useMemo(
    () => events.map((event) => [today, placeOf(event).firstDay].sort()[1]),
    [events, today],
  );

  const lastRowSeen = useRef(0);
  const state = useAgendaSpan(() => lastRowSeen.current + ROWS_AHEAD);
  const onRowsInView = useLatestCallback(({ viewableItems }) => {
    lastRowSeen.current = viewableItems.at(-1)?.index ?? 0;
    state.fetchMore();
  });

  function renderEvent({ item, index }) {
    const day = days[index];
    const [isFirst, isLast] = [day !== days[index - 1], day !== days[index + 1]];
    return (
      <>
        {isFirst && (
          <Words role="heading" aria-level={2} weight="bold" style={styles.day}>
            {dotted(nearDay(day, today), longDay(day))}
          </Words>
        )}
        <Box style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
          {!isFirst && <Divider />}
          <EventRow event={item} underItsDay />
        </Box>
      </>
    );
  }

  return (
    <FlatList
      data={events}
      renderItem={renderEvent}
      onViewableItemsChanged={onRowsInView}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListEmptyComponent={state.isWhole ? <NoEventsAhead /> : null}
      ListFooterComponent={state.isWhole ? null : <NotLoaded state={state} what="further events" cards={1} />}
    />
  );
});

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 760,
    alignSelf: "center",
    paddingHorizontal: sizes.page,
    paddingBottom: FLOATING_CLEARANCE,
  },
  day: { marginTop: sizes.page, marginBottom: 8 },
  row: { paddingHorizontal: sizes.page, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  last: {
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
});
