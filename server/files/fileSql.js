import sql from "sql-template-tag";
import { isNobodysTurn } from "../db/database.js";

/** A backup holds this turn (db.inTurn) from before it reads the rows until it has read their files. */
export const BACKUP_TURN = "backup";

// Every table whose rows own a file.
const ownedFiles = sql`(
  select firm_id, storage_path from documents where storage_path is not null
  union all select firm_id, storage_path from firm_forms
  union all select firm_id, storage_path from packet_files) owned`;

const pathsOf = (rows) => rows.map((row) => row.storage_path);

export const listOwnedFiles = async (db) =>
  pathsOf(await db.rows(sql`select storage_path from ${ownedFiles}`));

/** A preview, whose path goes on from its picture's, belongs to the same row. */
export const isOwned = async (db, storagePath) =>
  Boolean(
    await db.row(sql`
      select from ${ownedFiles}
      where firm_id = ${storagePath.split("/")[0]} and starts_with(${storagePath}, storage_path)`),
  );

export const insertDropped = (tx, storagePath) =>
  tx.run(sql`insert into dropped_files values (${storagePath}) on conflict do nothing`);

/** None while a backup may still need them. */
export const listRemovable = async (db) =>
  pathsOf(await db.rows(sql`select storage_path from dropped_files where ${isNobodysTurn(BACKUP_TURN)}`));

export const forgetDropped = (db, storagePath) =>
  db.rows(sql`delete from dropped_files where storage_path = ${storagePath}`);
