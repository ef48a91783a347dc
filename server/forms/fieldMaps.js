import fs from "node:fs";

/*
 * maps/<form>.json lists, page by page, `"answer": [field, x, y, width, height, style]` in points from the bottom left.
 * - The answer is a dotted path into what the form's function in answers/ gives. "path=value" is a box that is
 *   ticked for that value, and "path~2" is a further line for the same text.
 * - `field` is the name of the PDF's field at that place, or null where the place was measured.
 * - `style` is a comb's number of cells, or "cover" to paint over what is printed underneath.
 */

const CAPTION_FIELDS = new Map([
  ["Debtor 1", "debtorName"],
  ["Debtor1.Name", "debtorName"],
  ["Debtor 2", "jointDebtorName"],
  ["Debtor2.Name", "jointDebtorName"],
  ["Bankruptcy District Information", "district"],
  ["Case number", "caseNumber"],
  ["Case number1", "caseNumber"],
]);

function slotsOf(entries) {
  const slots = new Map();
  for (const [key, [name, x, y, width, height, style]] of Object.entries(entries)) {
    const [answer] = key.split("~");
    const [path, tickedFor] = answer.split("=");
    if (!slots.has(answer)) slots.set(answer, { path: path.split("."), tickedFor, boxes: [] });
    slots
      .get(answer)
      .boxes.push({ name, x, y, width, height, cells: Number(style), isCovered: style === "cover" });
  }
  return [...slots.values()];
}

/** A form's map as pages of `{ path, tickedFor, boxes }`, or null when its caption is found by field names. */
export function storedMap(formId) {
  const file = new URL(`maps/${formId}.json`, import.meta.url);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file)).map(slotsOf) : null;
}

function captionMap(boxes, pageCount) {
  const pages = Array.from({ length: pageCount }, () => []);
  for (const box of boxes.filter(({ name }) => CAPTION_FIELDS.has(name))) {
    const answer = CAPTION_FIELDS.get(box.name);
    pages[box.page].push({
      path: ["caption", answer],
      boxes: [{ ...box, isCovered: answer === "district" }],
    });
  }
  const found = new Set(pages[0].map(({ path }) => path[1]));
  return [...CAPTION_FIELDS.values()].every((answer) => found.has(answer)) ? pages : null;
}

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** The map for a blank with these boxes (readBoxes), or null unless every mapped field is in its place. */
export function mapFitting(formId, boxes, pageCount) {
  const map = storedMap(formId);
  if (!map) return captionMap(boxes, pageCount);
  const isThere = (mapped, page) =>
    mapped.name === null ||
    boxes.some((box) => box.page === page && box.name === mapped.name && overlap(box, mapped));
  const fits = map.every((slots, page) =>
    slots.every((slot) => slot.boxes.every((box) => isThere(box, page))),
  );
  return fits && map.length === pageCount ? map : null;
}
