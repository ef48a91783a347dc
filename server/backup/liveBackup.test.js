import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import sql from "sql-template-tag";
import { atOnce, eventually, stopsWith } from "../test/answers.js";
import { foundFirm, needsPostgres, newInstallation } from "../test/installation.js";
import { assertNoLeftovers } from "../test/leftovers.js";
import { aPdf, upload } from "../test/testFiles.js";
import { aCase } from "../test/testServer.js";

const key = { SECRET_KEY: "a key for this test and for no other" };
const paper = await aPdf();

/** A running server with two cases that have a document each. */
async function prepare(t) {
  const installation = await newInstallation(t);
  const server = await installation.start(key);
  const client = await foundFirm(server);
  const documents = await atOnce(2, async () => {
    const { id } = await client.post("/cases", aCase());
    return (await upload(client, id, paper)).body;
  });
  return {
    installation,
    server,
    client,
    documents,
    backup: path.join(installation.settings.dataDir, "backup"),
  };
}

const addressOf = ({ caseId, id }) => `/cases/${caseId}/documents/${id}`;

test(
  "documents that are deleted while a backup runs are in it with their files",
  needsPostgres,
  async (t) => {
    const { installation, client, documents, backup } = await prepare(t);
    let backingUp;
    await installation.withServices(({ db }) =>
      db.transaction(async (tx) => {
        // This holds the backup after its moment is fixed and before it reads a file.
        await tx.rows(sql`lock table email_codes`);
        backingUp = installation.run(["backup", backup]);
        await eventually(() =>
          tx.row(
            sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
          ),
        );
        await client.delete(addressOf(documents[0]));
        await client.delete(`/cases/${documents[1].caseId}`);
      }),
    );
    const { code, output } = await backingUp;
    assert.equal(code, 0, output);
    await installation.withServices(assertNoLeftovers);

    const copy = await newInstallation(t);
    await copy.run(["restore", backup], key);
    const restored = (await copy.start(key)).as(client);
    for (const document of documents)
      assert.deepEqual(await restored.get(`${addressOf(document)}/file`), paper.bytes);
  },
);

test("a backup that cannot find the documents fails, and says so", async (t) => {
  const { installation, server, backup } = await prepare(t);
  await server.stop();
  await stopsWith(
    installation.run(["backup", backup], { FILES_DIR: `${backup}-mistyped` }),
    /lacks 2 documents/,
  );
});
