import assert from "node:assert/strict";
import { test } from "node:test";
import { createNoteWriter } from "../../app/src/sync/noteWriter.js";
import { MINUTE, openOffice, UP_TO_DATE } from "../rig/office.js";

const TODAY = "2027-01-07";

/** The notes box of the case's Overview, with the cursor in it. */
function openNotes({ phone: { workspace }, clock, caseId }) {
  const todays = () => ({ date: TODAY, note: workspace.list("note", caseId)[0] });
  const writer = createNoteWriter({ workspace, caseId, clock, ...todays() });
  const leave = writer.start(() => {});
  workspace.onChange(() => writer.offer(todays()));
  writer.setFocused(true);
  return { ...writer, leave, append: (text) => writer.type(writer.state().text + text) };
}

test("F2: every key typed while refreshes land is kept once, also on leaving at once", async () => {
  const office = await openOffice();
  await office.networkTurns("delaysReplies");
  const notes = openNotes(office);
  const text = "Client keeps the car.  Two jobs.\n";
  for (const [place, key] of [...text].entries()) {
    await office.clock.pass(place % 5 ? 100 : 900);
    if (place % 7 === 0) await office.refresh();
    notes.append(key);
  }
  notes.leave();
  await office.clock.pass(MINUTE);
  assert.deepEqual(await office.serverNotes(), [text]);
  assert.deepEqual(office.status(), UP_TO_DATE);
});

test("what was typed just before a crash is saved when the case is opened again", async () => {
  const office = await openOffice();
  const notes = openNotes(office);
  notes.append("Saved.");
  await office.clock.pass(1000);
  notes.append(" Only typed.");
  await office.clock.pass(10);

  await office.phone.start();
  openNotes(office);
  await office.clock.pass(MINUTE);
  assert.deepEqual(await office.serverNotes(), ["Saved. Only typed."]);
});

test("a draft left over from earlier typing does not replace what was saved since", async () => {
  const { phone, clock, serverNotes, ...rest } = await openOffice();
  const notes = openNotes({ phone, clock, ...rest });
  await clock.pass(10);
  notes.append("Client");
  await clock.pass(10);
  const [key] = phone.disk.keys("drafts/");
  const leftOver = phone.disk.get(key);
  notes.append(" keeps the car.");
  await clock.pass(MINUTE);

  phone.disk.set(key, leftOver);
  await phone.start();
  openNotes({ phone, clock, ...rest });
  await clock.pass(MINUTE);
  assert.deepEqual(await serverNotes(), ["Client keeps the car."]);
});

test("text from my other device shows once I leave the box, and typing on causes no conflict", async () => {
  const office = await openOffice();
  const notes = openNotes(office);
  notes.append("Phone.");
  await office.clock.pass(1000);
  await office.me.put(`/notes/${notes.state().noteId}`, { version: 1, text: "Phone. Desk." });
  await office.refresh();
  assert.equal(notes.state().text, "Phone.");

  notes.setFocused(false);
  await office.clock.pass(10);
  notes.append(" Phone again.");
  await office.clock.pass(MINUTE);
  assert.deepEqual(await office.serverNotes(), ["Phone. Desk. Phone again."]);
});

test("a note typed across midnight stays whole, and the next one takes the new day", async () => {
  const { phone, clock, caseId, colleague } = await openOffice();
  const writer = createNoteWriter({ workspace: phone.workspace, caseId, clock, date: TODAY });
  writer.setFocused(true);
  writer.type("Before");
  writer.offer({ date: "2027-01-08" });
  writer.type("Before and after");
  writer.setFocused(false);
  await clock.pass(1000);
  assert.equal(writer.state().text, "");
  writer.type("Morning");
  await clock.pass(1000);

  const { items } = await colleague.get(`/notes?caseId=${caseId}`);
  assert.deepEqual(
    items.map(({ date, text }) => [date, text]),
    [
      [TODAY, "Before and after"],
      ["2027-01-08", "Morning"],
    ],
  );
});
