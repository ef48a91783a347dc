import fs from "node:fs";
import path from "node:path";
import { resolveInApp } from "./expo.js";

// The legacy build also runs in browsers that are a year or two old.
const PARTS = [
  "legacy/build/pdf.min.mjs",
  "legacy/build/pdf.worker.min.mjs",
  "cmaps",
  "iccs",
  "standard_fonts",
  "wasm",
  "LICENSE",
];

/** Puts PDF.js beside the web app, which loads it when a PDF is first opened. */
export function copyPdfViewer(dist) {
  const source = path.dirname(resolveInApp("pdfjs-dist/package.json"));
  for (const part of PARTS)
    fs.cpSync(path.join(source, part), path.join(dist, "pdfjs", path.basename(part)), { recursive: true });
}
