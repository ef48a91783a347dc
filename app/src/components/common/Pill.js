import { StyleSheet } from "react-native";
import { corners, tones } from "../../constants/theme";
import Icon from "./Icon";
import Row from "./Row";
import Words from "./Words";

export default function Pill({ label, icon, tone }) {
  const { text, ground } = tones[tone];
  return (
    <Row gap={5} style={[styles.pill, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Words size="small" weight="semibold" color={text} style={styles.label}>
        {label}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: corners.pill, paddingHorizontal: 10, paddingVertical: 2 },
  label: { fontSize: 13 },
});
