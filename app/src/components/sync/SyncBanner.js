import { useNavigation } from "@react-navigation/native";
import { useSynced } from "../../hooks/useSynced";
import { useSyncState } from "../../hooks/useSyncState";
import { setReadOnly } from "../../services/session";
import Banner from "../common/Banner";
import { syncLooks } from "./syncLooks";

export default function SyncBanner() {
  const navigation = useNavigation();
  const state = useSyncState();
  const { icon, tone, banner } = syncLooks[state];
  const text = useSynced((workspace) => banner?.(workspace.status().count));
  const onPress = () => (state === "readOnly" ? setReadOnly(false) : navigation.navigate("UnsentChanges"));
  return text ? <Banner icon={icon} tone={tone} text={text} onPress={onPress} /> : null;
}
