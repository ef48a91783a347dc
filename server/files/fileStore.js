import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";

/*
 * Files under FILES_DIR. A file arrives in incoming/, and is then kept at a `storagePath` that the server makes:
 * <firm>/<case or other folder>/<random id>. Each function takes the request, or the services, first.
 */

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const A_DAY = 24 * 60 * 60 * 1000;

/** Where a stored file is on disk, such as for a worker thread to read. */
export const placeOf = ({ settings }, storagePath) => path.join(settings.filesDir, storagePath);

/** A new, empty folder on the store's volume, for files on their way in. Its maker removes it. */
export async function makeIncomingFolder(services) {
  const folder = placeOf(services, `incoming/${randomUUID()}`);
  await fs.mkdir(folder, PRIVATE_FOLDER);
  return folder;
}

/** Never fails: by now the request's outcome is settled. */
export const removeFromDisk = ({ log }, place) =>
  fs
    .rm(place, { recursive: true, force: true, maxRetries: 3 })
    .catch((error) => log.warn({ error }, "file not removed"));

async function flush(place, flags) {
  const handle = await fs.open(place, flags);
  await handle.sync().finally(() => handle.close());
}

/** Waits until a file is on the disk. Called before a transaction, it spares `keepFile` the wait inside one. */
export const flushFile = (place) => flush(place, "r+");

export const newStoragePath = ({ actor }, folder) => `${actor.firmId}/${folder}/${randomUUID()}`;

/** Moves an incoming file to its place, for good if the request's transaction commits. */
export async function keepFile(request, incoming, storagePath) {
  const place = placeOf(request, storagePath);
  request.db.afterRollback(() => removeFromDisk(request, place));
  await flushFile(incoming);
  const madeFolder = await fs.mkdir(path.dirname(place), PRIVATE_FOLDER);
  await fs.rename(incoming, place);
  if (process.platform === "win32") return;
  for (const up of madeFolder ? ["..", "../..", "../../.."] : [".."]) await flush(path.join(place, up), "r");
}

/** Removes a stored file, or a folder of them, once the request's transaction has committed. */
export const dropFile = (request, storagePath) =>
  request.db.afterCommit(() => removeFromDisk(request, placeOf(request, storagePath)));

/** Removes what a process that was killed in the middle of an upload left behind. */
export const sweepIncomingJob = {
  name: "sweep-incoming-files",
  cron: "37 8 * * *",
  async run(_data, services) {
    const incoming = placeOf(services, "incoming");
    await fs.mkdir(incoming, PRIVATE_FOLDER);
    for (const name of await fs.readdir(incoming)) {
      const place = path.join(incoming, name);
      const stats = await fs.stat(place).catch(() => undefined);
      if (stats?.mtimeMs < Date.now() - A_DAY) await removeFromDisk(services, place);
    }
  },
};
