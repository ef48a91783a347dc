import { seedCalendar } from "./seedCalendar.js";
import { seedCases } from "./seedCases.js";
import { seedMembers } from "./seedMembers.js";

/** Each gets `{ attorney, staff, admin, caseIds, clientFor }`. They use only the API, real or in-memory. */
const seeders = [seedCalendar];

export async function seedSampleFirm(installation) {
  const members = await seedMembers(installation);
  const sample = { ...members, caseIds: await seedCases(members), clientFor: installation.clientFor };
  for (const seed of seeders) await seed(sample);
  return sample;
}
