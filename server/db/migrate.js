import path from "node:path";
import { runner } from "node-pg-migrate";
import { StartError } from "../settings.js";

export async function migrate(db, log) {
  const client = await db.connection.connect().catch((error) => {
    throw new StartError(`DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });
  try {
    await runner({
      dbClient: client,
      dir: path.join(import.meta.dirname, "migrations"),
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: (message) => log.debug(message),
    });
  } finally {
    client.release();
  }
}
