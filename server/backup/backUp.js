import fs from "node:fs";
import path from "node:path";
import sql from "sql-template-tag";
import { countOf } from "../../rules/text.js";
import { openDatabase } from "../db/database.js";
import { flushToDisk } from "../db/flushToDisk.js";
import { appliedMigrations } from "../db/migrate.js";
import { BACKUP_TURN, listOwnedFiles } from "../files/fileSql.js";
import { listUnfinishedJobs } from "../jobs/jobQueue.js";
import { findKeyFingerprint } from "../secrets.js";
import { StartError } from "../settings.js";
import { FORMAT, JOBS, jsonEntry, MANIFEST, writeArchive } from "./archive.js";
import { listSequences, listTables, rowBatches } from "./tableSql.js";

const NOTHING_HERE =
  "There is nothing to back up. Run this with the DATA_DIR or DATABASE_URL that the server uses.";

async function* databaseEntries(tx, manifest) {
  yield jsonEntry(MANIFEST, { format: FORMAT, ...manifest, sequences: await listSequences(tx) });
  yield jsonEntry(JOBS, await listUnfinishedJobs(tx));
  for (const table of await listTables(tx)) {
    let batch = 0;
    for await (const rows of rowBatches(tx, table))
      yield jsonEntry(`tables/${table.name}/${++batch}.json`, rows);
  }
}

// Beside a running server, a file that no row owns can go between being listed and being read.
function unlessDeleted(error) {
  if (error.code !== "ENOENT") throw error;
}

async function* fileEntries(place, name) {
  const stats = await fs.promises.stat(place).catch(unlessDeleted);
  if (stats?.isDirectory()) {
    for (const inner of (await fs.promises.readdir(place).catch(unlessDeleted)) ?? [])
      yield* fileEntries(path.join(place, inner), `${name}/${inner}`);
  }
  const file = stats?.isFile() && (await fs.promises.open(place).catch(unlessDeleted));
  if (!file) return;
  const { size } = stats;
  try {
    yield { name, size, content: size ? file.createReadStream({ end: size - 1 }) : [] };
  } finally {
    await file.close();
  }
}

/** Returns the files that rows own and the disk lacks. */
async function writeBackup(tx, { filesDir }, file) {
  await tx.rows(sql`set transaction isolation level repeatable read, read only`);
  const migrations = await appliedMigrations(tx);
  const keyFingerprint = migrations.length && (await findKeyFingerprint(tx));
  if (!keyFingerprint) throw new StartError(NOTHING_HERE);

  const missing = new Set((await listOwnedFiles(tx)).map((storagePath) => `files/${storagePath}`));
  async function* entries() {
    yield* databaseEntries(tx, { migrations, keyFingerprint });
    // A file is on the disk before its row commits, and stays there during this turn even if its row is deleted.
    for await (const entry of fileEntries(filesDir, "files")) {
      missing.delete(entry.name);
      yield entry;
    }
  }
  await writeArchive(file, entries());
  return [...missing];
}

/** Writes the database, as it is at one moment, and the documents to a new file. The key stays out of it. */
export async function backUp(settings, file, log) {
  if (fs.existsSync(file)) throw new StartError(`${file} exists already. Choose a new name for the backup.`);
  if (path.resolve(file).startsWith(settings.filesDir + path.sep))
    throw new StartError("A backup cannot be written inside FILES_DIR.");
  if (!settings.databaseUrl && !fs.existsSync(settings.dataDir)) throw new StartError(NOTHING_HERE);

  const unfinished = `${file}.unfinished`;
  const db = await openDatabase(settings, log);
  let missing;
  try {
    missing = await db.inTurn(BACKUP_TURN, () =>
      db.transaction((tx) => writeBackup(tx, settings, unfinished)),
    );
    fs.renameSync(unfinished, file);
    flushToDisk(path.dirname(file));
  } catch (error) {
    fs.rmSync(unfinished, { force: true });
    throw error instanceof StartError ? error : new StartError(`No backup was made: ${error.message}`);
  } finally {
    await db.close();
  }
  if (missing.length) {
    throw new StartError(
      `${file} was written, but it lacks ${countOf(missing.length, "document")} that FILES_DIR ${settings.filesDir} should hold, such as ${missing[0]}.`,
    );
  }
}
