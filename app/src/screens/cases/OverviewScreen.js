import { memo } from "react";
import CallShortcut from "../../components/cases/CallShortcut";
import CaseActions from "../../components/cases/CaseActions";
import CaseFacts from "../../components/cases/CaseFacts";
import CaseFigures from "../../components/cases/CaseFigures";
import CasePage from "../../components/cases/CasePage";
import CaseStanding from "../../components/cases/CaseStanding";
import Shortcut from "../../components/cases/Shortcut";
import Columns from "../../components/common/Columns";
import Row from "../../components/common/Row";
import DocumentsMeter from "../../components/documents/DocumentsMeter";
import ComingUp from "../../components/events/ComingUp";
import LatestChanges from "../../components/history/LatestChanges";
import IntakeNudge from "../../components/intake/IntakeNudge";
import IntakeShortcut from "../../components/intake/IntakeShortcut";
import MeetingNotes from "../../components/notes/MeetingNotes";
import PacketShortcut from "../../components/packet/PacketShortcut";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { leadingTo } from "../../navigation/moves";

const Cards = memo(function Cards({ caseId }) {
  return (
    <Columns
      first={
        <>
          <CaseStanding>
            <DocumentsMeter />
          </CaseStanding>
          <Row gap={8}>
            <CallShortcut />
            <IntakeShortcut />
            <PacketShortcut />
            <Shortcut label="History" icon="time-outline" {...leadingTo("History", { caseId })} />
          </Row>
          <IntakeNudge />
          <CaseFacts />
          <CaseFigures />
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
  );
});

export default function OverviewScreen() {
  const { id: caseId } = useOpenCase();
  const { readOnly } = useWorkspace();
  const edit = {
    label: "Edit",
    icon: "create-outline",
    ...leadingTo("EditCase", { caseId }),
  };
  return (
    <CasePage standsAlone action={!readOnly && edit}>
      <Cards caseId={caseId} />
    </CasePage>
  );
}
