const NOTICE = "The in-memory api lists what is in a PDF. Only the real server draws its pages.";

// The standard font has few letters beyond ASCII.
const printable = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/’/g, "'")
    .replace(/[^ -~]/g, "?")
    .replace(/[\\()]/g, "\\$&");

/** The bytes of a one-page PDF. It is written by hand because pdf-lib is asynchronous, and these routes are not. */
export function listingPdf(title, lines) {
  const body = [NOTICE, "", ...lines].map((line) => `(${printable(line)}) '`).join("\n");
  const text = `BT /F 16 Tf 54 730 Td (${printable(title)}) Tj /F 10 Tf 0 -8 Td 12.5 TL\n${body}\nET`;
  const font = "<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>";
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    "<</Type/Pages/Kids[3 0 R]/Count 1>>",
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Resources<</Font<</F${font}>>>>/Contents 4 0 R>>`,
    `<</Length ${text.length}>>stream\n${text}\nendstream`,
  ];
  let file = "%PDF-1.4\n";
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [place, object] of objects.entries()) {
    index += `${String(file.length).padStart(10, "0")} 00000 n \n`;
    file += `${place + 1} 0 obj${object}\nendobj\n`;
  }
  const trailer = `trailer<</Root 1 0 R/Size ${objects.length + 1}>>\nstartxref\n${file.length}\n%%EOF\n`;
  return [...new TextEncoder().encode(file + index + trailer)];
}
