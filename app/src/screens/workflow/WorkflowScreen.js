import { useIsFocused } from "@react-navigation/native";
import { useCallback, useDeferredValue, useRef, useState } from "react";
import { unfinishedSteps } from "../../../../rules/workflow/progress";
import { stepNamed, steps } from "../../../../rules/workflow/steps";
import CasePage from "../../components/cases/CasePage";
import OneOf from "../../components/common/OneOf";
import StepCircles from "../../components/workflow/StepCircles";
import StepPage from "../../components/workflow/StepPage";
import { useDrawnAhead } from "../../hooks/useDrawnAhead";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import { useShownParam } from "../../hooks/useShownParam";
import { useWorkflow } from "../../hooks/useWorkflow";

/** A save redraws every field of the step, and the next step does not wait for that. */
function Step({ workflow, ...page }) {
  return <StepPage workflow={useDeferredValue(workflow)} {...page} />;
}

/** Shows the step in the address or, without one, the one last shown: at first, the first that is unfinished. */
function ShownStep() {
  const [wanted, showStep] = useShownParam("step");
  const workflow = useWorkflow();
  const [lastShown, setLastShown] = useState();
  const step = stepNamed(wanted) ?? lastShown ?? unfinishedSteps(workflow)[0] ?? steps[0];
  if (useIsFocused() && step !== lastShown) setLastShown(step);

  const [ahead, drawAhead] = useDrawnAhead();
  const page = useRef();
  const choose = useCallback((target) => page.current.leaveFor(target), []);
  return (
    <CasePage
      scrolls={false}
      belowBar={<StepCircles workflow={workflow} current={step} onChoose={choose} drawAhead={drawAhead} />}
    >
      <OneOf fills shown={step.name} ahead={ahead}>
        {(name) => (
          <Step
            ref={name === step.name ? page : undefined}
            step={stepNamed(name)}
            workflow={workflow}
            showStep={showStep}
            drawAhead={drawAhead}
          />
        )}
      </OneOf>
    </CasePage>
  );
}

export default function WorkflowScreen() {
  return useCaseDashboard().isWhole ? <ShownStep /> : <CasePage />;
}
