import CaseActions from "../../components/cases/CaseActions";
import CaseFacts from "../../components/cases/CaseFacts";
import CasePage from "../../components/cases/CasePage";
import CaseStanding from "../../components/cases/CaseStanding";
import Columns from "../../components/common/Columns";
import ComingUp from "../../components/events/ComingUp";
import LatestChanges from "../../components/history/LatestChanges";
import MeetingNotes from "../../components/notes/MeetingNotes";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";

export default function OverviewScreen({ navigation }) {
  const { id: caseId } = useOpenCase();
  const { readOnly } = useWorkspace();
  const edit = {
    label: "Edit",
    icon: "create-outline",
    onPress: () => navigation.navigate("EditCase", { caseId }),
  };
  return (
    <CasePage standsAlone action={!readOnly && edit}>
      <Columns
        first={
          <>
            <CaseStanding />
            <CaseFacts />
          </>
        }
        second={
          <>
            <MeetingNotes />
            <ComingUp />
            <LatestChanges />
            <CaseActions />
          </>
        }
      />
    </CasePage>
  );
}
