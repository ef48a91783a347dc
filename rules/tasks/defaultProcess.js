import { remembered } from "../calendar/remembered.js";
import { wallClockOf } from "../calendar/zones.js";
import { wasFiled } from "../cases/caseStatus.js";
import { MINUTE } from "../dates.js";
import { districtById } from "../districts.js";
import { documentsNowNeeded } from "../documents/defaultDocuments.js";
import { documentsToAdd, tasksToAdd } from "./processes.js";
import { asProcess } from "./processKind.js";

const dateIn = remembered((timeZone, minute) => wallClockOf(minute * MINUTE, timeZone).date);

/**
 * The `tasks` and `documents` that a new case gets from the firm's default process for its chapter or, failing
 * that, for any chapter. A case that arrives filed or closed gets none.
 */
export function defaultWork(firmProcesses, newCase, now) {
  const defaultFor = (chapter) => firmProcesses.find((each) => each.isDefault && each.chapter === chapter);
  const chosen = defaultFor(newCase.chapter) ?? defaultFor(null);
  if (!chosen || wasFiled(newCase) || newCase.status === "closed") return { tasks: [], documents: [] };
  const process = asProcess(chosen);
  const today = dateIn(districtById(newCase.district).timeZone, Math.floor(now / MINUTE));
  return {
    tasks: tasksToAdd(process, newCase, [], today),
    documents: documentsToAdd(process, newCase, documentsNowNeeded(null, newCase)),
  };
}
