import { memo, startTransition, useOptimistic } from "react";
import { StyleSheet } from "react-native";
import { isOverdue } from "../../../../rules/tasks/checklist";
import { dueDateOf, followsCase, offsetInWords } from "../../../../rules/tasks/dueDates";
import { colors, tones } from "../../constants/theme";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { leadingTo } from "../../navigation/moves";
import { showFailure } from "../../services/questions";
import { dayInWords, dotted } from "../../utils/when";
import IconButton from "../common/IconButton";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";
import CheckField from "../forms/CheckField";
import WaitingPill from "../sync/WaitingPill";

function dueInWords(task, caseRecord) {
  const { dueAt, anchor } = task;
  if (dueAt) return `Due ${dayInWords(dueDateOf(dueAt)).replace(/^\D+$/, (word) => word.toLowerCase())}`;
  if (!followsCase(task) || caseRecord[anchor]) return "No due date";
  return `Due ${offsetInWords(task)}`;
}

export default memo(function TaskRow({ task, today }) {
  const workspace = useWorkspace();
  const caseRecord = useOpenCase();
  const [isTicked, showTick] = useOptimistic(task.done);
  const tick = (done) =>
    startTransition(async () => {
      showTick(done);
      await workspace.update("task", task, { done }).catch((error) => void showFailure(error));
    });
  const isLate = isOverdue(task, today);
  const edit = leadingTo("EditTask", { caseId: task.caseId, recordId: task.id });
  return (
    <Row gap={4}>
      <CheckField
        label={task.title}
        value={isTicked}
        disabled={workspace.readOnly}
        onChange={tick}
        frameStyle={layout.fill}
      >
        <Box style={styles.words}>
          <Words
            weight={task.done ? "regular" : "semibold"}
            color={task.done ? colors.muted : colors.ink}
            style={task.done && styles.done}
          >
            {task.title}
          </Words>
          <Words
            size="small"
            weight={isLate ? "semibold" : "regular"}
            color={isLate ? tones.red.text : colors.muted}
          >
            {dotted(isLate && "Overdue", dueInWords(task, caseRecord))}
          </Words>
        </Box>
      </CheckField>
      <WaitingPill kind="task" id={task.id} />
      {!workspace.readOnly && (
        <IconButton
          label={`Edit ${task.title}`}
          icon="create-outline"
          size={20}
          {...edit}
          style={styles.edit}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  words: { paddingVertical: 10 },
  done: { textDecorationLine: "line-through" },
  edit: { marginRight: -10 },
});
