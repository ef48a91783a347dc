import { PDFName, rgb } from "@cantoo/pdf-lib";
import { captionOf } from "../../../rules/forms/caption.js";
import { caseValueNamed, likelyMatch } from "../../../rules/packets/caseValues.js";
import { cleanLine, countOf, listInWords } from "../../../rules/text.js";
import { appendAttachment } from "../../forms/attachmentSheets.js";
import { drawFitted, drawLine, drawTick } from "../../pdf/drawing.js";
import { openPdf, readBoxes } from "../../pdf/fillablePdf.js";
import { missingLetters } from "../../pdf/fonts.js";
import { appendFlattened } from "./appendUpload.js";
import { upright } from "./upright.js";

const [MATCHED, UNMATCHED] = [rgb(0.8, 0.9, 0.99), rgb(1, 0.93, 0.8)];
const SAME_LINE = 6;

const inReadingOrder = (a, b) => a.page - b.page || (Math.abs(a.y - b.y) > SAME_LINE ? b.y - a.y : a.x - b.x);

/** Each field's boxes. A text repeats in all boxes of its name, but tick boxes that share one are different answers. */
function boxesByField(source) {
  const fields = new Map();
  for (const box of readBoxes(source).sort(inReadingOrder)) {
    const key = box.kind === "tick" ? box : box.name;
    fields.set(key, [...(fields.get(key) ?? []), box]);
  }
  return [...fields.values()];
}

/** The fields of a firm's PDF (see rules/packets/firmFiles.js), with the matches that their names suggest. */
export async function readFields(bytes) {
  const firstBoxes = boxesByField(await openPdf(bytes)).map(([first]) => first);
  const isOneOfAChoice = (box) => firstBoxes.some((other) => other !== box && other.name === box.name);
  return firstBoxes.map((box, place) => ({
    number: place + 1,
    name: cleanLine(box.name.slice(0, 120)),
    kind: box.kind,
    page: box.page + 1,
    match: likelyMatch(box) && !isOneOfAChoice(box) ? likelyMatch(box) : null,
  }));
}

function drawLegend(page, fonts, box, { number, match }) {
  page.drawRectangle({ ...box, color: match ? MATCHED : UNMATCHED });
  const legend = match ? `${number}  ${caseValueNamed(match).label}` : String(number);
  if (!drawFitted(page, fonts, legend, { ...box, cells: undefined }))
    drawLine(page, fonts.regular, String(number), { x: box.x + 1, y: box.y + 2, size: 7 });
}

/** What was typed into the PDF before it was uploaded stays, except in the fields that are matched. */
function clearMatched(source, fields, boxes) {
  const names = new Set(fields.filter(({ match }) => match).map(({ number }) => boxes[number - 1][0].name));
  for (const field of source.getForm().getFields()) {
    for (const { dict } of names.has(field.getName()) ? field.acroField.getWidgets() : []) {
      // An empty field's appearance may be what draws its frame.
      if (dict.has(PDFName.of("AS"))) dict.set(PDFName.of("AS"), PDFName.of("Off"));
      else if (field.acroField.V()) dict.set(PDFName.of("AP"), source.context.obj({}));
    }
  }
}

/** Adds one of the firm's PDFs, filled from `facts`. Without them, each field shows its number and its match. */
export async function appendFirmForm(pdf, fonts, { title, fields }, bytes, facts) {
  const source = await openPdf(bytes);
  const boxes = boxesByField(source);
  clearMatched(source, fields, boxes);
  const { pages } = await appendFlattened(pdf, source);
  const [notes, gaps, written] = [new Map(), [], []];

  function drawValue(page, box, { number, name, kind }, value) {
    if (kind === "tick") return drawTick(page, fonts, box);
    written.push(value);
    if (drawFitted(page, fonts, value, box)) return undefined;
    notes.set(number, { heading: `Note ${number}, ${name}`, text: value });
    return [`See attached note ${number}`, `*${number}`].some((mark) => drawFitted(page, fonts, mark, box));
  }

  for (const field of fields) {
    const wanted = caseValueNamed(field.match);
    const value = facts && wanted?.read(facts.workflow, facts);
    if (facts && wanted?.isNeeded(facts.workflow.caseRecord) && !value) gaps.push(wanted.label);
    for (const place of boxes[field.number - 1]) {
      const page = pages[place.page];
      if (!facts) upright(page, place, (box) => drawLegend(page, fonts, box, field));
      else if (value) upright(page, place, (box) => drawValue(page, box, field, value));
    }
  }
  if (notes.size)
    appendAttachment(pdf, fonts, { label: "the form", title }, captionOf(facts.workflow), [
      ...notes.values(),
    ]);

  const unmatched = fields.filter(({ match }) => !match).length;
  const lacking = missingLetters(written.join(""));
  return [
    ...[...new Set(gaps)].map((label) => `no answer for “${label}”`),
    unmatched > 0 && `${countOf(unmatched, "field")} to check or fill in by hand`,
    lacking.length > 0 && `letters that cannot be printed: ${listInWords(lacking)}`,
  ]
    .filter(Boolean)
    .map((gap) => `${title}, ${gap}.`);
}
