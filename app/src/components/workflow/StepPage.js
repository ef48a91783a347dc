import { useNavigation } from "@react-navigation/native";
import { memo, useImperativeHandle } from "react";
import { StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import { steps } from "../../../../rules/workflow/steps";
import { useSectionForm } from "../../hooks/useSectionForm";
import ActionButton from "../common/ActionButton";
import { PageBody } from "../common/Page";
import DebtList from "../debts/DebtList";
import FormFailure from "../forms/FormFailure";
import StepFields from "./StepFields";

/** One step of the workflow, over its Back and Next. Any way out of it saves it first. */
export default memo(function StepPage({ ref, step, workflow, showStep, drawAhead }) {
  const navigation = useNavigation();
  const form = useSectionForm(step, workflow);
  const place = steps.indexOf(step);
  const [previous, next] = [steps[place - 1], steps[place + 1]];
  const listsDebts = step.name === "debts";

  const leaveFor = useLatestCallback(async (target, marks) => {
    if (!(await form.settle(marks))) return;
    if (target) showStep(target.name);
    else navigation.navigate("Overview");
  });
  useImperativeHandle(ref, () => ({ leaveFor }));

  return (
    <PageBody
      narrow
      scrolls={!listsDebts}
      footer={
        <>
          <FormFailure form={form} />
          {previous && (
            <ActionButton
              label="Back"
              variant="secondary"
              share
              onPress={() => leaveFor(previous)}
              drawAhead={() => drawAhead(previous.name)}
            />
          )}
          <ActionButton
            label={next ? `Next: ${next.label}` : "Finish"}
            share
            // It always saves, and drawing ahead would hold that up.
            onPress={() => leaveFor(next, { reviewed: true })}
            style={styles.next}
          />
        </>
      }
    >
      {listsDebts ? <DebtList workflow={workflow} /> : <StepFields form={form} step={step} />}
    </PageBody>
  );
});

const styles = StyleSheet.create({
  next: { minWidth: 150 },
});
