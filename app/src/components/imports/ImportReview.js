import { caseTitle } from "../../../../rules/cases/caseTitle";
import { caseDefaultFields } from "../../../../rules/imports/caseDefaults";
import { countOf, listInWords } from "../../../../rules/text";
import { caseReference } from "../../utils/caseWords";
import StatusPill from "../cases/StatusPill";
import ActionButton from "../common/ActionButton";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import Panel from "../common/Panel";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import Skeleton from "../common/Skeleton";
import SelectField from "../forms/SelectField";
import ColumnMatches from "./ColumnMatches";
import ImportTally from "./ImportTally";
import ProblemRows from "./ProblemRows";

const defaultsFor = { chapter: "defaultChapter", district: "defaultDistrict" };

/** What importing a file would do, and the choices that change it. It takes what useCaseImport gives. */
export default function ImportReview({ choices, preview, error, isChecking, choose }) {
  const rowCount = preview && countOf(preview.created + preview.skipped + preview.problems.length, "row");
  const lacked = Object.entries(defaultsFor).filter(([what]) => preview?.lacking[what]);
  const unanswered = lacked.filter(([, name]) => !preview.choices[name]).map(([what]) => what);
  // Until then every row would be listed as a problem.
  const awaitsDefaults = unanswered.length > 0 && preview.created + preview.skipped === 0;
  const isJudged = preview && !awaitsDefaults;
  const isRefused = error?.status < 500;
  return (
    <>
      <Panel style={{ paddingTop: 6, gap: 6 }}>
        <ListRow
          icon="grid-outline"
          tone="green"
          title={choices.file.name}
          subtitle={isChecking ? "Checking…" : rowCount}
        />
        {error ? <Notice tone="red" text={error.message} /> : isJudged && <ImportTally {...preview} />}
        {awaitsDefaults && <Notice text={`Choose a ${listInWords(unanswered)} below to see the cases.`} />}
        {error && !isRefused && <ActionButton label="Try again" variant="secondary" onPress={choose} />}
      </Panel>
      {!preview && isChecking && <Skeleton cards={2} />}
      {lacked.length > 0 && (
        <Section title="Missing from the file">
          <Panel>
            {lacked.map(([what, name]) => (
              <SelectField
                key={name}
                label={caseDefaultFields[name].label}
                options={caseDefaultFields[name].options}
                hint={`For the ${countOf(preview.lacking[what], "row")} with no ${what}.`}
                value={choices[name]}
                onChange={(value) => choose({ [name]: value })}
              />
            ))}
          </Panel>
        </Section>
      )}
      {preview?.created > 0 && (
        <Section title={preview.created > preview.preview.length ? "The first new cases" : "New cases"}>
          <RowPanel>
            {preview.preview.map((record) => (
              <ListRow
                key={record.row}
                title={caseTitle(record)}
                subtitle={caseReference(record)}
                trailing={<StatusPill status={record.status} />}
              />
            ))}
          </RowPanel>
        </Section>
      )}
      {isJudged && <ProblemRows problems={preview.problems} />}
      {preview && (
        <ColumnMatches
          columns={preview.columns}
          mapping={choices.mapping ?? preview.mapping}
          onChange={(mapping) => choose({ mapping })}
        />
      )}
    </>
  );
}
