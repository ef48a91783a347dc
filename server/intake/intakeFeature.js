import { intakeSummary } from "../../rules/intake/intakeRequest.js";
import { answersInReply } from "../../rules/intake/questionnaire.js";
import { importRoutes } from "./importRoutes.js";
import { findIntakeSummary } from "./intakeSql.js";
import { linkRoutes } from "./linkRoutes.js";
import { portalRoutes } from "./portalRoutes.js";
import { requestedIntake } from "./requestedIntake.js";

async function readIntake(request) {
  const { intake } = await requestedIntake(request);
  return { ...intakeSummary(intake), answers: answersInReply(intake.answers) };
}

export const intakeFeature = {
  routes: [
    { method: "get", path: "/intake/:id", handle: readIntake },
    ...portalRoutes,
    ...importRoutes,
    ...linkRoutes,
  ],
  dashboard: async (db, actor, { id }) => ({ intake: (await findIntakeSummary(db, actor, id)) ?? null }),
};
