import fs from "node:fs/promises";
import { identifyForm, notBlank, wrongFields } from "../../rules/forms/identifyForm.js";
import { Problem } from "../../rules/problems.js";
import { openPdf, readBoxes } from "../pdf/fillablePdf.js";
import { inReadingOrder, readTextRuns } from "../pdf/pageText.js";
import { mapFitting } from "./fieldMaps.js";

// The parsers warn with pieces of the file, which must not reach the log.
console.warn = () => {};

// Some blanks come with a page number, so only words count. One client's answers must not reach the next one's forms.
const hasAnswers = (source) =>
  source
    .getForm()
    .getFields()
    .some((field) => /\p{L}{2}/u.test(field.getText?.() ?? ""));

async function recognise(bytes) {
  const [firstPage] = await readTextRuns(bytes, 1);
  const { form, edition } = identifyForm(inReadingOrder(firstPage));
  const source = await openPdf(bytes);
  if (!mapFitting(form.id, readBoxes(source), source.getPageCount())) throw wrongFields(form);
  if (hasAnswers(source)) throw notBlank(form);
  return { formId: form.id, edition };
}

/** Gives `{ formId, edition }`, or a `refusal` as `[code, detail]`. */
export default async function recogniseForm({ place }) {
  return recognise(await fs.readFile(place)).catch((error) => ({
    refusal:
      error instanceof Problem
        ? [error.code, error.detail]
        : ["damaged_file", "This form is damaged. Download it again."],
  }));
}
