import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { allPages, atOnce, idsOf, refused, statusCounts, wrongFields } from "../test/answers.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { attorney, staff } = await server.newFirm();

const newCaseId = async () => (await staff.post("/cases", aCase())).id;

test("a note keeps its author, day, case and spacing, and its saves are in the case's history", async () => {
  const caseId = await newCaseId();
  const note = await staff.post("/notes", {
    caseId,
    date: "2027-01-05",
    text: " One\r\n\tTwo ",
    authorName: "Nobody",
  });
  assert.deepEqual([note.text, note.date, note.authorName], [" One\n\tTwo ", "2027-01-05", "Jordan Bell"]);

  const path = `/notes/${note.id}`;
  const saved = await attorney.put(path, {
    version: 1,
    text: "Three",
    caseId: await newCaseId(),
    date: "2027-01-06",
  });
  assert.deepEqual(saved, {
    ...note,
    text: "Three",
    version: 2,
    updatedAt: saved.updatedAt,
    updatedByName: "Avery Reed",
  });
  const dashboard = await staff.get(`/cases/${caseId}/dashboard`);
  assert.deepEqual([dashboard.case.version, dashboard.case.status, dashboard.notes], [1, "draft", [saved]]);

  await refused(staff.send("DELETE", `${path}?version=1`), 409);
  await staff.delete(`${path}?version=2`);
  await refused(staff.send("PUT", path, { version: 2, text: "Late" }), 404);
  const history = (await allPages(staff, `/cases/${caseId}/history`)).filter(({ kind }) => kind === "note");
  assert.deepEqual(
    history.map(({ action, changes }) => [action, changes.at(-1).from, changes.at(-1).to]),
    [
      ["delete", "Three", null],
      ["update", note.text, "Three"],
      ["create", null, note.text],
    ],
  );
});

test("a note needs one of the firm's cases, and holds 50,000 characters", async () => {
  for (const caseId of [undefined, "nonsense", 7, randomUUID()])
    assert.deepEqual(await wrongFields(staff.send("POST", "/notes", { caseId, text: "Hello" })), ["caseId"]);
  const [caseId, text] = [await newCaseId(), "🙂".repeat(50_000)];
  assert.equal((await staff.post("/notes", { caseId, text })).text, text);
  assert.match(
    (await refused(staff.send("POST", "/notes", { caseId, text: `${text}!` }), 422)).detail,
    /50,000/,
  );
});

test("a case's notes come in pages", async () => {
  const caseId = await newCaseId();
  const notes = await atOnce(5, (index) => staff.post("/notes", { caseId, text: `Note ${index}` }));
  assert.deepEqual(
    idsOf(await allPages(attorney, "/notes", { caseId, limit: 2 })).sort(),
    idsOf(notes).sort(),
  );
});

test("of 20 simultaneous saves of a note, exactly one succeeds", async () => {
  const { id } = await staff.post("/notes", { caseId: await newCaseId(), text: "Base" });
  const answers = await atOnce(20, (index) =>
    staff.send("PUT", `/notes/${id}`, { version: 1, text: `No. ${index}` }),
  );
  assert.deepEqual(statusCounts(answers), { 200: 1, 409: 19 });
});
