import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { createLog } from "../log.js";
import { readSettings } from "../settings.js";
import { atOnce } from "../test/answers.js";
import { administer, scratchStorage } from "../test/scratchStorage.js";
import { openDatabase } from "./database.js";
import { migrate } from "./migrate.js";

const log = createLog("silent");
const { environment, remove } = await scratchStorage();
const { DATABASE_URL } = environment;
if (DATABASE_URL) {
  for (const habit of ["timezone = 'Asia/Kathmandu'", "datestyle = 'German'"])
    await administer(DATABASE_URL, `alter database ${new URL(DATABASE_URL).pathname.slice(1)} set ${habit}`);
}
const db = await openDatabase(readSettings(environment), log);
after(() => db.close().then(remove));
await db.run(sql`create table marks (mark integer primary key)`);

const insert = (mark) => sql`insert into marks values (${mark})`;
const isStored = async (mark) => Boolean(await db.row(sql`select from marks where mark = ${mark}`));

test("instants, dates and cents come out the same whatever the database's own habits", async () => {
  for (const instant of ["2027-01-07T09:30:00.000Z", "1900-12-31T23:59:59.500Z", "2099-06-01T00:00:00.012Z"])
    assert.deepEqual(await db.row(sql`select ${instant}::timestamptz as instant`), { instant });
  assert.deepEqual(
    await db.row(
      sql`select '2027-01-07'::date as day, 5000000000 as cents, '2027-01-07 01:00:00.123456-05'::timestamptz as fine`,
    ),
    { day: "2027-01-07", cents: 5e9, fine: "2027-01-07T06:00:00.123Z" },
  );
});

test("a transaction fails as a whole, also when the failed statement was not waited for or was caught", async () => {
  for (const fail of [
    (tx) => tx.rows(insert(1)),
    (tx) => tx.run(insert(1)),
    (tx) => tx.rows(insert(1)).catch(() => {}),
  ]) {
    const followed = [];
    const attempt = db.transaction(async (tx) => {
      tx.afterCommit(() => followed.push("commit"));
      tx.afterRollback(() => followed.push("rollback"));
      await tx.run(insert(1));
      await fail(tx);
    });
    await assert.rejects(attempt);
    assert.deepEqual([await isStored(1), followed], [false, ["rollback"]]);
  }
});

test("transactions that run together, half of them failing, each get their own rows", async () => {
  await atOnce(200, async (index) => {
    const [mark, fails] = [100 + index, index % 2 === 1];
    const attempt = db.transaction(async (tx) => {
      await tx.run(insert(mark));
      if (fails) await tx.run(insert(mark));
      return tx.row(sql`select mark from marks where mark = ${mark}`);
    });
    assert.deepEqual(await attempt.catch(({ code }) => code), fails ? "23505" : { mark });
    assert.equal(await isStored(mark), !fails);
  });
});

test("a database from a newer release is refused", async () => {
  await migrate(db, log);
  await db.run(sql`insert into migrations (name, run_on) values ('999_future', now())`);
  await assert.rejects(migrate(db, log), /newer release/);
});
