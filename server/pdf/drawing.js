import {
  beginText,
  endText,
  grayscale,
  moveText,
  PDFHexString,
  setFontAndSize,
  showText,
} from "@cantoo/pdf-lib";
import { cleanLine } from "../../rules/text.js";

const SIZES = [9, 8.5, 8, 7.5, 7, 6.5, 6];
// A row or page number shrinks further, since a pointer to another sheet would be no shorter.
const NUMBERING = { pattern: /^[\d.]{1,7}$/, sizes: [...SIZES, 5, 4] };
const LEADING = 1.12;
const PADDING = 1.5;

// Accents that stand alone, and Hebrew's direction, need the font's own layout. Other text is set letter by letter,
// which is many times quicker.
const NEEDS_LAYOUT = /[\p{M}\p{Script=Hebrew}]/u;

/** Works out `make(owner, key)` once, and keeps it for as long as the owner lives. */
function keptPerOwner(make) {
  const byOwner = new WeakMap();
  return (owner, key) => {
    if (!byOwner.has(owner)) byOwner.set(owner, new Map());
    const kept = byOwner.get(owner);
    if (!kept.has(key)) kept.set(key, make(owner, key));
    return kept.get(key);
  };
}

const letterIn = keptPerOwner((font, letter) => ({
  width: font.widthOfTextAtSize(letter, 1),
  code: font.encodeText(letter).asString(),
}));

const fontKeyOn = keptPerOwner((page, font) => page.node.newFontDictionary("Font", font.ref));

const widthOf = (font, text, size) =>
  size * [...text].reduce((width, letter) => width + letterIn(font, letter).width, 0);

const encoded = (font, text) =>
  NEEDS_LAYOUT.test(text)
    ? font.encodeText(text)
    : PDFHexString.of([...text].map((letter) => letterIn(font, letter).code).join(""));

const rounded = (points) => Math.round(points * 100) / 100;

/** One line in black, from its baseline's left end. */
export function drawLine(page, font, text, { x, y, size }) {
  page.pushOperators(
    beginText(),
    setFontAndSize(fontKeyOn(page, font), size),
    moveText(rounded(x), rounded(y)),
    showText(encoded(font, text)),
    endText(),
  );
}

/** Breaks text at spaces, where `widthAt(index)` is each line's room. A word wider than its line stays whole. */
export function wrapText(font, text, size, widthAt) {
  const lines = [];
  for (const word of text.split(" ")) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length && widthOf(font, longer, size) <= widthAt(lines.length - 1))
      lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

function baselinesIn({ x, y, width, height }, size) {
  const count = Math.max(Math.floor((height - PADDING) / (size * LEADING)), 1);
  const top = count === 1 ? y + Math.min(3.5, (height - size * 0.7) / 2) : y + height - size - 0.5;
  return Array.from({ length: count }, (_, line) => ({
    x: x + PADDING,
    y: top - line * size * LEADING,
    width: width - 2 * PADDING,
  }));
}

function drawCentred(page, font, text, { x, y, width, height }, size) {
  drawLine(page, font, text, {
    x: x + (width - widthOf(font, text, size)) / 2,
    y: y + (height - size * 0.7) / 2,
    size,
  });
}

/**
 * Draws text in a box, or through several in turn, wrapped and shrunk to fit. When it would be too small to read,
 * draws nothing and returns false. `align` is "left" or "right".
 */
export function drawFitted(page, { regular: font }, value, boxOrBoxes, { align = "left" } = {}) {
  const text = cleanLine(value);
  const boxes = [boxOrBoxes].flat();
  const [first] = boxes;
  if (text.length <= first.cells) {
    const width = first.width / first.cells;
    [...text].forEach((letter, cell) =>
      drawCentred(page, font, letter, { ...first, x: first.x + cell * width, width }, SIZES[0]),
    );
    return true;
  }
  for (const size of NUMBERING.pattern.test(text) ? NUMBERING.sizes : SIZES) {
    const baselines = boxes.flatMap((box) => baselinesIn(box, size));
    const roomAt = (index) => baselines[index]?.width ?? 0;
    const lines = wrapText(font, text, size, roomAt);
    const spare = lines.map((line, index) => roomAt(index) - widthOf(font, line, size));
    if (spare.some((room) => room < 0)) continue;
    lines.forEach((line, index) => {
      const { x, y } = baselines[index];
      drawLine(page, font, line, { x: align === "right" ? x + spare[index] : x, y, size });
    });
    return true;
  }
  return false;
}

export const drawTick = (page, fonts, box) =>
  drawCentred(page, fonts.bold, "X", box, Math.min(box.height, SIZES[0]));

/** Paints over what the page prints under a box, as the field's own background did. */
export const coverBox = (page, { x, y, width, height }) =>
  page.drawRectangle({ x, y, width, height, color: grayscale(1) });
