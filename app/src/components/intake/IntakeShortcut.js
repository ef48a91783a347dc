import { useNavigation } from "@react-navigation/native";
import { useOpenCase } from "../../hooks/useOpenCase";
import Shortcut from "../cases/Shortcut";

export default function IntakeShortcut() {
  const navigation = useNavigation();
  const { id: caseId } = useOpenCase();
  return (
    <Shortcut
      label="Intake"
      icon="paper-plane-outline"
      onPress={() => navigation.navigate("Intake", { caseId })}
    />
  );
}
