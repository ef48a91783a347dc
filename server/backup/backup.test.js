import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { startMailCatcher } from "../../dev/mailCatcher.js";
import { startPartners } from "../../dev/partners/startPartners.js";
import { stopsWith } from "../test/answers.js";
import { founder, newInstallation, signUp } from "../test/installation.js";
import { allFiles, allRows, seedRecorded } from "../test/sampleInstallation.js";
import { jsonEntry, MANIFEST, readArchive, writeArchive } from "./archive.js";
import { insertRows, listTables, refillTables, rowBatches } from "./tableSql.js";

const key = { SECRET_KEY: randomBytes(32).toString("hex") };
const FILES = { "tax returns/Peña 2026.pdf": randomBytes(300_000), empty: Buffer.alloc(0) };
const inside = ({ environment }, ...names) => path.join(environment.DATA_DIR, ...names);

const contentsOf = async (installation) => ({
  rows: (await installation.withServices(({ db }) => allRows(db))).map((row) => JSON.stringify(row)).sort(),
  files: allFiles(inside(installation, "files")).sort(),
});

// The sample firm on the embedded database, with one mail that could not be sent yet.
const source = await newInstallation({ after }, null);
const backup = inside(source, "firm.backup");
const mail = await startMailCatcher();
const partners = await startPartners();
after(partners.stop);
const original = await source.start({ ...key, ...partners.environment, SMTP_URL: mail.url });
const { sample } = await seedRecorded({ origin: original.origin, mail }).finally(() => mail.stop());
await original.as().post("/auth/sign-up", founder);
await original.stop();
for (const [name, bytes] of Object.entries(FILES)) {
  fs.mkdirSync(path.dirname(inside(source, "files", name)), { recursive: true });
  fs.writeFileSync(inside(source, "files", name), bytes);
}
const made = await source.run(["backup", backup], key);

/** A copy of the backup with changes to its manifest, less some entries, or with more. */
async function alteredBackup(name, { manifest, keeps = () => true, more = [] }) {
  const entries = [];
  for await (const entry of readArchive(backup)) {
    const [{ name, size }, bytes] = [entry.header, await buffer(entry)];
    if (name === MANIFEST) entries.push(jsonEntry(name, { ...JSON.parse(bytes), ...manifest }));
    else if (keeps(name)) entries.push({ name, size, content: [bytes] });
  }
  await writeArchive(inside(source, name), [...entries, ...more]);
  return inside(source, name);
}

async function restored(t, file, serverUrl) {
  const installation = await newInstallation(t, serverUrl);
  const { code, output } = await installation.run(["restore", file], key);
  assert.equal(code, 0, output);
  return installation;
}

test("a backup is one private file, never written over another", async () => {
  assert.equal(made.code, 0, made.output);
  assert.match(made.output, /needs the key/);
  assert.equal(fs.statSync(backup).mode & 0o077, 0);
  await stopsWith(source.run(["backup", backup]), /exists already/);
  await stopsWith(source.run(["backup", inside(source, "no/such/folder")]), /No backup was made/);
  await stopsWith(
    source.run(["backup", `${backup}2`], { DATA_DIR: inside(source, "mistyped") }),
    /nothing to back up/,
  );
});

test("a restore brings back every row, file and waiting mail, and so does a backup of that", async (t) => {
  const copy = await restored(t, backup);
  assert.deepEqual(await contentsOf(copy), await contentsOf(source));
  for (const [name, bytes] of Object.entries(FILES))
    assert.deepEqual(fs.readFileSync(inside(copy, "files", name)), bytes);

  const server = await copy.start(key);
  await server.printed(/Confirm your Quittance account/);
  const attorney = server.as(sample.attorney);
  const { id, version } = (await attorney.get("/cases")).items[0];
  await attorney.put(`/cases/${id}`, { version, trustee: "After the restore" });
  assert.match(
    JSON.stringify((await attorney.get(`/cases/${id}/history?limit=1`)).items),
    /After the restore/,
  );
  await server.stop();

  await copy.run(["backup", inside(copy, "again.backup")]);
  assert.deepEqual(
    await contentsOf(await restored(t, inside(copy, "again.backup"), null)),
    await contentsOf(copy),
  );
});

