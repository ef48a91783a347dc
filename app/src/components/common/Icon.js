import { colors } from "../../constants/theme";
import { Glyph } from "./primitives";

export default function Icon({ name, size = 20, color = colors.muted, style }) {
  return <Glyph name={name} size={size} color={color} style={style} aria-hidden />;
}
