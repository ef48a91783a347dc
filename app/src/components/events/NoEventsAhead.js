import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { leadingToNewEvent } from "../../navigation/eventMoves";
import EmptyState from "../common/EmptyState";

export default function NoEventsAhead() {
  const { readOnly } = useWorkspace();
  const openCase = useOpenCase();
  const addEvent = leadingToNewEvent(openCase && { caseId: openCase.id });
  return (
    <EmptyState
      icon="calendar-outline"
      title="No upcoming events"
      hint={
        openCase && !openCase.petitionDate
          ? "Once the case has its petition date and 341 meeting date, its deadlines are counted for you."
          : "Meetings, court dates and deadlines appear here."
      }
      action={!readOnly && { label: "Add an event", variant: "secondary", ...addEvent }}
    />
  );
}
