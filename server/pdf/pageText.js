import { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";

/** For each page, or the first `mostPages`, its runs of text as `{ text, x, y, width }`. */
export async function readTextRuns(bytes, mostPages = Infinity) {
  const reading = getDocument({
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
    isEvalSupported: false,
  });
  try {
    const pdf = await reading.promise;
    const pages = [];
    for (let number = 1; number <= Math.min(pdf.numPages, mostPages); number++) {
      const { items } = await (await pdf.getPage(number)).getTextContent();
      const runs = items.filter(({ str }) => str.trim());
      pages.push(
        runs.map(({ str, transform, width }) => ({ text: str, x: transform[4], y: transform[5], width })),
      );
    }
    return pages;
  } finally {
    await reading.destroy();
  }
}

const touches = (left, right) =>
  Math.abs(left.y - right.y) < 1 && Math.abs(left.x + left.width - right.x) < 1;

/** A page's runs as one line of text, from the top down. */
export const inReadingOrder = (runs) =>
  runs
    .toSorted((a, b) => Math.round(b.y) - Math.round(a.y) || a.x - b.x)
    .map((run, index, all) => (index === 0 || touches(all[index - 1], run) ? run.text : ` ${run.text}`))
    .join("")
    .replace(/\s+/g, " ");
