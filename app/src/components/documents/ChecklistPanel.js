import { colors } from "../../constants/theme";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import { Box } from "../common/primitives";
import ProgressMeter from "../common/ProgressMeter";
import Row from "../common/Row";
import Words from "../common/Words";

const TITLE = "Required documents";

export default function ChecklistPanel({ progress: { received, total, percent } }) {
  return (
    <Panel>
      <Row>
        <Box style={layout.fill}>
          <Words weight="bold">{TITLE}</Words>
          <Words size="small" color={colors.muted}>
            {total ? `${received} of ${total} received` : "None are required"}
          </Words>
        </Box>
        <Words size="display" weight="bold" color={colors.brand}>
          {`${percent}%`}
        </Words>
      </Row>
      <ProgressMeter label={TITLE} percent={percent} />
    </Panel>
  );
}
