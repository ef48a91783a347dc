import { useDeferredValue, useState } from "react";
import { unfinishedSteps } from "../../../../rules/workflow/progress";
import { stepNamed, steps } from "../../../../rules/workflow/steps";
import CasePage from "../../components/cases/CasePage";
import StepPage from "../../components/workflow/StepPage";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import { useWorkflow } from "../../hooks/useWorkflow";

/** A save redraws every field of the step, and "Saved" does not wait for that. */
function Step({ step, workflow }) {
  return <StepPage step={step} workflow={useDeferredValue(workflow)} />;
}

/** Shows the step in the address or, without one, the one last shown: at first, the first that is unfinished. */
function ShownStep({ wanted }) {
  const workflow = useWorkflow();
  const [step, setStep] = useState(() => wanted ?? unfinishedSteps(workflow)[0] ?? steps[0]);
  if (wanted && wanted !== step) setStep(wanted);
  return <Step key={step.name} step={step} workflow={workflow} />;
}

export default function WorkflowScreen({ route }) {
  return useCaseDashboard().isWhole ? <ShownStep wanted={stepNamed(route.params?.step)} /> : <CasePage />;
}
