import { useOpenCase } from "../../hooks/useOpenCase";
import { caseNature } from "../../utils/caseWords";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Row from "../common/Row";
import Words from "../common/Words";
import WaitingPill from "../sync/WaitingPill";
import StatusPill from "./StatusPill";

/** The first card of Overview: what kind of case this is and how far it has come. */
export default function CaseStanding({ children }) {
  const record = useOpenCase();
  return (
    <Panel>
      <Row gap={8}>
        <Words weight="bold" style={layout.fill}>
          {caseNature(record)}
        </Words>
        <WaitingPill kind="case" id={record.id} path={["status"]} />
        <StatusPill status={record.status} />
      </Row>
      {children}
    </Panel>
  );
}
