import {
  beginText,
  endText,
  moveText,
  PageSizes,
  PDFHexString,
  rgb,
  setCharacterSpacing,
  setFillingColor,
  setFontAndSize,
  showText,
} from "@cantoo/pdf-lib";

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
export const LEFT = 60;
export const WIDTH = PAGE_WIDTH - 2 * LEFT;
const [TOP, BOTTOM] = [PAGE_HEIGHT - 84, 68];

export const inks = {
  deep: rgb(0.043, 0.227, 0.4),
  ink: rgb(0.122, 0.161, 0.216),
  muted: rgb(0.357, 0.392, 0.447),
  line: rgb(0.84, 0.86, 0.89),
  tint: rgb(0.94, 0.962, 0.985),
  paper: rgb(1, 1, 1),
  warning: rgb(0.72, 0.11, 0.11),
};

const face = (weight, size, leading, ink, spacing = 0) => ({
  weight,
  size,
  leading,
  color: inks[ink],
  spacing,
});

const styles = {
  display: face("bold", 28, 33, "deep"),
  title: face("bold", 19, 24, "deep"),
  figure: face("bold", 15, 20, "deep"),
  lead: face("regular", 13, 19, "muted"),
  heading: face("bold", 11.5, 16, "deep"),
  body: face("regular", 9.5, 13, "ink"),
  strong: face("bold", 9.5, 13, "ink"),
  label: face("regular", 9.5, 13, "muted"),
  note: face("regular", 8.5, 11.5, "muted"),
  caption: face("bold", 7, 11, "muted", 0.7),
  warning: face("bold", 8, 11, "warning", 1),
};

/**
 * Sets text down letter pages. A run is `[style, text]`, and a cell is a list of runs, each starting a new line.
 * `y` is how far the current page is filled.
 */
export function createTypesetter(pdf, fonts) {
  // Shaping is the slow part, and words repeat.
  const shapedWords = new Map();
  const fontKeys = new WeakMap();

  function shaped(word, weight) {
    const key = `${weight} ${word}`;
    if (!shapedWords.has(key)) {
      const font = fonts[weight];
      shapedWords.set(key, {
        glyphs: font.encodeText(word).asString(),
        ems: font.widthOfTextAtSize(word, 1),
      });
    }
    return shapedWords.get(key);
  }

  const wordsOf = (text, { weight }) => text.split(/([ ,.])/).map((word) => shaped(word, weight));

  const widthOf = (text, style) =>
    wordsOf(text, style).reduce((sum, { ems }) => sum + ems * style.size, text.length * style.spacing);

  function wrap(text, style, width) {
    const fits = (line) => widthOf(line.trimEnd(), style) <= width;
    if (fits(text)) return [text];
    const lines = [""];
    for (const piece of text.split(/(?<= )/).flatMap((word) => (fits(word) ? word : [...word]))) {
      if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
      else lines.push(piece);
    }
    return lines.map((line) => line.trimEnd());
  }

  function fontKey(page, weight) {
    if (!fontKeys.has(page)) fontKeys.set(page, {});
    return (fontKeys.get(page)[weight] ??= page.node.newFontDictionary(weight, fonts[weight].ref));
  }

  const setter = {
    page: undefined,
    y: 0,
    pages: [],

    /** Every different word that has been set. */
    words: () => [...shapedWords.keys()].join(""),

    newPage() {
      setter.page = pdf.addPage(PageSizes.Letter);
      setter.pages.push(setter.page);
      setter.y = TOP;
    },

    /** Turns the page unless so much room is left, and tells whether it did. */
    makeRoom(height) {
      const isFull = setter.y - height < BOTTOM;
      if (isFull) setter.newPage();
      return isFull;
    },

    /** Breaks a cell into lines: `{ lines, width, height }`. */
    measure(cell, width) {
      const lines = cell.flatMap(([name, text]) => {
        const style = styles[name];
        if (!text) return [];
        return wrap(style.spacing ? text.toUpperCase() : text, style, width).map((line) => [line, style]);
      });
      return { lines, width, height: lines.reduce((sum, [, { leading }]) => sum + leading, 0) };
    },

    draw({ lines, width }, { x = LEFT, top = setter.y, align = "left", page = setter.page } = {}) {
      let y = top;
      for (const [text, style] of lines) {
        const indent = (width - widthOf(text, style)) * { left: 0, center: 0.5, right: 1 }[align];
        const glyphs = wordsOf(text, style).map((word) => word.glyphs);
        y -= style.leading;
        page.pushOperators(
          beginText(),
          setFillingColor(style.color),
          setFontAndSize(fontKey(page, style.weight), style.size),
          setCharacterSpacing(style.spacing),
          moveText(x + indent, y + (style.leading - 0.7 * style.size) / 2),
          showText(PDFHexString.of(glyphs.join(""))),
          endText(),
        );
      }
    },

    write(cell, spaceBelow = 0) {
      const block = setter.measure(cell, WIDTH);
      setter.makeRoom(block.height);
      setter.draw(block);
      setter.y -= block.height + spaceBelow;
    },

    band: (height, color, { x = LEFT, width = WIDTH, top = setter.y, page = setter.page } = {}) =>
      page.drawRectangle({ x, y: top - height, width, height, color }),
  };
  return setter;
}
