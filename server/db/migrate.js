import fs from "node:fs";
import path from "node:path";
import sql from "sql-template-tag";
import { StartError } from "../settings.js";

const FOLDER = path.join(import.meta.dirname, "migrations");

export const knownMigrations = fs
  .readdirSync(FOLDER)
  .map((file) => path.parse(file).name)
  .sort();

export async function appliedMigrations(db) {
  if (!(await db.row(sql`select where to_regclass('migrations') is not null`))) return [];
  return (await db.rows(sql`select name from migrations order by id`)).map(({ name }) => name);
}

/** Runs the migrations that the database lacks, or the first `count` of them. */
export async function migrate(db, log, count = Infinity) {
  const applied = await appliedMigrations(db);
  if (applied.some((name) => !knownMigrations.includes(name)))
    throw new StartError("The database was last used by a newer release of Quittance. Run that release.");
  if (applied.length === knownMigrations.length) return;

  // Loaded only when needed: under load the heap grows to four times what stays in it.
  const { runner } = await import("node-pg-migrate");
  const client = await db.connection.connect();
  try {
    await runner({
      dbClient: client,
      dir: FOLDER,
      direction: "up",
      count,
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: (message) => log.debug(message),
    });
  } finally {
    client.release();
  }
}
