import { memoryAccounts } from "./memoryAccounts.js";
import { memoryCases } from "./memoryCases.js";
import { memoryDocuments } from "./memoryDocuments.js";

/** Each may have `routes`, `dashboard(request, caseRecord)` and `afterWrite(request, { kind, before, after })`. */
export const memoryFeatures = [memoryAccounts, memoryCases, memoryDocuments];
