import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import pg from "pg";
import { openDatabase } from "../db/database.js";
import { openEmbeddedDatabase } from "../db/embeddedDatabase.js";
import { createLog } from "../log.js";
import { readSettings } from "../settings.js";

const EMPTY_DATA_DIR = path.join(import.meta.dirname, "../../node_modules/.cache/quittance-empty-database");

export const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), "quittance-"));

/** Making an embedded database takes seconds, so tests copy an empty one. */
async function copyEmptyDatabase(dataDir) {
  if (!fs.existsSync(EMPTY_DATA_DIR)) {
    const made = `${EMPTY_DATA_DIR}-${randomUUID()}`;
    fs.mkdirSync(made, { recursive: true });
    await (await openEmbeddedDatabase(made)).close();
    // Another test process may have got there first.
    await fs.promises.rename(made, EMPTY_DATA_DIR).catch(() => fs.rmSync(made, { recursive: true }));
  }
  fs.cpSync(EMPTY_DATA_DIR, dataDir, { recursive: true });
}

export async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for a new, empty installation: on the PostgreSQL server in TEST_DATABASE_URL, or else embedded. */
export async function scratchStorage(serverUrl = process.env.TEST_DATABASE_URL) {
  const environment = { DATA_DIR: scratchFolder() };
  const name = `quittance_test_${randomUUID().replaceAll("-", "")}`;
  if (serverUrl) {
    await administer(serverUrl, `create database ${name}`);
    environment.DATABASE_URL = Object.assign(new URL(serverUrl), { pathname: name }).href;
  } else {
    await copyEmptyDatabase(environment.DATA_DIR);
  }
  return {
    environment,
    async remove() {
      if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
      fs.rmSync(environment.DATA_DIR, { recursive: true });
    },
  };
}

/** Runs `work({ db, settings, log })` straight on an installation's storage. An embedded one must have no server. */
export async function withServices(environment, work) {
  const [settings, log] = [readSettings(environment), createLog("error")];
  const db = await openDatabase(settings, log);
  return work({ db, settings, log }).finally(db.close);
}
