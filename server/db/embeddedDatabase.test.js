import assert from "node:assert/strict";
import fs from "node:fs";
import { constants } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { tidyJob } from "../jobs/tidyJob.js";
import { createLog } from "../log.js";
import { outageBehind } from "../outages.js";
import { readSettings } from "../settings.js";
import { eventually } from "../test/answers.js";
import { scratchStorage } from "../test/scratchStorage.js";
import { openDatabase } from "./database.js";
import { migrate } from "./migrate.js";

const { environment, remove } = await scratchStorage(null);
const [settings, log] = [readSettings(environment), createLog("silent")];
const db = await openDatabase(settings, log);
after(() => db.close().then(remove));
await db.run(sql`create table marks (mark text primary key)`);

const logFolder = path.join(settings.dataDir, "database/pg_wal");
const insert = (mark) =>
  db.transaction((tx) => tx.run(sql`insert into marks values (${mark}) on conflict do nothing`));

test("its log is flushed before each commit is answered", async (t) => {
  const { fsyncSync } = fs;
  const flushed = new Set();
  t.mock.method(fs, "fsyncSync", (descriptor) => {
    fsyncSync(descriptor);
    flushed.add(fs.fstatSync(descriptor).ino);
  });
  for (let mark = 0; mark < 20; mark++) {
    flushed.clear();
    await insert(mark);
    assert.ok(
      fs.readdirSync(logFolder).some((name) => flushed.has(fs.statSync(path.join(logFolder, name)).ino)),
    );
  }
});

test("the hourly tidying lets go of its old log", async () => {
  await migrate(db, log);
  const { name } = await db.row(sql`select pg_walfile_name(pg_switch_wal()) as name`);
  assert.ok(fs.existsSync(path.join(logFolder, name)));
  await tidyJob.run(undefined, { db, settings });
  assert.ok(!fs.existsSync(path.join(logFolder, name)));
});

for (const [call, code, cause] of [
  ["writeSync", `Unknown system error -${constants.errno.EDQUOT}`, "disk_full"],
  ["fsyncSync", "EIO", "disk_failed"],
]) {
  test(`a commit whose ${call} fails with ${code} is not acknowledged, and the next one works`, async (t) => {
    await insert(`before ${code}`);
    const { mock } = t.mock.method(fs, call, () => {
      throw Object.assign(new Error(code), { code });
    });
    const failure = await insert(code).catch(outageBehind);
    mock.restore();
    assert.equal(failure?.code, cause);

    await eventually(() =>
      insert(code).then(
        () => true,
        () => false,
      ),
    );
    assert.equal((await db.rows(sql`select from marks where mark like ${`%${code}`}`)).length, 2);
  });
}
