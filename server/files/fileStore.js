import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { forgetDropped, insertDropped, isOwned, listRemovable } from "./fileSql.js";

/*
 * Files under FILES_DIR. A file arrives in incoming/, and is then kept at a `storagePath` that the server makes:
 * <firm>/<case or other folder>/<random id>. Each function takes the request, or the services, first.
 *
 * A file is removed only on a record that it was dropped or is in doubt, and never just for having no row: a server
 * that is started on an older copy of the database must not destroy newer documents.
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

const warnOfLeftover = (log) => (error) => log.warn({ error }, "file not removed");

/** Tells whether it is gone, and never fails: by now the request's outcome is settled. */
export const removeFromDisk = ({ log }, place) =>
  fs.rm(place, { recursive: true, force: true, maxRetries: 3 }).then(() => true, warnOfLeftover(log));

async function flush(place, flags) {
  const handle = await fs.open(place, flags);
  await handle.sync().finally(() => handle.close());
}

/** Waits until a file is on the disk. Called before a transaction, it spares `keepFile` the wait inside one. */
export const flushFile = (place) => flush(place, "r+");

export const newStoragePath = ({ actor }, folder) => `${actor.firmId}/${folder}/${randomUUID()}`;

/** An empty file that lies in incoming/ while it is in doubt whether the row of a stored file commits. */
const markOf = (services, storagePath) => placeOf(services, `incoming/${encodeURIComponent(storagePath)}`);

async function settleDoubt(services, storagePath, { isKept }) {
  const isSettled = isKept || (await removeFromDisk(services, placeOf(services, storagePath)));
  if (isSettled) await removeFromDisk(services, markOf(services, storagePath));
}

/** Moves an incoming file to its place, for good if the request's transaction commits. */
export async function keepFile(request, incoming, storagePath) {
  const place = placeOf(request, storagePath);
  request.db.afterCommit(() => settleDoubt(request, storagePath, { isKept: true }));
  request.db.afterRollback(() => settleDoubt(request, storagePath, { isKept: false }));
  await fs.writeFile(markOf(request, storagePath), "");
  await flushFile(incoming);
  const madeFolder = await fs.mkdir(path.dirname(place), PRIVATE_FOLDER);
  await fs.rename(incoming, place);
  if (process.platform === "win32") return;
  for (const up of madeFolder ? ["..", "../..", "../../.."] : [".."]) await flush(path.join(place, up), "r");
}

async function removeDropped(services) {
  for (const storagePath of await listRemovable(services.db)) {
    const isGone = await removeFromDisk(services, placeOf(services, storagePath));
    if (isGone) await forgetDropped(services.db, storagePath);
  }
}

/** Removes a stored file, or a folder of them, once the request's transaction has committed and no backup runs. */
export function dropFile(request, storagePath) {
  insertDropped(request.db, storagePath);
  request.db.afterCommit((db) => removeDropped({ ...request, db }).catch(warnOfLeftover(request.log)));
}

/** Removes what a kill or an outage left behind, and what was kept for a backup. */
export const sweepIncomingJob = {
  name: "sweep-incoming-files",
  cron: "37 * * * *",
  async run(_data, services) {
    await removeDropped(services);
    const incoming = placeOf(services, "incoming");
    await fs.mkdir(incoming, PRIVATE_FOLDER);
    for (const name of await fs.readdir(incoming)) {
      const place = path.join(incoming, name);
      const stats = await fs.stat(place).catch(() => undefined);
      if (!stats || stats.mtimeMs > Date.now() - A_DAY) continue;
      const marked = decodeURIComponent(name);
      if (marked === name) await removeFromDisk(services, place);
      else await settleDoubt(services, marked, { isKept: await isOwned(services.db, marked) });
    }
  },
};
