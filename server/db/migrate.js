import fs from "node:fs";
import path from "node:path";
import { runner } from "node-pg-migrate";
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
  if ((await appliedMigrations(db)).some((name) => !knownMigrations.includes(name)))
    throw new StartError("The database was last used by a newer release of Quittance. Run that release.");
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
