import { sampleCases } from "./sampleCases.js";
import { daysFromToday, weekdayFromToday } from "./sampleDates.js";

const DAYS_TO_341_MEETING = 30;

function filing(daysAgo) {
  const petitionDate = weekdayFromToday(-daysAgo);
  return {
    status: "filed",
    caseNumber: `${petitionDate.slice(2, 4)}-${18_922 - 16 * daysAgo}`,
    petitionDate,
    first341Date: weekdayFromToday(DAYS_TO_341_MEETING - daysAgo),
  };
}

/** Creates the sample cases with their notes, and returns their ids by key. */
export async function seedCases(members) {
  const { attorney } = members;
  const caseIds = {};
  for (const [key, { notes = [], filedDaysAgo, isClosed, ...fields }] of Object.entries(
    sampleCases,
  ).reverse()) {
    const { id, version } = await attorney.post("/cases", {
      ...fields,
      ...(filedDaysAgo && filing(filedDaysAgo)),
    });
    if (isClosed) await attorney.put(`/cases/${id}`, { version, status: "closed" });
    for (const [author, daysAgo, text] of notes)
      await members[author].post("/notes", { caseId: id, date: daysFromToday(-daysAgo), text });
    for (const member of [members.staff, members.admin]) await member.post(`/cases/${id}/open`);
    caseIds[key] = id;
  }
  return caseIds;
}
