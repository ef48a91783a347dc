import assert from "node:assert/strict";
import { after, test } from "node:test";
import { builtInProcesses } from "../../rules/tasks/builtInProcesses.js";
import { processesFor, tasksToAdd } from "../../rules/tasks/processes.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
const { staff, attorney } = await server.newFirm();
after(server.stop);

const tasksOf = async ({ id }) => (await staff.get(`/tasks?caseId=${id}`)).items;

const apply = (client, process, record, today = "2027-01-07") =>
  Promise.all(tasksToAdd(process, record, [], today).map((task) => client.post("/tasks", task)));

test("F5: a task keeps the instant that it was given, until that is cleared", async () => {
  const { id: caseId } = await staff.post("/cases", aCase());
  const dueAt = "2027-03-01T17:30:00.000Z";
  const { id } = await staff.post("/tasks", { caseId, title: "Call the lender", dueAt, done: false });
  assert.equal((await staff.put(`/tasks/${id}`, { version: 1, done: true })).dueAt, dueAt);
  const cleared = await staff.put(`/tasks/${id}`, { version: 2, dueAt: null });
  assert.deepEqual([cleared.dueAt, cleared.done], [null, true]);
  for (const wrong of [
    { dueAt: "soon" },
    { title: "" },
    { offsetDays: 1e9 },
    { anchor: "x" },
    { id },
    { id, templateId: "ours" },
  ])
    assert.equal((await staff.send("POST", "/tasks", { caseId, title: "Call", ...wrong })).status, 422);
});

test("two devices that apply one process add each task once, and cannot pass each other's edits", async () => {
  const record = await staff.post("/cases", aCase());
  const [process] = processesFor(builtInProcesses, record);
  const [[first]] = await Promise.all([apply(staff, process, record), apply(attorney, process, record)]);
  await staff.put(`/tasks/${first.id}`, { version: 1, title: "Conflict check" });
  const [repeat] = await apply(attorney, process, record, "2027-01-20");

  const tasks = await tasksOf(record);
  assert.equal(tasks.length, 17);
  assert.equal(repeat.dueAt, "2027-01-08T12:00:00.000Z");
  assert.deepEqual(tasksToAdd(process, record, tasks, "2027-02-01"), []);
  assert.equal(
    (await attorney.send("PUT", `/tasks/${first.id}`, { version: repeat.version, title: "Mine" })).status,
    409,
  );
});

test("due dates fill in and follow their anchor, unless someone set or cleared them", async () => {
  const record = await staff.post("/cases", aCase());
  const task = (title, anchor = "petitionDate") => ({ title, anchor, offsetDays: 7 });
  const process = {
    id: "ours",
    tasks: [task("follows"), task("set"), task("cleared"), task("waits", "first341Date")],
  };
  const [, set, cleared] = await apply(staff, process, record);
  await staff.put(`/cases/${record.id}`, { version: 1, petitionDate: "2027-02-01" });
  await staff.put(`/tasks/${set.id}`, { version: 1, dueAt: "3/1/2027" });
  await staff.put(`/tasks/${cleared.id}`, { version: 1, dueAt: null });
  await staff.put(`/cases/${record.id}`, { version: 2, petitionDate: "2027-02-03" });
  await apply(staff, { id: "late", tasks: [task("fromStaleDevice")] }, record);

  const dates = Object.fromEntries(
    (await tasksOf(record)).map(({ title, dueAt }) => [title, dueAt?.slice(0, 10) ?? null]),
  );
  assert.deepEqual(dates, {
    follows: "2027-02-10",
    set: "2027-03-01",
    cleared: null,
    waits: null,
    fromStaleDevice: "2027-02-10",
  });
});
