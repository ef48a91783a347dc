import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/theme";
import { useSyncState } from "../../hooks/useSyncState";
import IconButton from "../common/IconButton";
import Pill from "../common/Pill";
import Tappable from "../common/Tappable";
import { syncLooks } from "./syncLooks";

/** The sync status in a top bar: a pill, or where room is short its icon, unless a banner says it already. */
export default function SyncBadge({ compact = false }) {
  const navigation = useNavigation();
  const { label, icon, tone, banner } = syncLooks[useSyncState()];
  const open = () => navigation.navigate("UnsentChanges");
  if (compact && banner) return null;
  if (compact)
    return <IconButton label={label} icon={icon} size={20} color={colors.surface} onPress={open} />;
  return (
    <Tappable onPress={open} style={styles.target}>
      <Pill label={label} icon={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, justifyContent: "center" },
});
