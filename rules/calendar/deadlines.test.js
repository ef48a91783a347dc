import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, daysBetween } from "../dates.js";
import { countedEventsOf } from "./caseEvents.js";
import { closureOn, countDays } from "./countDays.js";
import { countDeadline } from "./countDeadline.js";
import { meetingWindowWarning } from "./meetingWindow.js";

test("a period runs past weekends and observed holidays, in its own direction", () => {
  assert.equal(countDays("2027-01-04", 14), "2027-01-19");
  assert.equal(countDays("2027-12-17", 14), "2028-01-03");
  assert.equal(countDays("2027-02-22", -7), "2027-02-12");
  assert.equal(countDays("2020-06-05", 14), "2020-06-19");
  assert.equal(countDays("2021-06-04", 14), "2021-06-21");
});

test("a period ends on an open day, never short and at most three days long", () => {
  const periods = fc.constantFrom(-7, -1, 14, 30, 60, 70, 180, 300);
  const ends = fc.property(fc.nat(15_000), periods, (offset, days) => {
    const anchor = addDays("2000-01-01", offset);
    const date = countDays(anchor, days);
    const extra = (daysBetween(anchor, date) - days) * Math.sign(days);
    return closureOn(date) === null && extra >= 0 && extra <= 3;
  });
  fc.assert(ends, { seed: 9006, numRuns: 1000 });
});

test("a deadline gives its authority and its arithmetic", () => {
  assert.equal(
    countDeadline("schedules", { petitionDate: "2027-01-04" }).basis,
    "Rule 1007(c)(1): 14 days after the petition date (Jan 4, 2027) is Jan 18, 2027, a federal holiday, so it moves to Jan 19, 2027.",
  );
  assert.equal(countDeadline("automatic-dismissal", { petitionDate: "2027-01-06" }).date, "2027-02-20");
  const intention = (first341Date) =>
    countDeadline("statement-of-intention", { petitionDate: "2027-01-04", first341Date }).date;
  assert.deepEqual([null, "2027-01-28", "2027-02-10"].map(intention), [
    "2027-02-03",
    "2027-01-28",
    "2027-02-03",
  ]);
});

test("each kind of case gets its own deadlines", () => {
  const dates = { district: "ilnb", petitionDate: "2027-01-04", first341Date: "2027-02-08" };
  const rulesFor = (kind) => countedEventsOf({ ...dates, ...kind }).flatMap(({ rule }) => rule ?? []);
  const everyCompany = ["schedules", "attorney-fee-disclosure"];
  assert.deepEqual(rulesFor({ chapter: 7, debtorKind: "company" }), [
    ...everyCompany,
    "proof-of-claim",
    "government-proof-of-claim",
  ]);
  assert.deepEqual(rulesFor({ chapter: 11, debtorKind: "company", chapter11Kind: "subchapter_v" }), [
    ...everyCompany,
    "equity-holders-list",
    "government-proof-of-claim",
    "subchapter-v-conference",
    "subchapter-v-plan",
  ]);
  assert.equal(rulesFor({ chapter: 7, debtorKind: "individual" }).length, 14);
  assert.equal(rulesFor({ chapter: 13, debtorKind: "individual" }).length, 13);
});

test("a 341 date outside the usual window draws a warning", () => {
  const warns = (chapter) => (days) =>
    Boolean(
      meetingWindowWarning({
        chapter,
        petitionDate: "2027-01-04",
        first341Date: addDays("2027-01-04", days),
      }),
    );
  assert.deepEqual([20, 21, 40, 41].map(warns(7)), [true, false, false, true]);
  assert.deepEqual([50, 51].map(warns(13)), [false, true]);
});
