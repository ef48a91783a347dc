import { useChecklist } from "../../hooks/useChecklist";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import StandingMeter from "../cases/StandingMeter";

export default function DocumentsMeter() {
  const { percent } = useChecklist().progress;
  // A case gets its checklist when it reaches the server.
  const isKnown = Boolean(useCaseDashboard().summary);
  return (
    <StandingMeter
      label="Documents"
      reading={isKnown ? `${percent}%` : "–"}
      percent={isKnown ? percent : 0}
    />
  );
}
