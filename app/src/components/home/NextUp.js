import { StyleSheet } from "react-native";
import { placeOf } from "../../../../rules/calendar/agenda";
import { caseTitle } from "../../../../rules/cases/caseTitle";
import { colors } from "../../constants/theme";
import { useNow } from "../../hooks/useNow";
import { useRecord, useSynced } from "../../hooks/useSynced";
import { leadingToEvent } from "../../navigation/eventMoves";
import { dashboardRead } from "../../sync/reads/caseReads";
import { startTime, timeUntil } from "../../utils/eventWords";
import { dayInWords, dotted } from "../../utils/when";
import Courthouse from "../common/Courthouse";
import IconLine from "../common/IconLine";
import Panel from "../common/Panel";
import Words from "../common/Words";

export default function NextUp({ event }) {
  const now = useNow();
  const record = useRecord("case", event.caseId);
  const isReady = useSynced(
    (workspace) => Boolean(record) && workspace.isStored(dashboardRead(event.caseId)),
  );
  const lines = {
    "person-outline": record
      ? dotted(caseTitle(record), record.caseNumber)
      : event.caseId && event.debtorName,
    "time-outline": [dayInWords(placeOf(event).firstDay), startTime(event)].filter(Boolean).join(", "),
    "location-outline": event.location,
    "cloud-done-outline": isReady && "Case ready offline",
  };
  return (
    <Panel {...leadingToEvent(event.id)} style={styles.card}>
      <Courthouse width={128} />
      <Words size="small" weight="semibold" color={colors.onDeep} style={styles.when}>
        {dotted("Next up", timeUntil(event, now))}
      </Words>
      <Words size="title" weight="bold" color={colors.surface} lines={2}>
        {event.title}
      </Words>
      {Object.entries(lines).map(
        ([icon, text]) =>
          text && <IconLine key={icon} icon={icon} text={text} lines={2} color={colors.onDeep} />,
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 124, gap: 4, overflow: "hidden", backgroundColor: colors.deep },
  when: { textTransform: "uppercase" },
});
