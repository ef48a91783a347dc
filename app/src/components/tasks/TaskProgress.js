import { checklistProgress } from "../../../../rules/tasks/checklist";
import { colors } from "../../constants/theme";
import { layout } from "../common/layout";
import Panel from "../common/Panel";
import Pill from "../common/Pill";
import { Box } from "../common/primitives";
import ProgressMeter from "../common/ProgressMeter";
import Row from "../common/Row";
import Words from "../common/Words";

export default function TaskProgress({ tasks, today }) {
  const { done, overdue, percent } = checklistProgress(tasks, today);
  return (
    <Panel>
      <Row gap={8}>
        <Box style={layout.fill}>
          <Words weight="bold">Checklist</Words>
          <Words size="small" color={colors.muted}>{`${done} of ${tasks.length} done`}</Words>
        </Box>
        {overdue > 0 && <Pill label={`${overdue} overdue`} tone="red" />}
        <Words size="display" weight="bold" color={colors.brand}>{`${percent}%`}</Words>
      </Row>
      <ProgressMeter label="Tasks done" percent={percent} />
    </Panel>
  );
}
