import { useCaseDashboard } from "../../hooks/useOpenCase";
import { useWorkflow } from "../../hooks/useWorkflow";
import { caseNature } from "../../utils/caseWords";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Row from "../common/Row";
import Words from "../common/Words";
import WaitingPill from "../sync/WaitingPill";
import WorkflowMeter from "../workflow/WorkflowMeter";
import NextLink from "./NextLink";
import StatusPill from "./StatusPill";

/** The first card of Overview: what kind of case this is and how far it has come. `children` are further StandingMeters. */
export default function CaseStanding({ children }) {
  const workflow = useWorkflow();
  const { isWhole } = useCaseDashboard();
  const record = workflow.caseRecord;
  return (
    <Panel>
      <Row gap={8}>
        <Words weight="bold" style={layout.fill}>
          {caseNature(record)}
        </Words>
        <WaitingPill kind="case" id={record.id} path={["status"]} />
        <StatusPill status={record.status} />
      </Row>
      {isWhole && (
        <>
          <Row gap={16}>
            {children}
            <WorkflowMeter workflow={workflow} />
          </Row>
          <NextLink workflow={workflow} />
        </>
      )}
    </Panel>
  );
}
