import { joinTypingRuns } from "../../../../rules/history/historyEntries";
import { saveSentences } from "../../../../rules/records/changeWords";
import { recordKinds } from "../../../../rules/records/recordKinds";
import { recordLooks } from "../../constants/recordLooks";
import { useCaseDashboard, useOpenCase } from "../../hooks/useOpenCase";
import { leadingTo } from "../../navigation/moves";
import { dotted, shortWhen } from "../../utils/when";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";

const SHOWN = 3;

function headline(entry) {
  const [first, ...others] = saveSentences(recordKinds[entry.kind], {
    ...entry,
    record: { id: entry.recordId },
  });
  return others.length ? `${first}, and ${others.length} more` : first;
}

export default function LatestChanges() {
  const { id: caseId } = useOpenCase();
  const saves = joinTypingRuns(useCaseDashboard().summary?.history ?? []);
  if (!saves.length) return null;
  return (
    <Section title="Latest changes" action={{ label: "See history", ...leadingTo("History", { caseId }) }}>
      <RowPanel>
        {saves.slice(0, SHOWN).map((entry) => (
          <ListRow
            key={entry.id}
            icon={recordLooks[entry.kind].icon}
            tone="grey"
            title={headline(entry)}
            subtitle={dotted(entry.authorName, shortWhen(entry.createdAt))}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
