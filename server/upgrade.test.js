import assert from "node:assert/strict";
import { test } from "node:test";
import sql from "sql-template-tag";
import { openDatabase } from "./db/database.js";
import { migrate } from "./db/migrate.js";
import { createLog } from "./log.js";
import { scratchStorage } from "./test/scratchStorage.js";

test("migration 013 counts each case's debts, and takes the ends of SSNs out of the history", async (t) => {
  const { environment, remove } = await scratchStorage();
  const log = createLog("error");
  const db = await openDatabase(
    { databaseUrl: environment.DATABASE_URL, dataDir: environment.DATA_DIR },
    log,
  );
  t.after(() => db.close().then(remove));
  await migrate(db, log, 12);
  const ssn = { path: ["payload", "ssn"], from: null, to: "•••-••-4321 #1" };
  const phone = { path: ["payload", "phone"], from: null, to: "312-555-4321" };
  await db.rows(sql`
    with firm as (insert into firms (name, invite_code) values ('Reed Law', 'CODE') returning id),
    made as (
      insert into cases (firm_id, id, chapter, debtor_kind, debtor_name, joint, district, status, updated_by_name)
      select id, gen_random_uuid(), 7, 'individual', 'Dana Whitfield', false, 'ilnb', 'preparing', 'Avery Reed' from firm
      returning firm_id, id),
    owed as (
      insert into debts (firm_id, case_id, id, creditor_name, amount_cents, secured, source, details, updated_by_name)
      select made.*, gen_random_uuid(), 'Clinic', 1, false, 'manual', '{}', 'Avery Reed' from made, generate_series(1, 3))
    insert into history (firm_id, case_id, kind, record_id, action, changes, author_name)
    select made.*, 'section', id || '.debtor', 'update', ${JSON.stringify([ssn, phone])}, 'Avery Reed' from made`);

  await migrate(db, log);
  assert.deepEqual(await db.rows(sql`select debt_count as debts, changes from cases, history`), [
    { debts: 3, changes: [{ ...ssn, to: "changed" }, phone] },
  ]);
});
