import { accountRoutes } from "./accounts/accountRoutes.js";
import { batchRoute } from "./batch/batchRoute.js";
import { calendarFeature } from "./calendar/calendarFeature.js";
import { caseRoutes } from "./cases/caseRoutes.js";
import { creditFeature } from "./credit/creditFeature.js";
import { debtFeature } from "./debts/debtFeature.js";
import { documentFeature } from "./documents/documentFeature.js";
import { filingFeature } from "./filing/filingFeature.js";
import { firmRoutes } from "./firms/firmRoutes.js";
import { invitationRoute } from "./firms/invitationRoute.js";
import { formFeature } from "./forms/formFeature.js";
import { historyFeature } from "./history/historyFeature.js";
import { healthRoute } from "./http/healthRoute.js";
import { importFeature } from "./imports/importFeature.js";
import { intakeFeature } from "./intake/intakeFeature.js";
import { integrationFeature } from "./integrations/integrationFeature.js";
import { tidyJob } from "./jobs/tidyJob.js";
import { mailJob } from "./mail/mailJob.js";
import { noteFeature } from "./notes/noteFeature.js";
import { packetFeature } from "./packets/packetFeature.js";
import { practiceFeature } from "./practice/practiceFeature.js";
import { processFeature } from "./processes/processFeature.js";
import { taskFeature } from "./tasks/taskFeature.js";
import { workflowFeature } from "./workflow/workflowFeature.js";

/**
 * What each feature adds to the server, all of it optional:
 * - `routes` (http/apiRouter.js) and `jobs` (jobs/jobQueue.js).
 * - `dashboard(db, actor, caseRecord)`: its part of the one answer that opens a case.
 * - `afterCaseSaved(request, { before, after })`: runs in the transaction that creates or saves a case, and
 *   returns the case if it changed it.
 * - `beforeCaseDeleted(request, caseRecord)`: runs in the transaction that deletes one, and may refuse.
 * - `partners`: see integrations/integrationFeature.js.
 */
export const features = [
  { routes: caseRoutes },
  noteFeature,
  workflowFeature,
  debtFeature,
  creditFeature,
  filingFeature,
  documentFeature,
  intakeFeature,
  calendarFeature,
  taskFeature,
  packetFeature,
  historyFeature,
  { routes: [batchRoute] },
  { routes: [healthRoute, ...accountRoutes, ...firmRoutes, invitationRoute], jobs: [mailJob, tidyJob] },
  formFeature,
  integrationFeature,
  processFeature,
  importFeature,
  practiceFeature,
];
