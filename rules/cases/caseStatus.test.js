import assert from "node:assert/strict";
import { test } from "node:test";
import { automaticStatus, statusesOpenTo, statusLabels } from "./caseStatus.js";

const UNFINISHED = { workflowStep: 0, missingDocuments: 3 };
const COMPLETE = { workflowStep: 4, missingDocuments: 0 };

/** Where draft, intake, preparing, ready, filed and closed each go. */
const movesOf = (progress, happening) =>
  Object.keys(statusLabels)
    .map((status) => automaticStatus({ ...progress, status }, happening))
    .join(" ");

test("an invite moves a draft to intake, and entered data moves both to preparing", () => {
  assert.equal(movesOf(UNFINISHED, "inviteSent"), "intake intake preparing preparing filed closed");
  assert.equal(movesOf(UNFINISHED, "dataEntered"), "preparing preparing preparing preparing filed closed");
});

test("a case is ready exactly while no document is missing and the workflow is at its last step", () => {
  assert.equal(movesOf(COMPLETE), "draft ready ready ready filed closed");
  assert.equal(movesOf(COMPLETE, "dataEntered"), "ready ready ready ready filed closed");
  for (const lack of [{ missingDocuments: 1 }, { workflowStep: 3 }])
    assert.equal(movesOf({ ...COMPLETE, ...lack }), "draft intake preparing preparing filed closed");
});

test("the Status dropdown offers only what this person may choose", () => {
  const offered = (isAttorney, record) => statusesOpenTo({ isAttorney }, record).join(" ");
  const closed = { ...UNFINISHED, status: "closed", statusBeforeClose: "intake" };
  assert.equal(offered(false, null), "draft intake preparing");
  assert.equal(offered(true, null), "draft intake preparing filed closed");
  assert.equal(offered(false, { ...COMPLETE, status: "draft" }), "draft intake preparing ready");
  assert.equal(offered(true, { ...COMPLETE, status: "filed" }), "filed closed");
  assert.equal(offered(true, closed), "intake closed");
  assert.equal(offered(false, closed), "closed");
});
