import { countOf } from "../../../../rules/text";
import { useIntake } from "../../hooks/useIntake";
import { leadingTo } from "../../navigation/moves";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";

/** On Overview, for as long as the client's answers are waiting for someone. */
export default function IntakeNudge() {
  const { intake, conflicts } = useIntake();
  if (!intake?.awaitsImport && !conflicts.length) return null;
  const look = intake.awaitsImport
    ? {
        icon: "download-outline",
        tone: "teal",
        title: "The client's answers are in",
        subtitle: "Import them into the case",
      }
    : {
        icon: "git-compare-outline",
        tone: "amber",
        title: `${countOf(conflicts.length, "difference")} to settle`,
        subtitle: "From the client's questionnaire",
      };
  return (
    <RowPanel>
      <ListRow {...look} {...leadingTo("Intake", { caseId: intake.caseId })} />
    </RowPanel>
  );
}
