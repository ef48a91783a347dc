import { memoryAccounts } from "./memoryAccounts.js";
import { memoryCalendar } from "./memoryCalendar.js";
import { memoryCases } from "./memoryCases.js";

/** Each may have `routes`, `dashboard(request, caseRecord)` and `afterWrite(request, { kind, before, after })`. */
export const memoryFeatures = [memoryAccounts, memoryCases, memoryCalendar];
