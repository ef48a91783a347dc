import fs from "node:fs";
import { pipeline } from "node:stream/promises";
import zlib from "node:zlib";
import tar from "tar-stream";

/*
 * A backup is a gzipped tar file that holds, in this order:
 * - quittance.json: the migrations that made its tables, its key's fingerprint and its sequences
 * - jobs.json: the work that was waiting
 * - tables/NAME/N.json: a table's rows, in batches
 * - files/…: everything in FILES_DIR
 */
export const MANIFEST = "quittance.json";
export const JOBS = "jobs.json";
export const FORMAT = 1;

export function jsonEntry(name, value) {
  const bytes = Buffer.from(JSON.stringify(value));
  return { name, size: bytes.length, content: [bytes] };
}

/** Writes each `{ name, size, content }` as it comes, and waits until the file is on the disk. */
export async function writeArchive(file, entries) {
  const archive = tar.pack();
  async function addEntries() {
    for await (const { content, ...header } of entries)
      await pipeline(content, archive.entry({ ...header, mode: 0o600 }));
    archive.finalize();
  }
  const output = fs.createWriteStream(file, { mode: 0o600, flush: true });
  // Most of the bytes are documents, which are compressed already.
  const written = pipeline(archive, zlib.createGzip({ level: zlib.constants.Z_BEST_SPEED }), output);
  addEntries().catch((error) => archive.destroy(error));
  await written;
}

/** Each entry as a stream with a `header`. The checksum is at the file's end, so only a full read is a sound one. */
export async function* readArchive(file) {
  const archive = tar.extract();
  const read = pipeline(fs.createReadStream(file), zlib.createGunzip(), archive);
  read.catch(() => {});
  yield* archive;
  await read;
}
