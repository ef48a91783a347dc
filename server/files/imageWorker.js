import fs from "node:fs/promises";
import sharp from "sharp";
import { HEIC, JPEG } from "../../rules/files/fileTypes.js";
import { limits } from "../../rules/limits.js";

sharp.cache(false);

const isTooLarge = ({ width, height }) => width * height > limits.upload.megapixels * 1e6;

const uprightJpeg = (image) =>
  image.rotate().flatten({ background: "white" }).jpeg({ quality: 85 }).toBuffer();

// sharp's own build cannot decode HEIC.
async function readHeic(buffer) {
  const { default: decodeHeic } = await import("heic-decode");
  const images = await decodeHeic.all({ buffer });
  try {
    if (isTooLarge(images[0])) return { fault: "pixels" };
    const { width, height, data } = await images[0].decode();
    return { preview: await uprightJpeg(sharp(data, { raw: { width, height, channels: 4 } })) };
  } finally {
    images.dispose();
  }
}

async function readImage(buffer, mediaType) {
  // Some phones write JPEGs that draw well but raise warnings.
  const image = sharp(buffer, { failOn: "truncated", limitInputPixels: false });
  const { orientation = 1, space, ...size } = await image.metadata();
  if (isTooLarge(size)) return { fault: "pixels" };
  if (mediaType !== JPEG || orientation !== 1 || space === "cmyk")
    return { preview: await uprightJpeg(image) };
  // Decoding it small shows that it is whole.
  await image.resize(64, 64, { fit: "fill" }).toBuffer();
  return {};
}

/** Checks an image. Unless it is an upright JPEG already, writes one to `previewPlace`. */
export default async function inspectImage({ place, mediaType, previewPlace }) {
  const read = mediaType === HEIC ? readHeic : readImage;
  const { fault, preview } = await read(await fs.readFile(place), mediaType).catch(() => ({
    fault: "damaged",
  }));
  if (preview) await fs.writeFile(previewPlace, preview, { mode: 0o600, flush: true });
  return { fault, pageCount: 1, previewPlace: preview && previewPlace };
}
