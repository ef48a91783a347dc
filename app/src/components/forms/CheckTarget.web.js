import { View } from "react-native";

// In a browser the tick box is a real input, which a label names and toggles.
export default function CheckTarget({ style, children }) {
  return (
    <label style={{ cursor: "pointer" }}>
      <View style={style}>{children}</View>
    </label>
  );
}
