import { captionOf } from "../../rules/forms/caption.js";
import { formById } from "../../rules/forms/officialForms.js";
import { formatTypedMoney } from "../../rules/money.js";
import { listInWords } from "../../rules/text.js";
import { coverBox, drawFitted, drawTick } from "../pdf/drawing.js";
import { flatPages, openPdf, readBoxes } from "../pdf/fillablePdf.js";
import { embedFonts, missingLetters } from "../pdf/fonts.js";
import { formAnswers } from "./answers/formAnswers.js";
import { appendAttachment } from "./attachmentSheets.js";
import { mapFitting } from "./fieldMaps.js";

async function openBlank(formId, bytes) {
  const [form, source] = [formById(formId), await openPdf(bytes)];
  const map = mapFitting(formId, readBoxes(source), source.getPageCount());
  if (!map) throw new Error(`The blank of ${form.label} does not fit its map.`);
  return { form, source, map };
}

/** The answer at a path, and the form's `line` as the nearest entry on the way names it. */
const follow = (answers, path) =>
  path.reduce(({ value, line }, key) => ({ value: value?.[key], line: value?.line ?? line }), {
    value: answers,
  });

/** Draws answers on pages. A value too long for its box becomes a numbered note on the sheets that `finish` adds. */
function createWriter(pdf, fonts, form, caption) {
  const notes = new Map();
  const written = [];

  function writeSlot(page, { path, tickedFor, boxes }, answers) {
    const { value = null, line } = follow(answers, path);
    if (value === null || value === "") return;
    if (tickedFor) return String(value) === tickedFor && drawTick(page, fonts, boxes[0]);
    const [text, align] = typeof value === "number" ? [formatTypedMoney(value), "right"] : [value, "left"];
    written.push(text);
    boxes.filter((box) => box.isCovered).forEach((box) => coverBox(page, box));
    if (drawFitted(page, fonts, text, boxes, { align })) return;
    const key = `${line} ${text}`;
    const number = notes.get(key)?.number ?? notes.size + 1;
    const place = line ? `line ${line}` : `page ${answers.pageNumber ?? 1}`;
    if (!notes.has(key)) notes.set(key, { number, text, heading: `Note ${number}, from ${place}` });
    [`See attached note ${number}`, `Note ${number}`, `*${number}`].some((mark) =>
      drawFitted(page, fonts, mark, boxes, { align }),
    );
  }

  return {
    writePage(page, slots, answers) {
      const withCaption = { caption, ...answers };
      for (const slot of slots) writeSlot(page, slot, withCaption);
    },
    /** Returns the letters that could not be printed. */
    finish(attached = []) {
      const continued = attached.map(({ line, text }) => ({ heading: `Line ${line}`, text }));
      appendAttachment(pdf, fonts, form, caption, [...continued, ...notes.values()]);
      return missingLetters([...written, ...attached.map(({ text }) => text)].join(""));
    },
  };
}

const captionOnly = () => ({ gaps: ["below the caption: every line"] });

/**
 * Adds a form's filled pages to a pdf-lib document. `facts` is `{ workflow, firm, attorney, ssns }`: readWorkflow's
 * result, readFirmProfile's, one of its attorneys or none, and unsealSsns' result for Form 121 alone.
 */
export async function appendFilledForm(pdf, fonts, formId, blankBytes, facts) {
  const { form, source, map } = await openBlank(formId, blankBytes);
  const {
    answers,
    sheets = map.map((_, page) => ({ page })),
    attached,
    gaps,
  } = (formAnswers[formId] ?? captionOnly)(facts);
  const writer = createWriter(pdf, fonts, form, captionOf(facts.workflow));
  const addPage = flatPages(pdf, source);
  sheets.forEach((sheet, index) => {
    const paging = { pageNumber: String(index + 1), pageCount: String(sheets.length) };
    writer.writePage(addPage(sheet.page), map[sheet.page], { ...paging, ...answers, ...sheet.answers });
  });
  const lacking = writer.finish(attached);
  const unprinted = lacking.length > 0 && `letters that cannot be printed: ${listInWords(lacking)}`;
  return { toComplete: [...gaps, unprinted].filter(Boolean).map((gap) => `${form.label}, ${gap}.`) };
}

/** The bytes of a blank with its caption filled in and its other fields still open, to be completed outside. */
export async function captionedBlank(formId, blankBytes, { workflow }) {
  const { form, source, map } = await openBlank(formId, blankBytes);
  const caption = captionOf(workflow);
  const known = map.map((slots) => slots.filter(({ path }) => follow({ caption }, path).value));
  const filledNames = new Set(known.flat().map(({ boxes }) => boxes[0].name));
  const { acroForm } = source.getForm();
  const filled = source
    .getForm()
    .getFields()
    .filter((field) => filledNames.has(field.getName()));
  const widgets = new Set(filled.flatMap((field) => field.acroField.getWidgets().map(({ dict }) => dict)));
  const writer = createWriter(source, await embedFonts(source), form, caption);
  source.getPages().forEach((page, index) => {
    const annotations = page.node.Annots()?.asArray() ?? [];
    annotations
      .filter((ref) => widgets.has(source.context.lookup(ref)))
      .forEach((ref) => page.node.removeAnnot(ref));
    writer.writePage(page, known[index]);
  });
  filled.forEach((field) => acroForm.removeField(field.acroField));
  writer.finish();
  return source.save({ updateFieldAppearances: false, objectsPerTick: Infinity });
}
