import { useNavigation } from "@react-navigation/native";
import { useEventsAhead } from "../../hooks/useEvents";
import { useOpenCase } from "../../hooks/useOpenCase";
import Section from "../common/Section";
import EventRows from "./EventRows";

const SHOWN = 3;

/** The open case's next events, on Overview. */
export default function ComingUp() {
  const navigation = useNavigation();
  const events = useEventsAhead(useOpenCase().id);
  if (!events.length) return null;
  return (
    <Section title="Coming up" action={{ label: "See all", onPress: () => navigation.navigate("Events") }}>
      <EventRows events={events.slice(0, SHOWN)} />
    </Section>
  );
}
