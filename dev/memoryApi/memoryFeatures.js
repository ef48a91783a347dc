import { memoryAccounts } from "./memoryAccounts.js";
import { memoryCalendar } from "./memoryCalendar.js";
import { memoryCases } from "./memoryCases.js";
import { memoryCredit } from "./memoryCredit.js";
import { memoryDocuments } from "./memoryDocuments.js";
import { memoryFiling } from "./memoryFiling.js";
import { memoryFirms } from "./memoryFirms.js";
import { memoryImports } from "./memoryImports.js";
import { memoryIntake } from "./memoryIntake.js";
import { memoryIntegrations } from "./memoryIntegrations.js";
import { memoryOfficialForms } from "./memoryOfficialForms.js";
import { memoryPackets } from "./memoryPackets.js";
import { memoryProcesses } from "./memoryProcesses.js";
import { memoryWorkflow } from "./memoryWorkflow.js";

/** Each may have `routes`, `dashboard(request, caseRecord)` and `afterWrite(request, { kind, before, after })`. */
export const memoryFeatures = [
  memoryAccounts,
  memoryFirms,
  memoryCases,
  memoryWorkflow,
  memoryDocuments,
  memoryCalendar,
  memoryIntake,
  memoryOfficialForms,
  memoryProcesses,
  memoryImports,
  memoryIntegrations,
  memoryPackets,
  memoryCredit,
  memoryFiling,
];
