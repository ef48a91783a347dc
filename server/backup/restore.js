import fs from "node:fs";
import path from "node:path";
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { prepareFolders } from "../dataDir.js";
import { openDatabase } from "../db/database.js";
import { flushFolderToDisk } from "../db/flushToDisk.js";
import { appliedMigrations, knownMigrations, migrate } from "../db/migrate.js";
import { features } from "../features.js";
import { createJobQueue } from "../jobs/jobQueue.js";
import { findKeyFingerprint, fittingKey, lockInstallation } from "../secrets.js";
import { StartError } from "../settings.js";
import { FORMAT, JOBS, MANIFEST, readArchive } from "./archive.js";
import { insertRows, listTables, refillTables, setSequence } from "./tableSql.js";

const inUse = () =>
  new StartError(
    "This database has been used, and a restore never replaces data. Name a new DATA_DIR, or a new database in DATABASE_URL.",
  );

const beginsWith = (names, start) => start.every((name, index) => names[index] === name);

async function readManifest(entries) {
  const { value: entry } = await entries.next();
  if (entry?.header.name !== MANIFEST) throw new Error("it is not a Quittance backup");
  const manifest = await json(entry);
  if (manifest.format > FORMAT || !beginsWith(knownMigrations, manifest.migrations))
    throw new StartError(
      "This backup was made by a newer release of Quittance. Restore it with that release.",
    );
  return manifest;
}

/** Makes the tables as they were in the backup's release. The empty ones of a restore that failed will do. */
async function makeTables(db, { migrations }, log) {
  const applied = await appliedMigrations(db);
  if (!beginsWith(migrations, applied)) throw inUse();
  if (applied.length ? await findKeyFingerprint(db) : (await listTables(db)).length) throw inUse();
  await migrate(db, log, migrations.length - applied.length);
}

async function restoreFile(entry, filesDir, steps) {
  const file = path.join(filesDir, ...steps);
  if (!file.startsWith(filesDir + path.sep)) throw new Error("it names a file outside FILES_DIR");
  await fs.promises.mkdir(path.dirname(file), { recursive: true });
  await pipeline(entry, fs.createWriteStream(file, { flags: "wx" }));
}

async function restoreEntries(tx, entries, { tables, jobs, filesDir }) {
  for await (const entry of entries) {
    const [part, ...steps] = entry.header.name.split("/");
    const table = part === "tables" && tables.find(({ name }) => name === steps[0]);
    if (table) await insertRows(tx, table, await json(entry));
    else if (part === JOBS) await jobs.putBack(tx, await json(entry));
    else if (part === "files") await restoreFile(entry, filesDir, steps);
    else throw new Error(`it holds ${entry.header.name}, which is no part of a backup`);
  }
  flushFolderToDisk(filesDir);
}

/** All of it or nothing: the rows commit only once the files are on the disk, and a failure removes the files. */
const fill = (db, manifest, entries, { jobs, filesDir }) =>
  db.transaction(async (tx) => {
    // A server may have been started on the new tables meanwhile.
    if (await lockInstallation(tx)) throw inUse();
    tx.afterRollback(() => {
      for (const name of fs.readdirSync(filesDir)) fs.rmSync(path.join(filesDir, name), { recursive: true });
    });
    const tables = await listTables(tx);
    await refillTables(tx, tables, () => restoreEntries(tx, entries, { tables, jobs, filesDir }));
    for (const sequence of manifest.sequences) await setSequence(tx, sequence);
  });

/** Brings a backup back into a new installation. The next start migrates it to this release. */
export async function restore(settings, file, log) {
  const { filesDir } = settings;
  const entries = readArchive(file);
  let db;
  try {
    const manifest = await readManifest(entries);
    fittingKey(settings, manifest.keyFingerprint, "backup");
    prepareFolders(settings);
    if (fs.readdirSync(filesDir).length)
      throw new StartError(`FILES_DIR ${filesDir} is not empty, and a restore never replaces data.`);

    db = await openDatabase(settings, log);
    await makeTables(db, manifest, log);
    const jobs = createJobQueue({ db, log, isIdle: true });
    await jobs.start(features.flatMap((feature) => feature.jobs ?? []));
    await fill(db, manifest, entries, { jobs, filesDir }).finally(jobs.stop);
  } catch (error) {
    throw error instanceof StartError ? error : new StartError(`${file} was not restored: ${error.message}`);
  } finally {
    await entries.return();
    await db?.close();
  }
}
