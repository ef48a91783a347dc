import { degrees, PageSizes, PDFDocument, rgb, StandardFonts } from "@cantoo/pdf-lib";

const [WIDTH, HEIGHT] = PageSizes.Letter;
const [LEFT, RIGHT] = [54, WIDTH - 54];
const [INK, MUTED, PALE, WHITE] = [
  rgb(0.12, 0.16, 0.22),
  rgb(0.36, 0.39, 0.45),
  rgb(0.95, 0.96, 0.97),
  rgb(1, 1, 1),
];

// The standard fonts have only Western European letters.
const plain = (text) =>
  text.replace("ł", "l").replace(/[\u0100-\u1fff]/g, (letter) => letter.normalize("NFD")[0]);

/** A one-page paper, marked as a sample. `facts` and `lines` are `[label, value]`; the last line is the total. */
export async function samplePdf({ issuer, title, color, facts, heading, lines, note, signer }) {
  const pdf = await PDFDocument.create();
  const { Helvetica, HelveticaBold, TimesRomanItalic } = StandardFonts;
  const [regular, bold, script] = [Helvetica, HelveticaBold, TimesRomanItalic].map((font) =>
    pdf.embedStandardFont(font),
  );
  const page = pdf.addPage(PageSizes.Letter);
  const accent = rgb(...color);

  const write = (text, x, y, style) =>
    page.drawText(plain(text), { x, y, size: 12, font: regular, color: INK, ...style });
  const band = (y, height, fill, x = LEFT) =>
    page.drawRectangle({ x, y, width: WIDTH - 2 * x, height, color: fill });

  band(HEIGHT - 110, 110, accent, 0);
  write(issuer, LEFT, HEIGHT - 58, { size: 24, font: bold, color: WHITE });
  write(title, LEFT, HEIGHT - 82, { size: 14, color: WHITE });

  facts.forEach(([label, value], place) => {
    const [x, y] = [LEFT + (place % 2) * 260, HEIGHT - 150 - Math.floor(place / 2) * 44];
    write(label.toUpperCase(), x, y, { size: 8, font: bold, color: MUTED });
    write(value, x, y - 17, { size: 13 });
  });

  let y = HEIGHT - 170 - Math.ceil(facts.length / 2) * 44;
  write(heading, LEFT, y, { size: 14, font: bold, color: accent });
  band((y -= 10), 1.5, accent);
  lines.forEach(([label, value], place) => {
    const font = place === lines.length - 1 ? bold : regular;
    band((y -= 28), 28, place % 2 ? PALE : WHITE);
    write(label, LEFT + 8, y + 10, { font });
    write(value, RIGHT - 8 - font.widthOfTextAtSize(value, 12), y + 10, { font });
  });

  if (note) write(note, LEFT, y - 34, { size: 11, lineHeight: 16, maxWidth: RIGHT - LEFT, color: MUTED });
  if (signer) {
    write(signer, LEFT, 150, { size: 22, font: script, color: accent });
    page.drawLine({
      start: { x: LEFT, y: 142 },
      end: { x: LEFT + 280, y: 142 },
      thickness: 0.5,
      color: MUTED,
    });
    write("Signature", LEFT, 128, { size: 9, color: MUTED });
  }
  write("SAMPLE", 130, 190, { size: 110, font: bold, opacity: 0.06, rotate: degrees(35) });
  write("Sample document. Every name, number and amount on it is made up.", LEFT, 44, {
    size: 9,
    color: MUTED,
  });
  return pdf.save();
}
