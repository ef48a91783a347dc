import assert from "node:assert/strict";
import { after, test } from "node:test";
import { csvForm } from "../../dev/csvForm.js";
import { sampleProcessFile } from "../../rules/tasks/sampleProcessFile.js";
import { atOnce, refused } from "../test/answers.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);

const upload = (client, text) =>
  client.send("POST", "/imports/processes", csvForm(client, text, {}, "our_checklist.csv"));
const aDefault = (title, chapter) => ({ name: title, chapter, isDefault: true, tasks: { a: { title } } });

async function newCase(client, changes) {
  const { id } = await client.post("/cases", aCase(changes));
  return client.get(`/cases/${id}/dashboard`);
}

test("the sample file becomes a default process, whose later change or deletion leaves a case alone", async () => {
  const { admin, staff } = await server.newFirm();
  await refused(upload(staff, sampleProcessFile), 403);
  const { id, name, unusedColumns } = (await upload(admin, sampleProcessFile)).body;
  assert.deepEqual([name, unusedColumns], ["Our checklist", []]);
  await admin.put(`/processes/${id}`, {
    version: 1,
    chapter: 7,
    isDefault: true,
    documents: { a: { name: "photo id" } },
  });

  const opened = await newCase(staff, { first341Date: "2030-03-15" });
  const required = opened.documents.filter((document) => document.required).map((document) => document.name);
  assert.equal(opened.tasks.length, 7);
  assert.equal(opened.tasks.find(({ title }) => /trustee/.test(title)).dueAt, "2030-03-01T12:00:00.000Z");
  assert.deepEqual(required.slice(-3), [
    "Signed fee contract",
    "Signed intake sheet",
    "Retirement account statements",
  ]);
  assert.equal(opened.case.missingDocuments, required.length);

  await refused(admin.send("PUT", `/processes/${id}`, { version: 1, name: "Stale" }), 409);
  await admin.put(`/processes/${id}`, { version: 2, tasks: { "row-1": null, "row-2": { days: 9 } } });
  await admin.delete(`/processes/${id}`);
  assert.deepEqual(await staff.get(`/cases/${opened.case.id}/dashboard`), opened);
});

test("a chapter's default comes before the one for any chapter, and a filed case gets neither", async () => {
  const { admin, attorney } = await server.newFirm();
  await admin.post("/processes", aDefault("Any", null));
  await atOnce(3, (place) => admin.post("/processes", aDefault(`Earlier ${place}`, 13)));
  await admin.post("/processes", aDefault("Thirteen", 13));
  const titlesFor = async (changes) => (await newCase(attorney, changes)).tasks.map(({ title }) => title);
  assert.deepEqual(await titlesFor({ chapter: 13 }), ["Thirteen"]);
  assert.deepEqual(await titlesFor({ chapter: 7 }), ["Any"]);
  assert.deepEqual(await titlesFor({ status: "filed", caseNumber: "26-1" }), []);
});

test("due dates are read as people write them", async () => {
  const { admin } = await server.newFirm();
  const spellings = {
    "3,": "afterStart 3",
    "P+7,": "afterPetition 7",
    "2 weeks after filing,": "afterPetition 14",
    "-14,341 Meeting": "before341 14",
    "(5),Petition date": "beforePetition 5",
    "7.0,before the meeting of creditors": "before341 7",
    "341 meeting,": "after341 0",
  };
  const { body } = await upload(
    admin,
    `Task,Days,From,Owner\n${Object.keys(spellings)
      .map((due) => `Call,${due}`)
      .join("\n")}`,
  );
  assert.deepEqual(
    Object.values(body.tasks).map(({ due, days }) => `${due} ${days}`),
    Object.values(spellings),
  );
  assert.deepEqual(body.unusedColumns, ["Owner"]);
});

test("an unclear row refuses the whole file, and is named", async () => {
  const { admin } = await server.newFirm();
  const { detail } = await refused(
    upload(admin, "Task,Due\nCall,3\nWrite,3/4/2027\nMeet,5 business days\n,4"),
    422,
  );
  assert.match(
    detail,
    /^Row 3: “3\/4\/2027” is not clear.*\s+Row 4: “5 business days”.*\s+Row 5: Say what is to be done/,
  );
  assert.deepEqual((await admin.get("/processes")).items, []);
});
