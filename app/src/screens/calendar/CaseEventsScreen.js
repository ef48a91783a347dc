import { isAhead } from "../../../../rules/calendar/agenda";
import { countOf } from "../../../../rules/text";
import CasePage from "../../components/cases/CasePage";
import Columns from "../../components/common/Columns";
import FloatingButton from "../../components/common/FloatingButton";
import Notice from "../../components/common/Notice";
import Section from "../../components/common/Section";
import EventRows from "../../components/events/EventRows";
import NoEventsAhead from "../../components/events/NoEventsAhead";
import UnsentDeadlines from "../../components/events/UnsentDeadlines";
import { useEvents } from "../../hooks/useEvents";
import { useNow } from "../../hooks/useNow";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { useWaiting } from "../../hooks/useWaiting";
import { leadingToNewEvent } from "../../navigation/eventMoves";

export default function CaseEventsScreen() {
  const { id: caseId } = useOpenCase();
  const { readOnly } = useWorkspace();
  const now = useNow();
  const events = useEvents(caseId);
  const datesWait = [
    useWaiting("case", caseId, ["petitionDate"]),
    useWaiting("case", caseId, ["first341Date"]),
  ];
  const ahead = events.filter((event) => isAhead(event, now));
  const behind = events.filter((event) => !isAhead(event, now)).reverse();
  const toReview = events.filter(({ needsReview }) => needsReview).length;

  const upcoming = ahead.length ? (
    <Section title="Upcoming">
      <EventRows events={ahead} first={20} explains />
    </Section>
  ) : (
    <NoEventsAhead />
  );
  const past = (
    <Section title="Past or settled">
      <EventRows events={behind} explains />
    </Section>
  );

  return (
    <CasePage floating={!readOnly && <FloatingButton label="New event" {...leadingToNewEvent({ caseId })} />}>
      {datesWait.includes(true) && <UnsentDeadlines events={events} />}
      {toReview > 0 && (
        <Notice
          tone="amber"
          title={`${countOf(toReview, "deadline")} to review`}
          text="The case changed chapter, so nothing was counted again. Check each against the court's new notice."
        />
      )}
      {behind.length ? <Columns first={upcoming} second={past} /> : upcoming}
    </CasePage>
  );
}
