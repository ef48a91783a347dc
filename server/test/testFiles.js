import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { fileForm } from "../../dev/fileForm.js";

// Files for tests, as `{ name, bytes }`.

export async function aPdf({ name = "statement.pdf", pages = 1, filler = 0, security } = {}) {
  const pdf = await PDFDocument.create();
  for (let page = 1; page <= pages; page++)
    pdf.addPage().drawText(`Statement page ${page}`, { x: 50, y: 700 });
  if (filler) pdf.context.register(pdf.context.stream(randomBytes(filler)));
  if (security) pdf.encrypt(security);
  return { name, bytes: Buffer.from(await pdf.save({ useObjectStreams: false })) };
}

export async function aPdfOfSize(size) {
  const { name, bytes } = await aPdf({ filler: size - 2000 });
  return { name, bytes: Buffer.concat([bytes, Buffer.alloc(size - bytes.length, "\n")]) };
}

/** A picture of noise, so no two are alike. */
export async function aPhoto({ name = "photo.jpg", width = 60, height = 40, orientation = 1 } = {}) {
  const noise = sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
  return { name, bytes: await noise.withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer() };
}

const SAMPLES = path.join(import.meta.dirname, "../../../shared/samples/uploads");

/** Why tests of real-world files are skipped, or false. Their licences keep those files out of the repository. */
export const withoutSamples = !fs.existsSync(SAMPLES) && "There are no sample uploads beside the checkout.";

export const aSample = (name) => ({ name, bytes: fs.readFileSync(path.join(SAMPLES, name)) });

/** Gives `{ status, body }`. */
export const upload = (client, caseId, file, fields, headers) =>
  client.send("POST", `/cases/${caseId}/documents`, fileForm(client, file, fields), headers);
