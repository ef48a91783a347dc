import { useOpenCase } from "../../hooks/useOpenCase";
import { leadingTo } from "../../navigation/moves";
import Shortcut from "../cases/Shortcut";

export default function IntakeShortcut() {
  const { id: caseId } = useOpenCase();
  return <Shortcut label="Intake" icon="paper-plane-outline" {...leadingTo("Intake", { caseId })} />;
}
