import { eventKind } from "../../../../rules/calendar/eventKind";
import EventForm from "../../components/events/EventForm";
import RecordGate from "../../components/sync/RecordGate";
import { useRead } from "../../hooks/useRead";
import { eventRead } from "../../sync/reads/eventReads";

const TITLE = "Edit event";

export default function EditEventScreen({ route }) {
  const { recordId } = route.params;
  return (
    <RecordGate kind={eventKind} id={recordId} title={TITLE} state={useRead(eventRead(recordId))}>
      {(event) => <EventForm event={event} title={TITLE} />}
    </RecordGate>
  );
}
