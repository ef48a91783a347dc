import { useState } from "react";
import { StyleSheet } from "react-native";
import { answerLines } from "../../../../rules/intake/answerWords";
import { clientContext, countedAnswers, questionnaire } from "../../../../rules/intake/questionnaire";
import { colors, sizes } from "../../constants/theme";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import ListRow from "../common/ListRow";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import TopFirst from "../common/TopFirst";
import Words from "../common/Words";

function FoldedAnswers({ label, figure, lines }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Box>
      <ListRow
        title={label}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        trailing={
          <Row gap={6}>
            {figure && <Words weight="semibold">{figure}</Words>}
            <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} />
          </Row>
        }
      />
      {isOpen && <Box style={styles.unfolded}>{lines.map(drawLine)}</Box>}
    </Box>
  );
}

const drawLine = ({ name, ...line }) =>
  line.lines ? (
    <FoldedAnswers key={name} {...line} />
  ) : (
    <Box key={name} style={styles.answer}>
      <Words size="small" color={colors.muted} style={layout.shrink}>
        {line.label}
      </Words>
      <Words selectable style={layout.shrink}>
        {line.words}
      </Words>
    </Box>
  );

/** A questionnaire's answers to read through, in the staff's words or `forClient`. It needs no session. */
export default function AnswerSections({ filer, answers, forClient = false, actionFor }) {
  const context = { ...clientContext(filer, answers), forClient };
  const counted = countedAnswers(filer, answers);
  const sections = questionnaire.map((step) => {
    const lines = answerLines(step.fields, counted[step.name], context);
    return (
      <Section key={step.name} title={forClient ? step.ask : step.label} action={actionFor?.(step)}>
        <RowPanel>
          {lines.map(drawLine)}
          {!lines.length && (
            <Words color={colors.muted} style={styles.none}>
              No answers
            </Words>
          )}
        </RowPanel>
      </Section>
    );
  });
  return <TopFirst first={1}>{sections}</TopFirst>;
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: sizes.gap,
    paddingVertical: 9,
  },
  unfolded: { marginBottom: sizes.gap, paddingLeft: sizes.gap, borderLeftWidth: 2, borderColor: colors.line },
  none: { paddingVertical: sizes.gap },
});
