import { StyleSheet } from "react-native";
import { remembered } from "../../../../rules/calendar/remembered";
import { colors, typefaces } from "../../constants/theme";
import { drawText } from "./primitives";

const inked = remembered((color) => StyleSheet.create({ ink: { color } }).ink);

/** All of the app's text. `lines` cuts it short after that many. */
export default function Words({
  size = "body",
  weight = "regular",
  color = colors.ink,
  lines,
  style,
  ...rest
}) {
  return drawText({
    numberOfLines: lines,
    style: [styles[size], styles[weight], inked(color), style],
    ...rest,
  });
}

const styles = StyleSheet.create({
  tiny: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 20, lineHeight: 26 },
  display: { fontSize: 28, lineHeight: 34 },
  regular: { fontFamily: typefaces.regular },
  semibold: { fontFamily: typefaces.semibold },
  bold: { fontFamily: typefaces.bold },
});
