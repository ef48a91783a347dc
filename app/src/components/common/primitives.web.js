import glyphs from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json";
import {
  Text as FullText,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  unstable_createElement,
  View,
} from "react-native-web";
import { remembered } from "../../../../rules/calendar/remembered";
import { afterPress } from "../../services/afterPress.web";
import LineInput from "./LineInput.web";
import "./primitives.css";

// Each of react-native-web's views runs a dozen hooks, resolves its styles again, and is a layer that the browser
// paints apart, which was most of a screen's time to open. So these are plain elements whenever their props allow.

function isPlain(props) {
  for (const name in props)
    if (name !== "children" && name !== "role" && !name.startsWith("aria-")) return false;
  return true;
}

const texts = new WeakMap();
const looks = new Map();

function branch(tree, key) {
  if (!tree.has(key)) tree.set(key, new Map());
  return tree.get(key);
}

/** Follows a style's parts down the tree of looks. */
function branchFor(tree, style) {
  if (!style) return tree;
  if (Array.isArray(style)) return style.reduce(branchFor, tree);
  if (!texts.has(style)) texts.set(style, JSON.stringify(style));
  return branch(tree, texts.get(style));
}

/** A style as `{ className, style }`, over a class of primitives.css. */
function look(base, style) {
  const found = branchFor(branch(looks, base), style);
  found.props ??= unstable_createElement("div", { style: [{ $$css: true, base }, style] }).props;
  return found.props;
}

export const Box = ({ ref, style, accessible, ...rest }) =>
  isPlain(rest) ? (
    <div ref={ref} {...look("box", style)} {...rest} />
  ) : (
    <View ref={ref} style={style} {...rest} />
  );

// The page itself shrinks for a browser's keyboard (see index.html).
export const ClearOfKeyboard = Box;

export function Scroller(props) {
  const { ref, style, contentContainerStyle, children, ...rest } = props;
  if (ref || !isPlain(rest)) return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
  return (
    <div {...look("box scroller", style)} {...rest}>
      <div {...look("box", contentContainerStyle)}>{children}</div>
    </div>
  );
}

export const drawInput = (props) => (props.multiline ? <TextInput {...props} /> : <LineInput {...props} />);

export function drawText(props) {
  const { style, numberOfLines: lines, maxFontSizeMultiplier, selectable, ...rest } = props;
  if (!isPlain(rest)) return <FullText {...props} />;
  const base = (lines === 1 && "text one-line") || (lines > 1 ? "text few-lines" : "text");
  return <span dir="auto" {...look(base, [style, lines > 1 && { WebkitLineClamp: lines }])} {...rest} />;
}

const glyphStyle = remembered((fontSize, color) => StyleSheet.create({ glyph: { fontSize, color } }).glyph);

export const drawGlyph = ({ name, size, color, style, ...rest }) => (
  <span {...look("glyph", [glyphStyle(size, color), style])} {...rest}>
    {glyphs[name] && String.fromCodePoint(glyphs[name])}
  </span>
);

export function drawPressTarget(props) {
  const { style, onPress, disabled, accessibilityState, drawAhead, ...rest } = props;
  if (!isPlain(rest)) return <Pressable {...props} style={[{ $$css: true, base: "press-target" }, style]} />;

  function onClick(event) {
    event.stopPropagation();
    onPress?.(event);
  }
  function onPointerDown({ button }) {
    const drop = button === 0 && drawAhead?.();
    if (drop) afterPress(drop);
  }
  // Safari focuses a button only if it has a tabIndex.
  const state = disabled
    ? { disabled: true, "aria-disabled": true }
    : { tabIndex: 0, onClick, onPointerDown };
  return <button type="button" {...look("box press-target", style)} {...state} {...rest} />;
}
