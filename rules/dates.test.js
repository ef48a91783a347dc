import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { calendarDateOf, formatDate, formatTypedDate, parseTypedDate } from "./dates.js";

test("a date is read month first, however it is typed", () => {
  const spellings = [
    "1/7/2027",
    "01-07-27",
    "Jan 7, 2027",
    "2027-01-07",
    "2027-1-7",
    " 1.7.27 ",
    "january 7th 2027",
    "7-Jan-27",
    "01072027",
  ];
  for (const typed of spellings) assert.equal(parseTypedDate(typed), "2027-01-07", typed);
  assert.equal(parseTypedDate("Sept. 3, 2027"), "2027-09-03");
  assert.equal(parseTypedDate("2/29/2028"), "2028-02-29");
});

test("what is no date is never guessed at", () => {
  for (const typed of [
    "",
    "13/1/2027",
    "2/29/2027",
    "4/31/27",
    "1/7",
    "1/7/202",
    "1/7/2",
    "1/7/0027",
    "soon",
    "1/7/2027 9:00",
  ])
    assert.equal(parseTypedDate(typed), null, typed);
});

test("a date reads back from both ways of showing it, in any time zone", () => {
  const anyDay = fc.date({ min: new Date("1900-01-01"), max: new Date("2099-12-31"), noInvalidDate: true });
  for (const zone of ["Pacific/Guam", "Pacific/Honolulu", "America/New_York"]) {
    process.env.TZ = zone;
    for (const instant of fc.sample(anyDay, { seed: 3, numRuns: 100 })) {
      const date = instant.toISOString().slice(0, 10);
      for (const show of [formatDate, formatTypedDate]) assert.equal(parseTypedDate(show(date)), date);
    }
  }
});

test("an instant's date is the one on the device's calendar", () => {
  process.env.TZ = "America/Chicago";
  assert.equal(calendarDateOf("2027-01-08T03:00:00Z"), "2027-01-07");
  assert.equal(calendarDateOf("2027-01-08"), "2027-01-08");
});
