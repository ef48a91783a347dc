import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import { steps } from "../../../../rules/workflow/steps";
import { useSectionForm } from "../../hooks/useSectionForm";
import CasePage from "../cases/CasePage";
import ActionButton from "../common/ActionButton";
import DebtList from "../debts/DebtList";
import FormFailure from "../forms/FormFailure";
import StepCircles from "./StepCircles";
import StepFields from "./StepFields";

/** One step of the workflow, between its circles and its Back and Next. Any way out of it saves it first. */
export default memo(function StepPage({ step, workflow }) {
  const navigation = useNavigation();
  const form = useSectionForm(step, workflow);
  const place = steps.indexOf(step);
  const [previous, next] = [steps[place - 1], steps[place + 1]];
  const listsDebts = step.name === "debts";

  const leaveFor = useLatestCallback(async (target, marks) => {
    if (!(await form.settle(marks))) return;
    if (target) navigation.setParams({ step: target.name });
    else navigation.navigate("Overview");
  });

  return (
    <CasePage
      narrow
      scrolls={!listsDebts}
      belowBar={<StepCircles workflow={workflow} current={step} onChoose={leaveFor} />}
      footer={
        <>
          <FormFailure form={form} />
          {previous && (
            <ActionButton label="Back" variant="secondary" share onPress={() => leaveFor(previous)} />
          )}
          <ActionButton
            label={next ? `Next: ${next.label}` : "Finish"}
            share
            onPress={() => leaveFor(next, { reviewed: true })}
            style={styles.next}
          />
        </>
      }
    >
      {listsDebts ? <DebtList workflow={workflow} /> : <StepFields form={form} step={step} />}
    </CasePage>
  );
});

const styles = StyleSheet.create({
  next: { minWidth: 150 },
});
