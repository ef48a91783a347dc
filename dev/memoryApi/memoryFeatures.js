import { memoryAccounts } from "./memoryAccounts.js";
import { memoryCases } from "./memoryCases.js";
import { memoryWorkflow } from "./memoryWorkflow.js";

/** Each may have `routes`, `dashboard(request, caseRecord)` and `afterWrite(request, { kind, before, after })`. */
export const memoryFeatures = [memoryAccounts, memoryCases, memoryWorkflow];
