import { useEffect } from "react";
import { placeOf } from "../../../../rules/calendar/agenda";
import { colors } from "../../constants/theme";
import { useEventsAhead } from "../../hooks/useEvents";
import { useWorkspace } from "../../hooks/useSession";
import { useIsOnline, useSynced } from "../../hooks/useSynced";
import { dashboardRead } from "../../sync/reads/caseReads";
import { agendaSpan, caseAgendaSpan, reachOf, refreshSpan } from "../../sync/reads/eventReads";
import { clockTime, dayInWords, dotted, shortWhen } from "../../utils/when";
import Icon from "../common/Icon";
import IconLine from "../common/IconLine";
import { layout } from "../common/layout";
import Row from "../common/Row";
import Words from "../common/Words";

// A card that only scrolls past asks for nothing.
const SETTLING_TIME = 500;

/** Whether the device can tell what a case's next event is. Where the agenda stops short of it, this asks. */
function useKnowsNextEvent(caseId, next) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const agenda = useSynced(() => reachOf(workspace, agendaSpan()));
  const hasItsOwn = useSynced(
    () =>
      !workspace.isOnServer(caseId) ||
      Boolean(workspace.summaryOf(dashboardRead(caseId)) ?? reachOf(workspace, caseAgendaSpan(caseId))),
  );
  const isBeyond = Boolean(agenda?.next) && !(next?.startAt < agenda.last.startAt);
  const asks = isBeyond && !hasItsOwn && isOnline;
  useEffect(() => {
    if (!asks) return undefined;
    const timer = setTimeout(() => refreshSpan(workspace, caseAgendaSpan(caseId)), SETTLING_TIME);
    return () => clearTimeout(timer);
  }, [asks, workspace, caseId]);
  return hasItsOwn || (Boolean(agenda) && !isBeyond);
}

/** A case's next event: "Signing meeting · Jan 8". A long title gives way to the date. */
export default function CaseDateLine({ record }) {
  const [next] = useEventsAhead(record.id);
  const isKnown = useKnowsNextEvent(record.id, next);
  if (!next && isKnown) return <IconLine icon="calendar-outline" text="No events scheduled" />;
  if (!next) return <IconLine icon="time-outline" text={dotted("Updated", shortWhen(record.updatedAt))} />;

  const day = dayInWords(placeOf(next).firstDay);
  return (
    <Row gap={8}>
      <Icon name="calendar-outline" size={16} />
      <Row gap={0} style={layout.shrink}>
        <Words size="small" color={colors.muted} lines={1} style={layout.shrink}>
          {next.title}
        </Words>
        <Words size="small" color={colors.muted} style={{ flexShrink: 0 }}>
          {day === "Today" && !next.allDay ? ` · Today ${clockTime(next.startAt)}` : ` · ${day}`}
        </Words>
      </Row>
    </Row>
  );
}
