import glyphs from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json";
import { Text as FullText, Pressable, StyleSheet, unstable_createElement, View } from "react-native-web";
import { remembered } from "../../../../rules/calendar/remembered";
import "./primitives.css";

// Each of react-native-web's views runs a dozen hooks, resolves its styles again, and is a layer that the browser
// paints apart, which was most of a screen's time to open. So these are plain elements whenever their props allow.

const HTML_PROP = /^(children$|role$|aria-)/;
const isPlain = (props) => Object.keys(props).every((name) => HTML_PROP.test(name));

const ids = new WeakMap();
let lastId = 0;
const idOfText = remembered(() => ++lastId);

function idOf(style) {
  if (!style) return "";
  if (Array.isArray(style)) return style.map(idOf).join();
  if (!ids.has(style)) ids.set(style, idOfText(JSON.stringify(style)));
  return ids.get(style);
}

const slotFor = remembered(() => ({}));

/** A style as `{ className, style }`, over a class of primitives.css. */
function look(base, style) {
  const slot = slotFor(base, idOf(style));
  slot.props ??= unstable_createElement("div", { style: [{ $$css: true, base }, style] }).props;
  return slot.props;
}

export const Box = ({ ref, style, ...rest }) =>
  isPlain(rest) ? (
    <div ref={ref} {...look("box", style)} {...rest} />
  ) : (
    <View ref={ref} style={style} {...rest} />
  );

export function Text(props) {
  const { style, numberOfLines: lines, maxFontSizeMultiplier, selectable, ...rest } = props;
  if (!isPlain(rest)) return <FullText {...props} />;
  const base = (lines === 1 && "text one-line") || (lines > 1 ? "text few-lines" : "text");
  return <span dir="auto" {...look(base, [style, lines > 1 && { WebkitLineClamp: lines }])} {...rest} />;
}

const glyphStyle = remembered((fontSize, color) => StyleSheet.create({ glyph: { fontSize, color } }).glyph);

export const Glyph = ({ name, size, color, style, ...rest }) => (
  <span {...look("glyph", [glyphStyle(size, color), style])} {...rest}>
    {glyphs[name] && String.fromCodePoint(glyphs[name])}
  </span>
);

export function PressTarget(props) {
  const { style, onPress, disabled, accessibilityState, ...rest } = props;
  if (!isPlain(rest)) return <Pressable {...props} style={[{ $$css: true, base: "press-target" }, style]} />;

  function onClick(event) {
    event.stopPropagation();
    onPress?.(event);
  }
  // Safari focuses a button only if it has a tabIndex.
  const state = disabled ? { disabled: true, "aria-disabled": true } : { tabIndex: 0, onClick };
  return <button type="button" {...look("box press-target", style)} {...state} {...rest} />;
}
