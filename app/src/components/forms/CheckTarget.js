import { View } from "react-native";
import Tappable from "../common/Tappable";

export default function CheckTarget({ label, checked, disabled, onToggle, style, children }) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onToggle}
    >
      <View aria-hidden style={style}>
        {children}
      </View>
    </Tappable>
  );
}
