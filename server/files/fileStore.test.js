import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { assertNoLeftovers, sweepLater } from "../test/leftovers.js";
import { allFiles, startSampleInstallation } from "../test/sampleInstallation.js";
import { aPdf, aPhoto, upload } from "../test/testFiles.js";
import { aCase } from "../test/testServer.js";
import { placeOf, sweepIncomingJob } from "./fileStore.js";

const server = await startSampleInstallation();
after(server.stop);
const { services } = server;
const { staff, firm } = await server.newFirm();

async function newCase() {
  const { id } = await staff.post("/cases", aCase());
  const folder = placeOf(services, `${firm.id}/${id}`);
  return { id, folder, filesOnDisk: () => allFiles(folder).length };
}

/** As if the process were killed just before or after each commit: nothing that should follow one happens. */
function dieAtCommit(t, { commits }) {
  const { transaction } = services.db;
  t.mock.method(services.log, "error", () => {});
  t.mock.method(services.db, "transaction", (work) =>
    transaction(async (tx) => {
      const result = await work({ ...tx, afterCommit() {}, afterRollback() {} });
      if (!commits) throw new Error("Killed.");
      return result;
    }),
  );
}

test("every file of the sample firm is known to be owned by a row", () => assertNoLeftovers(services));

test("an upload that was cut off before its commit is swept away, but not while it may be under way", async (t) => {
  const { id, filesOnDisk } = await newCase();
  dieAtCommit(t, { commits: false });
  await upload(staff, id, await aPhoto({ orientation: 6 }));
  await sweepIncomingJob.run(undefined, services);
  assert.equal(filesOnDisk(), 2);
  await assertNoLeftovers(services);
  assert.equal(filesOnDisk(), 0);
});

test("one that was cut off after its commit keeps its file and its preview", async (t) => {
  const { id, filesOnDisk } = await newCase();
  dieAtCommit(t, { commits: true });
  await upload(staff, id, await aPhoto({ orientation: 6 }));
  await assertNoLeftovers(services);
  assert.equal(filesOnDisk(), 2);
});

test("a deletion that was cut off is finished", async (t) => {
  const { id, folder, filesOnDisk } = await newCase();
  await upload(staff, id, await aPdf());
  dieAtCommit(t, { commits: true });
  await staff.delete(`/cases/${id}`);
  assert.equal(filesOnDisk(), 1);
  await sweepIncomingJob.run(undefined, services);
  assert.equal(fs.existsSync(folder), false);
});

test("a file that this database has never heard of is left alone", async (t) => {
  const { folder, filesOnDisk } = await newCase();
  fs.mkdirSync(folder);
  t.after(() => fs.rmSync(folder, { recursive: true }));
  fs.writeFileSync(path.join(folder, "newer"), "From a later copy of the database");
  fs.utimesSync(path.join(folder, "newer"), 0, 0);
  await sweepLater(services);
  assert.equal(filesOnDisk(), 1);
});
