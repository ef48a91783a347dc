import { useNavigation } from "@react-navigation/native";
import { useOpenCase } from "../../hooks/useOpenCase";
import Shortcut from "../cases/Shortcut";

export default function PacketShortcut() {
  const navigation = useNavigation();
  const { id: caseId } = useOpenCase();
  return (
    <Shortcut
      label="Packet"
      icon="documents-outline"
      onPress={() => navigation.navigate("Packet", { caseId })}
    />
  );
}
