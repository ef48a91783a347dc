import fs from "node:fs/promises";
import {
  concatTransformationMatrix,
  drawObject,
  PageSizes,
  PDFDict,
  PDFName,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
} from "@cantoo/pdf-lib";
import { PDF } from "../../../rules/files/fileTypes.js";
import { openPdf } from "../../pdf/fillablePdf.js";

const PICTURE_MARGIN = 24;
const [HIDDEN, PRINTED] = [1 << 1, 1 << 2];
const PUSH_BUTTON = 1 << 16;

const entry = (dictionary, key) => dictionary?.lookup?.(PDFName.of(key));
const numbersIn = (dictionary, key) =>
  entry(dictionary, key)
    ?.asArray()
    .map((number) => dictionary.context.lookup(number).asNumber());
const ofField = (widget, key) => entry(widget, key) ?? entry(entry(widget, "Parent"), key);

function boundsOf([left, bottom, right, top], [a, b, c, d, e, f] = [1, 0, 0, 1, 0, 0]) {
  const corners = [left, right].flatMap((x) =>
    [bottom, top].map((y) => [a * x + c * y + e, b * x + d * y + f]),
  );
  const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

function appearanceOf(annotation) {
  const flags = entry(annotation, "F")?.asNumber();
  const subtype = String(entry(annotation, "Subtype"));
  const isAside = subtype === "/Text" || (subtype !== "/Widget" && !(flags & PRINTED));
  if (flags & HIDDEN || isAside || ofField(annotation, "Ff")?.asNumber() & PUSH_BUTTON) return undefined;
  const normal = entry(entry(annotation, "AP"), "N");
  const shown =
    normal instanceof PDFDict ? normal.lookup(entry(annotation, "AS") ?? PDFName.of("Off")) : normal;
  return shown instanceof PDFStream && entry(shown.dict, "BBox") ? shown : undefined;
}

/** Draws an answer, signature or stamp into its page, where a reader would show it (ISO 32000, 12.5.5). */
function imprint(page, annotation) {
  const appearance = appearanceOf(annotation);
  if (!appearance) return;
  const from = boundsOf(numbersIn(appearance.dict, "BBox"), numbersIn(appearance.dict, "Matrix"));
  const to = boundsOf(numbersIn(annotation, "Rect"));
  if (!from.width || !from.height) return;
  const [across, up] = [to.width / from.width, to.height / from.height];
  appearance.dict.set(PDFName.of("Subtype"), PDFName.of("Form"));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(across, 0, 0, up, to.x - from.x * across, to.y - from.y * up),
    drawObject(page.node.newXObject("Imprint", page.doc.context.register(appearance))),
    popGraphicsState(),
  );
}

const annotationsOn = (page) =>
  (page.node.Annots()?.asArray() ?? []).map((ref) => page.doc.context.lookup(ref));

const isUndrawnAnswer = (annotation) =>
  String(ofField(annotation, "FT")) === "/Tx" &&
  !entry(annotation, "AP") &&
  ofField(annotation, "V")?.decodeText?.();

/**
 * Adds a PDF's `pages` as a reader shows them. The library's own flattening ticks the wrong boxes on the
 * official forms, and prints their buttons.
 */
export async function appendFlattened(pdf, source) {
  const hasLostAnswers = source.getPages().flatMap(annotationsOn).some(isUndrawnAnswer);
  for (const page of source.getPages()) {
    for (const annotation of annotationsOn(page)) imprint(page, annotation);
    for (const key of ["Annots", "AA"]) page.node.delete(PDFName.of(key));
  }
  const copies = await pdf.copyPages(source, source.getPageIndices());
  return { pages: copies.map((page) => pdf.addPage(page)), hasLostAnswers };
}

const appendPdf = async (pdf, bytes) => appendFlattened(pdf, await openPdf(bytes));

async function appendPicture(pdf, bytes) {
  // A copy, since the library reads a Buffer from the start of its pool.
  const picture = await pdf.embedJpg(new Uint8Array(bytes));
  const [width, height] = picture.width > picture.height ? PageSizes.Letter.toReversed() : PageSizes.Letter;
  const size = picture.scaleToFit(width - 2 * PICTURE_MARGIN, height - 2 * PICTURE_MARGIN);
  const corner = { x: (width - size.width) / 2, y: (height - size.height) / 2 };
  pdf.addPage([width, height]).drawImage(picture, { ...corner, ...size });
  return { hasLostAnswers: false };
}

/** Adds a stored file (see previewOf) as flat pages. It `hasLostAnswers` if its maker saved some without drawing them. */
export const appendUpload = async (pdf, { place, mediaType }) =>
  (mediaType === PDF ? appendPdf : appendPicture)(pdf, await fs.readFile(place));
