import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { refused, wrongFields } from "../test/answers.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { firm, admin, attorney, staff } = await server.newFirm();
const solo = await server.newUser("Sam Solo", { firmId: firm.id, role: "admin", isAttorney: true });

const move = (client, { id, version }, status) => client.send("PUT", `/cases/${id}`, { version, status });
const undoFiled = (client, { id, version }) => client.send("POST", `/cases/${id}/undo-filed`, { version });
const numbered = (status) => aCase({ caseNumber: "27-10432", status });

/** A case that the server itself moved to a status. */
async function caseAt(status) {
  const record = await attorney.post("/cases", numbered());
  await server.services.db.rows(sql`
    update cases set status = ${status}, workflow_step = ${status === "ready" ? 4 : 0}, missing_documents = 0
    where id = ${record.id}`);
  return record;
}

const TARGETS = ["draft", "intake", "preparing", "ready", "filed", "closed"];
const ATTORNEY_MAY = {
  draft: [200, 200, 200, 422, 200, 200],
  intake: [200, 200, 200, 422, 200, 200],
  preparing: [200, 200, 200, 422, 200, 200],
  ready: [422, 422, 422, 200, 200, 200],
  filed: [422, 422, 422, 422, 200, 200],
};

for (const [from, statuses] of Object.entries(ATTORNEY_MAY)) {
  test(`every move by hand from ${from}, in every role`, async () => {
    for (const [index, to] of TARGETS.entries()) {
      for (const member of [attorney, solo, admin, staff]) {
        const isBarred = !member.user.isAttorney && to !== from && ["filed", "closed"].includes(to);
        const { status, body } = await move(member, await caseAt(from), to);
        assert.equal(status, isBarred ? 403 : statuses[index], `to ${to} by ${member.user.displayName}`);
        if (status === 200 && to !== from) assert.equal(body.status, to);
      }
    }
  });
}

test("only an attorney reopens a case, and only to the status it had", async () => {
  for (const had of ["draft", "intake", "preparing", "filed"]) {
    const { body: closed } = await move(attorney, await caseAt(had), "closed");
    assert.match((await refused(move(admin, closed, had), 403)).detail, /attorney/);
    for (const other of TARGETS.filter((status) => ![had, "closed"].includes(status)))
      await refused(move(attorney, closed, other), 422);
    assert.equal((await move(attorney, closed, had)).body.status, had);
  }
});

test("the role is checked before the body and the version", async () => {
  await refused(staff.send("POST", "/cases", { status: "filed" }), 403);
  await refused(move(staff, { ...(await caseAt("draft")), version: 9 }, "closed"), 403);
});

test("a filed case keeps its number and cannot be deleted, even once closed", async () => {
  const filed = await attorney.post("/cases", numbered("filed"));
  const path = `/cases/${filed.id}`;
  for (const version of [1, 2]) {
    await refused(attorney.send("DELETE", path), 422, "case_filed");
    assert.deepEqual(await wrongFields(attorney.send("PUT", path, { version, caseNumber: null })), [
      "caseNumber",
    ]);
    await move(attorney, filed, "closed");
  }
  const { body: neverFiled } = await move(attorney, await caseAt("draft"), "closed");
  assert.equal((await staff.send("DELETE", `/cases/${neverFiled.id}`)).status, 204);
});

test("an attorney can take back a filed that was set by hand, and no other", async () => {
  const filed = await attorney.post("/cases", numbered("filed"));
  await refused(undoFiled(admin, filed), 403);
  await refused(undoFiled(attorney, { ...filed, version: 7 }), 409);
  const { body: undone } = await undoFiled(attorney, filed);
  assert.deepEqual([undone.status, undone.version], ["preparing", 2]);
  const { items } = await staff.get(`/cases/${filed.id}/history`);
  const { changes } = items.find(({ action }) => action === "undoFiled");
  assert.deepEqual(changes, [{ path: ["status"], from: "filed", to: "preparing" }]);
  await refused(undoFiled(attorney, undone), 422);

  const { body: closed } = await move(attorney, await caseAt("filed"), "closed");
  const { body: reopened } = await move(attorney, closed, "filed");
  await refused(undoFiled(attorney, reopened), 422);
});
