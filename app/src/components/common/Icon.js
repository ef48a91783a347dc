import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { colors } from "../../constants/theme";

export default function Icon({ name, size = 20, color = colors.muted, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
