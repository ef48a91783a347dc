import { PDFHexString, PDFName } from "@cantoo/pdf-lib";

/** Gives a PDF an outline of `{ title, page }`, with pages counted from 1, and opens it in readers that can. */
export function addBookmarks(pdf, marks) {
  const { context, catalog } = pdf;
  const pages = pdf.getPages();
  const root = context.nextRef();
  const refs = marks.map(() => context.nextRef());
  marks.forEach(({ title, page }, place) => {
    const neighbours = { Parent: root, Prev: refs[place - 1], Next: refs[place + 1] };
    const target = { Title: PDFHexString.fromText(title), Dest: [pages[page - 1].ref, "Fit"] };
    context.assign(refs[place], context.obj({ ...neighbours, ...target }));
  });
  context.assign(
    root,
    context.obj({ Type: "Outlines", First: refs[0], Last: refs.at(-1), Count: refs.length }),
  );
  catalog.set(PDFName.of("Outlines"), root);
  catalog.set(PDFName.of("PageMode"), PDFName.of("UseOutlines"));
}
