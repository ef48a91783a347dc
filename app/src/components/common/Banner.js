import { StyleSheet } from "react-native";
import { sizes, tones } from "../../constants/theme";
import Icon from "./Icon";
import { layout } from "./layout";
import Tappable from "./Tappable";
import Words from "./Words";

/** A strip under the top bar that leads to what it is about. */
export default function Banner({ icon, tone, text, onPress }) {
  const { text: color, ground } = tones[tone];
  return (
    <Tappable aria-live="polite" onPress={onPress} style={[styles.banner, { backgroundColor: ground }]}>
      <Icon name={icon} size={18} color={color} />
      <Words size="small" weight="semibold" color={color} style={layout.fill}>
        {text}
      </Words>
      <Icon name="chevron-forward" size={16} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: sizes.page,
    paddingVertical: 4,
  },
});
