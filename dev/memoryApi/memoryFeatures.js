import { memoryAccounts } from "./memoryAccounts.js";
import { memoryCalendar } from "./memoryCalendar.js";
import { memoryCases } from "./memoryCases.js";
import { memoryWorkflow } from "./memoryWorkflow.js";
import { memoryDocuments } from "./memoryDocuments.js";

/** Each may have `routes`, `dashboard(request, caseRecord)` and `afterWrite(request, { kind, before, after })`. */
export const memoryFeatures = [memoryAccounts, memoryCases, memoryWorkflow, memoryDocuments, memoryCalendar];
