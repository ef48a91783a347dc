import { memo } from "react";
import { StyleSheet } from "react-native";
import { placeOf } from "../../../../rules/calendar/agenda";
import { eventLooks, toneOfEvent } from "../../constants/eventLooks";
import { colors } from "../../constants/theme";
import { useDebtorName } from "../../hooks/useEvents";
import { useNow } from "../../hooks/useNow";
import { useOpenCase } from "../../hooks/useOpenCase";
import { leadingToEvent } from "../../navigation/eventMoves";
import { eventLine } from "../../utils/eventWords";
import { dotted } from "../../utils/when";
import IconTile from "../common/IconTile";
import Pill from "../common/Pill";
import { Box } from "../common/primitives";
import Tappable from "../common/Tappable";
import Words from "../common/Words";
import WaitingPill, { waitingPill } from "../sync/WaitingPill";
import DateTile from "./DateTile";

/**
 * An event beside its date or, `underItsDay`, beside its type's icon. One that `explains` shows how it was counted.
 * One with no id is not on the calendar yet.
 */
export default memo(function EventRow({ event, underItsDay = false, explains = false }) {
  const now = useNow();
  const openCaseId = useOpenCase()?.id;
  const debtorName = useDebtorName(event);
  const tone = toneOfEvent(event, now);
  const Frame = event.id ? Tappable : Box;
  return (
    <Frame {...(event.id && leadingToEvent(event.id, openCaseId))} style={styles.row}>
      {underItsDay ? (
        <IconTile icon={eventLooks[event.type].icon} tone={tone} />
      ) : (
        <DateTile date={placeOf(event).firstDay} tone={tone} />
      )}
      <Box style={styles.words}>
        <Words weight="semibold" lines={2} color={tone === "grey" ? colors.muted : colors.ink}>
          {event.title}
        </Words>
        <Words size="small" color={colors.muted} lines={2}>
          {dotted(eventLine(event, now, { namesDay: !underItsDay }), !openCaseId && debtorName)}
        </Words>
        {explains && event.rule && (
          <Words size="tiny" color={colors.muted} style={styles.extra}>
            {event.fromNotice ? `Set from the court's notice. ${event.basis}` : event.basis}
          </Words>
        )}
        {event.needsReview && (
          <Box style={[styles.extra, styles.mark]}>
            <Pill label="Needs review" icon="warning-outline" tone="amber" />
          </Box>
        )}
      </Box>
      {event.id ? <WaitingPill kind="event" id={event.id} /> : waitingPill}
    </Frame>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  words: { flex: 1 },
  extra: { marginTop: 4 },
  mark: { alignSelf: "flex-start" },
});
