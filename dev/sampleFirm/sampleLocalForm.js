import { grayscale, PageSizes, PDFDocument, StandardFonts } from "@cantoo/pdf-lib";

const LEFT = 72;
const WIDTH = PageSizes.Letter[0] - 2 * LEFT;

const DECLARATION =
  "The debtor named above verifies that the attached list of creditors is true and complete to the best of the debtor's knowledge, and that it matches the schedules filed in this case.";

/** A made-up fillable local form, as `{ name, bytes }`. As in real ones, some of its fields have meaningless names. */
export async function sampleLocalForm() {
  const pdf = await PDFDocument.create();
  const [roman, bold] = [StandardFonts.TimesRoman, StandardFonts.TimesRomanBold].map((font) =>
    pdf.embedStandardFont(font),
  );
  const [page, form] = [pdf.addPage(PageSizes.Letter), pdf.getForm()];

  const write = (text, x, y, style) => page.drawText(text, { x, y, size: 12, font: roman, ...style });
  const centre = (text, y) =>
    write(text, LEFT + (WIDTH - bold.widthOfTextAtSize(text, 12)) / 2, y, { font: bold });
  function blank(caption, x, y, width, fieldName) {
    page.drawLine({ start: { x, y }, end: { x: x + width, y }, thickness: 0.5 });
    write(caption, x, y - 11, { size: 9 });
    const box = { x, y: y + 1, width, height: 15, borderWidth: 0, backgroundColor: undefined };
    if (fieldName) form.createTextField(fieldName).addToPage(page, box);
  }

  centre("UNITED STATES BANKRUPTCY COURT", 716);
  blank("District", 196, 688, 220, "District");
  blank("In re (debtors)", LEFT, 630, 260, "In re");
  blank("Case number", 370, 630, 170, "Case No");
  [7, 11, 13].forEach((chapter, place) => {
    const x = LEFT + place * 96;
    form.createCheckBox(`Chapter${chapter}`).addToPage(page, { x, y: 584, width: 11, height: 11 });
    write(`Chapter ${chapter}`, x + 17, 585);
  });
  centre("VERIFICATION OF CREDITOR MATRIX", 528);
  write(DECLARATION, LEFT, 494, { maxWidth: WIDTH, lineHeight: 18 });
  blank("Number of creditors", LEFT, 410, 120, "Text7");
  blank("Debtor's signature", LEFT, 340, 220);
  blank("Joint debtor's signature", 320, 340, 220);
  blank("Attorney for the debtor", LEFT, 280, 220, "Attorney Name");
  blank("Firm", 320, 280, 220, "Text9");
  write("Sample form. It is made up, and is not any court's.", LEFT, 54, { size: 9, color: grayscale(0.4) });
  return { name: "Verification of creditor matrix (sample).pdf", bytes: await pdf.save() };
}
