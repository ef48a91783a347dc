import { useWorkspace } from "../../hooks/useSession";
import { leadingToNewCase } from "../../navigation/moves";
import EmptyState from "../common/EmptyState";

export default function NoCasesYet() {
  const { readOnly } = useWorkspace();
  return (
    <EmptyState
      icon="briefcase-outline"
      title="No cases yet — create your first case."
      hint="A chapter, a name and a district are enough to start."
      action={!readOnly && { label: "Create a case", ...leadingToNewCase }}
    />
  );
}
