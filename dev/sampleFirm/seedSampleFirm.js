import { seedCalendar } from "./seedCalendar.js";
import { seedCases } from "./seedCases.js";
import { seedCredit } from "./seedCredit.js";
import { seedDocuments } from "./seedDocuments.js";
import { seedFiling } from "./seedFiling.js";
import { seedFirmSettings } from "./seedFirmSettings.js";
import { seedForms } from "./seedForms.js";
import { seedIntakes } from "./seedIntakes.js";
import { seedMembers } from "./seedMembers.js";
import { seedPackets } from "./seedPackets.js";
import { seedWorkflow } from "./seedWorkflow.js";

/** Each gets `{ attorney, staff, admin, caseIds, clientFor }`. They use only the API, real or in-memory. */
const seeders = [
  seedFiling,
  seedWorkflow,
  seedDocuments,
  seedCalendar,
  seedIntakes,
  seedFirmSettings,
  seedPackets,
  seedCredit,
];

export async function seedSampleFirm(installation) {
  const members = await seedMembers(installation);
  const [caseIds] = await Promise.all([seedCases(members), seedForms(members, installation)]);
  const sample = { ...members, caseIds, clientFor: installation.clientFor };
  for (const seed of seeders) await seed(sample);
  return sample;
}
