import { useOpenCase } from "../../hooks/useOpenCase";
import { leadingTo } from "../../navigation/moves";
import Shortcut from "../cases/Shortcut";

export default function PacketShortcut() {
  const { id: caseId } = useOpenCase();
  return <Shortcut label="Packet" icon="documents-outline" {...leadingTo("Packet", { caseId })} />;
}
