import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/theme";
import Icon from "./Icon";
import { layout } from "./layout";
import Tappable from "./Tappable";
import Words from "./Words";

export default function TextLink({ label, onPress, icon, color = colors.brand, style, ...rest }) {
  return (
    <Tappable onPress={() => onPress()} style={[styles.link, style]} {...rest}>
      {icon && <Icon name={icon} color={color} />}
      <Words weight="semibold" color={color} style={[layout.shrink, styles.label]}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  label: { fontSize: 15 },
});
