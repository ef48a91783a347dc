import { colors } from "../../constants/theme";
import { navigationRef } from "../../navigation/stack";
import Panel from "../common/Panel";
import { Box } from "../common/primitives";
import Section from "../common/Section";
import Words from "../common/Words";
import EventRows from "../events/EventRows";
import NoEventsAhead from "../events/NoEventsAhead";
import NotLoaded from "../sync/NotLoaded";

const showAll = () => navigationRef.navigate("Main", { screen: "Calendar", params: { view: "upcoming" } });

/** `agenda` comes from useHomeAgenda. */
export default function UpcomingEvents({ agenda: { next, later, state } }) {
  const nothing = state.summary ? (
    <Panel>{next ? <Words color={colors.muted}>Nothing else is scheduled.</Words> : <NoEventsAhead />}</Panel>
  ) : (
    <NotLoaded state={state} what="your events" cards={1} />
  );
  return (
    <Box role="region" aria-label="Upcoming events">
      <Section title="Upcoming events" action={next && { label: "See all", onPress: showAll }}>
        {later.length ? <EventRows events={later} /> : nothing}
      </Section>
    </Box>
  );
}
