import { unfinishedSteps } from "../../../../rules/workflow/progress";
import { steps } from "../../../../rules/workflow/steps";
import StandingMeter from "../cases/StandingMeter";

export default function WorkflowMeter({ workflow }) {
  const done = steps.length - unfinishedSteps(workflow).length;
  return (
    <StandingMeter
      label="Workflow"
      reading={`${done} of ${steps.length}`}
      percent={(done * 100) / steps.length}
    />
  );
}
