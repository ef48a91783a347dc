import { StyleSheet } from "react-native";
import { intakeStatusLabels, isHandedIn } from "../../../../rules/intake/intakeRequest";
import { steps } from "../../../../rules/workflow/steps";
import { leadingTo } from "../../navigation/moves";
import { whenInSentence } from "../../utils/when";
import IconLine from "../common/IconLine";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Pill from "../common/Pill";
import ProgressMeter from "../common/ProgressMeter";
import Row from "../common/Row";
import TextLink from "../common/TextLink";
import Words from "../common/Words";

const pills = {
  sent: { tone: "grey", icon: "paper-plane-outline" },
  in_progress: { tone: "blue", icon: "create-outline" },
  submitted: { tone: "teal", icon: "download-outline" },
  imported: { tone: "green", icon: "checkmark-circle-outline" },
};

/** How far the client has come, and what has happened when. */
export default function IntakeStanding({ intake }) {
  const { caseId, status, finishedSections, sentAt, sentByName, savedAt, submittedAt, importedAt } = intake;
  const progress = `${finishedSections.length} of ${steps.length} sections done`;
  const happenings = [
    [sentAt, "link-outline", `Link created by ${sentByName}`],
    [!isHandedIn(intake) && savedAt, pills.in_progress.icon, "Last worked on"],
    [submittedAt, pills.submitted.icon, "Submitted"],
    [importedAt, pills.imported.icon, "Imported"],
  ]
    .filter(([instant]) => instant)
    .sort(([a], [b]) => Date.parse(a) - Date.parse(b));

  return (
    <Panel>
      <Row gap={8}>
        <Words weight="bold" style={layout.fill}>
          {savedAt ? progress : "Not started"}
        </Words>
        <Pill label={intakeStatusLabels[status]} {...pills[status]} />
      </Row>
      <ProgressMeter label="Sections done" percent={(100 * finishedSections.length) / steps.length} />
      {happenings.map(([instant, icon, words]) => (
        <IconLine key={icon} icon={icon} text={`${words} ${whenInSentence(instant)}`} lines={0} />
      ))}
      {savedAt && (
        <TextLink label="Read the answers" {...leadingTo("IntakeAnswers", { caseId })} style={styles.read} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  read: { alignSelf: "flex-start", marginTop: -6, marginBottom: -10 },
});
