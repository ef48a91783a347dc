import { useState } from "react";
import { calendarDateOf } from "../../../../rules/dates";
import { compareText, countOf } from "../../../../rules/text";
import { colors } from "../../constants/theme";
import { useCaseDashboard, useOpenCase } from "../../hooks/useOpenCase";
import { useUser, useWorkspace } from "../../hooks/useSession";
import { useRecords, useSynced } from "../../hooks/useSynced";
import Panel from "../common/Panel";
import TextLink from "../common/TextLink";
import TopFirst from "../common/TopFirst";
import Words from "../common/Words";
import ConnectionNote from "../sync/ConnectionNote";
import EarlierNote from "./EarlierNote";
import TodaysNote from "./TodaysNote";

const SHOWN_AT_FIRST = 3;
const MORE_AT_A_TIME = 20;

const newestFirst = (a, b) => compareText(b.date, a.date) || compareText(b.createdAt, a.createdAt);

export default function MeetingNotes() {
  const { id: caseId } = useOpenCase();
  const { isWhole } = useCaseDashboard();
  const { readOnly } = useWorkspace();
  const user = useUser();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  // A case can stay open overnight.
  const today = useSynced(() => calendarDateOf());
  const notes = [...useRecords("note", caseId)].sort(newestFirst);
  const isMine = (note) => !readOnly && note.authorId === user.id;
  const todays = notes.find((note) => isMine(note) && note.date === today);
  const others = notes.filter((note) => note !== todays && note.text.trim());

  return (
    <Panel>
      {readOnly ? (
        <Words weight="bold">Meeting notes</Words>
      ) : (
        <TodaysNote caseId={caseId} date={today} note={todays} />
      )}
      {readOnly && isWhole && !others.length && <Words color={colors.muted}>No notes yet.</Words>}
      <TopFirst first={0}>
        {others.slice(0, shown).map((note) => (
          <EarlierNote key={note.id} note={note} canEdit={isMine(note)} />
        ))}
      </TopFirst>
      {others.length > shown && (
        <TextLink
          label={`${countOf(others.length - shown, "earlier note")}`}
          icon="chevron-down"
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
      {!isWhole && <ConnectionNote what="Loading earlier notes" />}
    </Panel>
  );
}
