import { inAgendaOrder } from "../../../../rules/calendar/agenda";
import { reviseCountedEvents } from "../../../../rules/calendar/caseEvents";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useSynced } from "../../hooks/useSynced";
import Notice from "../common/Notice";
import EventRows from "./EventRows";

/** What the server will add to the case's `events`, or move, once the dates that are waiting reach it. */
export default function UnsentDeadlines({ events }) {
  const after = useOpenCase();
  const before = useSynced(({ outbox }) => outbox.entriesFor("case", after.id)[0]?.base) ?? after;
  const counted = events.filter(({ countedDate }) => countedDate);
  const { added, changed } = reviseCountedEvents(counted, before, after);
  const moved = changed.filter(({ id, date }) => counted.find((event) => event.id === id).date !== date);
  const coming = inAgendaOrder([...added, ...moved].map((event) => ({ ...event, id: "" })));

  return (
    <>
      <Notice
        tone="amber"
        title="New dates are not sent yet"
        text="The calendar and its reminders change once they arrive."
      />
      <EventRows events={coming} first={Infinity} explains />
    </>
  );
}
