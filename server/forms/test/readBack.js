import { PDFDocument } from "@cantoo/pdf-lib";
import { courtBlank, standInForm } from "../../../dev/forms/blankForms.js";
import { formById } from "../../../rules/forms/officialForms.js";
import { embedFonts } from "../../pdf/fonts.js";
import { inReadingOrder, readTextRuns } from "../../pdf/pageText.js";
import { storedMap } from "../fieldMaps.js";
import { appendFilledForm } from "../fillForm.js";

/** The court's blank where it is at hand, and otherwise its stand-in. */
export const bestBlank = async (formId) => courtBlank(formById(formId)) ?? standInForm(formById(formId));

const isInside = (run, { x, y, width, height }) =>
  run.x >= x && run.x + run.width <= x + width + 0.1 && run.y >= y && run.y <= y + height - 3;

/**
 * Fills a form and reads it with pdf.js. `sheet(index, mapPage)` gives what stands wholly inside each box of a printed
 * page, by the map's names, and for a group of tick boxes the value that is ticked.
 */
export async function fillAndRead(formId, facts) {
  const pdf = await PDFDocument.create();
  const { toComplete } = await appendFilledForm(
    pdf,
    await embedFonts(pdf),
    formId,
    (await bestBlank(formId)).bytes,
    facts,
  );
  const pages = await readTextRuns(await pdf.save());
  // With only its last content stream, a page shows what was written on it and nothing of the blank.
  for (const { node } of pdf.getPages()) while (node.Contents().size() > 1) node.Contents().remove(0);
  const written = await readTextRuns(await pdf.save());
  const map = storedMap(formId);

  function sheet(index, mapPage = index) {
    const values = {};
    for (const { path, tickedFor, boxes } of map[mapPage]) {
      const text = inReadingOrder(written[index].filter((run) => boxes.some((box) => isInside(run, box))));
      const name = path.join(".");
      if (text)
        values[name] =
          (values[name] ?? "") + (tickedFor ?? (boxes[0].cells ? text.replaceAll(" ", "") : text));
    }
    return values;
  }
  return { toComplete, sheet, texts: pages.map(inReadingOrder), written: written.map(inReadingOrder) };
}
