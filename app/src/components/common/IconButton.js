import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";

export default function IconButton({ label, icon, onPress, color, size = 22, style, ...rest }) {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, alignItems: "center", justifyContent: "center" },
});
