import { saveSentences } from "../../../../rules/records/changeWords";
import { recordKinds } from "../../../../rules/records/recordKinds";
import { recordLooks } from "../../constants/recordLooks";
import { useCaseDashboard } from "../../hooks/useOpenCase";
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
  const history = useCaseDashboard().summary?.history ?? [];
  const rows = history.map((entry) => ({ ...entry, headline: headline(entry) }));
  // A note that saves itself makes a run of like entries.
  const distinct = rows.filter(
    (row, place) =>
      row.headline !== rows[place - 1]?.headline || row.authorName !== rows[place - 1].authorName,
  );
  if (!distinct.length) return null;
  return (
    <Section title="Latest changes">
      <RowPanel>
        {distinct.slice(0, SHOWN).map((row) => (
          <ListRow
            key={row.id}
            icon={recordLooks[row.kind].icon}
            tone="grey"
            title={row.headline}
            subtitle={dotted(row.authorName, shortWhen(row.createdAt))}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
