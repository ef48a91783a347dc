import {
  PDFArray,
  PDFCheckBox,
  PDFDict,
  PDFDocument,
  PDFDropdown,
  PDFName,
  PDFObjectCopier,
  PDFRadioGroup,
  PDFTextField,
} from "@cantoo/pdf-lib";

// A PDF's own fields clip long values and share them between questions, so they serve only as a map of rectangles.

/** The empty password opens a file that is only locked against editing. */
export const openPdf = (bytes) =>
  PDFDocument.load(bytes, { password: "", updateMetadata: false, parseSpeed: Infinity });

function kindOf(field) {
  if (field instanceof PDFTextField || field instanceof PDFDropdown) return "text";
  return field instanceof PDFCheckBox || field instanceof PDFRadioGroup ? "tick" : null;
}

/** Every box that takes a value: `{ name, kind: "text" | "tick", page, x, y, width, height }`, and a comb's `cells`. */
export function readBoxes(source) {
  const pageOf = new Map(
    source
      .getPages()
      .flatMap(({ node }, page) =>
        (node.Annots()?.asArray() ?? []).map((ref) => [source.context.lookup(ref), page]),
      ),
  );
  const boxesOf = (field) =>
    field.acroField.getWidgets().map((widget) => {
      const { x, y, width, height } = widget.getRectangle();
      return {
        name: field.getName(),
        kind: kindOf(field),
        page: pageOf.get(widget.dict),
        x: Math.min(x, x + width),
        y: Math.min(y, y + height),
        width: Math.abs(width),
        height: Math.abs(height),
        cells: field.isCombed?.() ? field.getMaxLength() : undefined,
      };
    });
  return source
    .getForm()
    .getFields()
    .filter(kindOf)
    .flatMap(boxesOf)
    .filter(({ page }) => page !== undefined);
}

/**
 * Returns `addPage(index)`, which adds that page of `source` to `pdf` without its fields and buttons, ready to be
 * drawn on. A page that is added again shares the content of its first copy.
 */
export function flatPages(pdf, source) {
  const { context } = pdf;
  const copier = PDFObjectCopier.for(source.context, context);
  return (index) => {
    const original = source.getPage(index).node;
    const page = pdf.addPage();
    const { node } = page;
    for (const name of ["MediaBox", "CropBox", "Rotate", "Group", "Resources", "Contents"]) {
      const entry = original.getInheritableAttribute(PDFName.of(name));
      if (entry) node.set(PDFName.of(name), copier.copy(entry));
    }
    // Drawing adds to these lists, so each copy needs its own.
    const resources = node.Resources().clone();
    for (const [name] of resources.entries()) {
      if (resources.lookup(name) instanceof PDFDict) resources.set(name, resources.lookup(name).clone());
    }
    node.set(PDFName.Resources, resources);
    const streams =
      node.Contents() instanceof PDFArray ? node.Contents().asArray() : [node.get(PDFName.Contents)];
    const [save, restore] = [
      context.getPushGraphicsStateContentStream(),
      context.getPopGraphicsStateContentStream(),
    ];
    node.set(PDFName.Contents, context.obj([save, ...streams.filter(Boolean), restore]));
    return page;
  };
}
