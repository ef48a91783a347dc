import fs from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import { limits } from "../../rules/limits.js";

// One buffer for every file, so that a run of large uploads does not pile up until it is collected.
const room = Buffer.allocUnsafeSlow(limits.upload.bytes);

function read(place) {
  const descriptor = fs.openSync(place);
  try {
    return room.subarray(0, fs.readSync(descriptor, room));
  } finally {
    fs.closeSync(descriptor);
  }
}

// The parser warns with pieces of the file, which must not reach the log.
console.warn = () => {};

export default async function inspectPdf({ place }) {
  const bytes = read(place);
  try {
    // The empty password opens a file that is only locked against editing.
    const pdf = await PDFDocument.load(bytes, { password: "", updateMetadata: false, parseSpeed: Infinity });
    const pageCount = pdf.getPageCount();
    if (pageCount > limits.upload.pages) return { fault: "pages" };
    return pageCount ? { pageCount } : { fault: "damaged" };
  } catch (error) {
    return { fault: /password/i.test(error.message) ? "password" : "damaged" };
  }
}
