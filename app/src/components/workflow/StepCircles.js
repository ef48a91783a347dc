import { memo } from "react";
import { StyleSheet } from "react-native";
import { unfinishedSteps } from "../../../../rules/workflow/progress";
import { steps } from "../../../../rules/workflow/steps";
import { colors, sizes, tones } from "../../constants/theme";
import Icon from "../common/Icon";
import { Box } from "../common/primitives";
import Tappable from "../common/Tappable";
import Words from "../common/Words";

const stepIcons = { debtor: "person", assets: "home", debts: "card", income: "cash", expenses: "receipt" };
const LIT = { text: colors.surface, ground: colors.brand };
const CIRCLE = 32;

const looks = {
  complete: { ...LIT, icon: "checkmark", said: ", complete" },
  lacking: { ...tones.amber, icon: "alert", said: ", needs more answers" },
  ahead: { ...tones.grey, said: "" },
};

/** The five steps, joined by lines. Each shows whether it is complete, and leads to its form. */
export default memo(function StepCircles({ workflow, ...choice }) {
  const unfinished = unfinishedSteps(workflow);
  function standingOf(step) {
    if (!unfinished.includes(step)) return "complete";
    return workflow.reviewedSteps.includes(step.name) ? "lacking" : "ahead";
  }
  return <StepStrip label="Workflow steps" steps={steps} standingOf={standingOf} {...choice} />;
});

export function StepStrip({ label, steps, standingOf, current, onChoose, drawAhead }) {
  return (
    <Box style={styles.strip}>
      <Box role="tablist" aria-label={label} style={styles.steps}>
        {steps.map((step, place) => {
          const isCurrent = step === current;
          const look = looks[standingOf(step)];
          const { text, ground } = isCurrent ? LIT : look;
          return (
            <Tappable
              key={step.name}
              role="tab"
              aria-label={step.label + look.said}
              aria-selected={isCurrent}
              onPress={() => onChoose(step)}
              drawAhead={isCurrent || !drawAhead ? undefined : () => drawAhead(step.name)}
              style={styles.step}
            >
              {place < steps.length - 1 && (
                <Box style={[styles.line, look === looks.complete && styles.litLine]} />
              )}
              <Box style={[styles.circle, { backgroundColor: ground }, isCurrent && styles.current]}>
                <Icon name={look.icon ?? stepIcons[step.name]} size={17} color={text} />
              </Box>
              <Words
                size="tiny"
                lines={1}
                maxFontSizeMultiplier={1.2}
                weight={isCurrent || look === looks.complete ? "semibold" : "regular"}
                color={(isCurrent && colors.brand) || (look === looks.ahead ? colors.muted : colors.ink)}
              >
                {step.label}
              </Words>
            </Tappable>
          );
        })}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.line },
  steps: {
    flexDirection: "row",
    width: "100%",
    maxWidth: sizes.form,
    alignSelf: "center",
    paddingHorizontal: 6,
  },
  step: { position: "relative", flex: 1, alignItems: "center", gap: 5, paddingTop: 10, paddingBottom: 8 },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    borderRadius: CIRCLE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  current: { boxShadow: `0 0 0 2px ${colors.surface}, 0 0 0 4px ${colors.sky}` },
  line: {
    position: "absolute",
    top: 9 + CIRCLE / 2,
    left: "50%",
    right: "-50%",
    marginHorizontal: CIRCLE / 2 + 7,
    height: 2,
    backgroundColor: colors.line,
    pointerEvents: "none",
  },
  litLine: { backgroundColor: colors.brand },
});
