import { colors } from "../../constants/theme";
import { drawGlyph } from "./primitives";

export default function Icon({ name, size = 20, color = colors.muted, style }) {
  return drawGlyph({ name, size, color, style, "aria-hidden": true });
}
