import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import Icon from "../common/Icon";
import Panel from "../common/Panel";
import Words from "../common/Words";

/** One of the small buttons in a row on Overview. */
export default function Shortcut({ label, icon, ...button }) {
  return (
    <Panel style={styles.shortcut} {...button}>
      <Icon name={icon} size={22} color={colors.brand} />
      <Words size="small" weight="semibold" color={colors.brand} lines={1}>
        {label}
      </Words>
    </Panel>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: "center", gap: 2, paddingHorizontal: 4, paddingVertical: 8 },
});