test("a restore never goes over existing rows or files, and needs the backup's key", async (t) => {
  const before = await contentsOf(source);
  const restore = ["restore", backup];
  await stopsWith(
    source.run(restore, { ...key, FILES_DIR: inside(source, "new files") }),
    /never replaces data/,
  );
  const empty = await newInstallation(t);
  await stopsWith(empty.run(restore, { ...key, FILES_DIR: inside(source, "files") }), /never replaces data/);
  assert.deepEqual(await contentsOf(source), before);
  for (const settings of [{}, { SECRET_KEY: "x".repeat(32) }])
    await stopsWith(empty.run(restore, settings), /^SECRET_KEY/);
});

test("a damaged or foreign file restores nothing, and a good one can follow it", async (t) => {
  const target = await newInstallation(t);
  const restore = (file) => target.run(["restore", file], key);
  const whole = fs.readFileSync(backup);
  const flipped = whole.map((byte, index) => (index === whole.length - 100_000 ? byte ^ 1 : byte));
  for (const bytes of [whole.subarray(0, -100_000), flipped, "Dear diary"]) {
    fs.writeFileSync(inside(source, "damaged"), bytes);
    await stopsWith(restore(inside(source, "damaged")), /was not restored/);
  }
  await stopsWith(restore(inside(source, "missing")), /was not restored/);
  await stopsWith(
    restore(await alteredBackup("stray", { more: [jsonEntry("files/../stray", 1)] })),
    /outside FILES_DIR/,
  );
  await stopsWith(
    restore(await alteredBackup("newer", { manifest: { migrations: ["999_future"] } })),
    /newer release/,
  );
  assert.deepEqual(allFiles(inside(target, "files")), []);
  assert.equal((await restore(backup)).code, 0);
});

test("a backup from a release with fewer migrations restores, and the next start brings it up to date", async (t) => {
  const older = await alteredBackup("older", {
    manifest: { migrations: ["001_accounts"], sequences: [] },
    keeps: (name) => /^tables\/installation\//.test(name),
    more: [
      jsonEntry("tables/firms/1.json", [
        `(${sample.admin.user.firmId},"Old Law",ABCDE,"2026-01-07 09:30:00+00")`,
      ]),
    ],
  });
  const server = await (await restored(t, older)).start(key);
  const client = await signUp(server);
  assert.equal((await client.post("/firms/join", { inviteCode: "ABCDE" })).name, "Old Law");
  assert.deepEqual((await client.get("/cases")).items, []);
});

test("any table that a later migration may add is copied exactly", async (t) => {
  const { withServices } = await newInstallation(t);
  await withServices(async ({ db }) => {
    await db.connection.query(`
      create table "order" (
        id bigint generated always as identity primary key, gone text, next_id bigint references "order",
        doubled bigint generated always as (id * 2) stored, "user" text[], nothing jsonb not null, bytes bytea);
      alter table "order" drop column gone;
      insert into "order" (next_id, "user", nothing, bytes)
      select n % 1200 + 1, array['', null, e'a "b", (c)\\n\\\\'], 'null', '\\x00ff' from generate_series(1, 1200) n`);
    const read = () => db.rows(sql`select * from "order" order by id`);
    const before = await read();
    await db.transaction(async (tx) => {
      const [table] = await listTables(tx);
      const batches = [];
      for await (const rows of rowBatches(tx, table)) batches.push(rows);
      await refillTables(tx, [table], () => Promise.all(batches.map((rows) => insertRows(tx, table, rows))));
    });
    assert.deepEqual(await read(), before);
  });
});
