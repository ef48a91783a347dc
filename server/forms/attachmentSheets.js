import { PageSizes } from "@cantoo/pdf-lib";
import { cleanLine } from "../../rules/text.js";
import { drawLine, wrapText } from "../pdf/drawing.js";

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 54;
const SIZE = 9.5;
const LINE = 13;
// So many of the widest letter still fit on a line.
const ENDLESS_WORD = /\S{52}(?=\S)/gu;

const linesOf = (font, text) =>
  wrapText(font, cleanLine(text).replace(ENDLESS_WORD, "$& "), SIZE, () => PAGE_WIDTH - 2 * MARGIN).map(
    (line) => ({ font, line }),
  );

/** Adds plain sheets, each headed with the form, debtor and case number, that hold `{ heading, text }` entries. */
export function appendAttachment(pdf, { regular, bold }, form, caption, entries) {
  let page;
  let y = 0;
  function write(lines) {
    for (const { font, line } of lines) {
      drawLine(page, font, line, { x: MARGIN, y, size: SIZE });
      y -= LINE;
    }
  }
  function startSheet() {
    page = pdf.addPage(PageSizes.Letter);
    drawLine(page, bold, `Attachment to ${form.label}, ${form.title}`, {
      x: MARGIN,
      y: PAGE_HEIGHT - MARGIN,
      size: 12,
    });
    y = PAGE_HEIGHT - MARGIN - 1.5 * LINE;
    write(linesOf(regular, `In re ${caption.debtors}`));
    write(linesOf(regular, `Case number (if known): ${caption.caseNumber ?? ""}`));
    page.drawLine({ start: { x: MARGIN, y }, end: { x: PAGE_WIDTH - MARGIN, y }, thickness: 1 });
    y -= 1.5 * LINE;
  }
  for (const { heading, text } of entries) {
    const lines = [...linesOf(bold, heading), ...linesOf(regular, text)];
    // A heading stays with the start of its text.
    if (y - 2 * LINE < MARGIN) startSheet();
    for (const line of lines) {
      if (y < MARGIN) startSheet();
      write([line]);
    }
    y -= LINE / 2;
  }
}
