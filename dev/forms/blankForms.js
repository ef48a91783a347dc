import fs from "node:fs";
import path from "node:path";
import {
  degrees,
  grayscale,
  PageSizes,
  PDFDocument,
  PDFHexString,
  rectangle,
  setLineWidth,
  setStrokingGrayscaleColor,
  StandardFonts,
  stroke,
} from "@cantoo/pdf-lib";
import { storedMap } from "../../server/forms/fieldMaps.js";
import { drawLine } from "../../server/pdf/drawing.js";

const COURT_BLANKS = path.join(import.meta.dirname, "../../../shared/samples/forms");

/** The court's own blank as `{ name, bytes }`, where a copy lies beside the checkout. */
export function courtBlank({ id }) {
  const place = path.join(COURT_BLANKS, `${id}.pdf`);
  return fs.existsSync(place) ? { name: `${id}.pdf`, bytes: fs.readFileSync(place) } : undefined;
}

const USUAL_CAPTION = ["Debtor 1", "Debtor 2", "Bankruptcy District Information", "Case number"].map(
  (name, row) => ({
    path: [name],
    boxes: [{ name, x: 86, y: 720 - row * 22, width: 250, height: 14 }],
  }),
);

/** Makes fields without appearances, which is many times quicker than pdf-lib's own way. */
function fieldMaker(pdf) {
  const { context } = pdf;
  const form = pdf.catalog.getOrCreateAcroForm();
  const fields = new Map();
  return (page, { name, x, y, width, height }, isTick) => {
    if (!fields.has(name)) {
      const kids = context.obj([]);
      const ref = context.register(
        context.obj({ FT: isTick ? "Btn" : "Tx", T: PDFHexString.fromText(name), Kids: kids }),
      );
      form.addField(ref);
      fields.set(name, { ref, kids });
    }
    const { ref, kids } = fields.get(name);
    const widget = context.register(
      context.obj({ Type: "Annot", Subtype: "Widget", Parent: ref, Rect: [x, y, x + width, y + height] }),
    );
    kids.push(widget);
    page.node.addAnnot(widget);
  };
}

const inWords = (name) =>
  name
    .replace(/Cents$/, "")
    .replace(/\B[A-Z]/g, " $&")
    .toLowerCase();

function labelOf({ path, tickedFor }) {
  const answer = { true: "yes", false: "no" }[tickedFor];
  if (tickedFor && !answer) return inWords(tickedFor);
  const subject = inWords(path[0] === "lines" && path.length > 2 ? `${path[1]} ${path.at(-1)}` : path.at(-1));
  return answer ? `${subject}: ${answer}` : subject;
}

/** A stand-in for the court's blank as `{ name, bytes }`: the mapped fields in their places, marked as a sample. */
export async function standInForm({ id, number, title, edition }, map = storedMap(id) ?? [USUAL_CAPTION]) {
  const pdf = await PDFDocument.create();
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const addField = fieldMaker(pdf);
  for (const slots of map) {
    const page = pdf.addPage(PageSizes.Letter);
    page.drawText("SAMPLE", { font, x: 130, y: 190, size: 120, rotate: degrees(45), color: grayscale(0.93) });
    const heading = `Sample, not for filing. Stands in for Official Form ${number} (${edition ?? "12/15"}), ${title}`;
    drawLine(page, font, heading, { x: 30, y: 782, size: 7 });
    page.pushOperators(setLineWidth(0.4), setStrokingGrayscaleColor(0.65));
    for (const slot of slots) {
      for (const box of slot.boxes) {
        if (box.name) addField(page, box, slot.tickedFor);
        page.pushOperators(rectangle(box.x, box.y, box.width, box.height), stroke());
      }
      const [{ x, y, width, height }] = slot.boxes;
      const place = slot.tickedFor ? { x: x + width + 2, y: y + 2 } : { x, y: y + height + 0.8 };
      drawLine(page, font, labelOf(slot), { ...place, size: 4.5 });
    }
  }
  const bytes = await pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
  return { name: `${id}-sample.pdf`, bytes };
}
