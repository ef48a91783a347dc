import { parseTypedDate } from "../../../../rules/dates";
import EventForm from "../../components/events/EventForm";

export default function NewEventScreen({ route }) {
  return <EventForm title="New event" date={parseTypedDate(String(route.params?.date)) ?? undefined} />;
}
