import { useState } from "react";
import { countOf } from "../../../../rules/text";
import Notice from "../../components/common/Notice";
import Page from "../../components/common/Page";
import RowPanel from "../../components/common/RowPanel";
import Section from "../../components/common/Section";
import TextLink from "../../components/common/TextLink";
import TopBar from "../../components/common/TopBar";
import ParkedEdit from "../../components/sync/ParkedEdit";
import SyncSummary from "../../components/sync/SyncSummary";
import WaitingEdit from "../../components/sync/WaitingEdit";
import { tones } from "../../constants/theme";
import { useWorkspace } from "../../hooks/useSession";
import { useEntries, useSynced } from "../../hooks/useSynced";

const ROWS_AT_A_TIME = 20;

export default function UnsentChangesScreen() {
  const { outbox, sendNow, readOnly } = useWorkspace();
  const entries = useEntries();
  const damaged = useSynced(() => outbox.unreadable().length);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const siblingsOf = ({ kind, recordId }) => outbox.entriesFor(kind, recordId);
  const parked = entries.filter(({ refusal }) => refusal);
  const waiting = entries.filter((entry) => !siblingsOf(entry)[0].refusal);

  return (
    <Page narrow bar={<TopBar title="Unsent changes" exit="back" showsSync={false} />}>
      <SyncSummary hasUnsent={entries.length > 0} />
      {parked.length + damaged > 0 && (
        <Section title="Needs your decision">
          {damaged > 0 && (
            <Notice
              tone="red"
              title={`${countOf(damaged, "change")} could not be read`}
              text="This device's storage was damaged. Check your latest edits, and enter any that is missing again."
            >
              <TextLink
                label="I have checked"
                color={tones.red.text}
                onPress={outbox.dropUnreadable}
                style={{ alignSelf: "flex-start" }}
              />
            </Notice>
          )}
          {parked.map((entry) => (
            <ParkedEdit key={entry.id} entries={siblingsOf(entry)} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title="Waiting to send" action={!readOnly && { label: "Try now", onPress: sendNow }}>
          <RowPanel>
            {waiting.slice(0, shown).map((entry) => (
              <WaitingEdit key={entry.id} entry={entry} />
            ))}
            {waiting.length > shown && (
              <TextLink
                label={`Show more of the ${countOf(waiting.length, "change")}`}
                onPress={() => setShown(shown * 2)}
              />
            )}
          </RowPanel>
        </Section>
      )}
    </Page>
  );
}
