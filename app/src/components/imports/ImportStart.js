import { limits } from "../../../../rules/limits";
import { formatCount } from "../../../../rules/text";
import { useIsOnline } from "../../hooks/useSynced";
import { chooseCsv } from "../../services/files/csvFiles";
import { showFailure } from "../../services/questions";
import Divider from "../common/Divider";
import EmptyState from "../common/EmptyState";
import IconLine from "../common/IconLine";
import Panel from "../common/Panel";
import Section from "../common/Section";
import DropZone from "../files/DropZone";

const assurances = {
  "eye-outline": "You see a preview before anything is added.",
  "copy-outline": "Cases that are already here are skipped.",
  "layers-outline": `One case a row, up to ${formatCount(limits.csv.rows)} rows.`,
};

export default function ImportStart({ onFile }) {
  const disabled = !useIsOnline();
  return (
    <Section title="Import">
      <DropZone label="Preview this file" disabled={disabled} onFiles={([file]) => onFile(file)}>
        <Panel style={{ paddingTop: 0 }}>
          <EmptyState
            icon="cloud-upload-outline"
            title="Bring your cases in"
            hint="Choose a CSV file from a spreadsheet, or from the tool that you used before."
            action={{
              label: "Choose CSV file",
              disabled,
              onPress: () => chooseCsv().then(onFile, showFailure),
            }}
          />
          <Divider />
          {Object.entries(assurances).map(([icon, text]) => (
            <IconLine key={icon} icon={icon} text={text} lines={0} />
          ))}
        </Panel>
      </DropZone>
    </Section>
  );
}
