import { casesDueSoon, forgetOldEvents, refreshAgenda } from "./keptAgenda.js";
import { casePageRead, dashboardRead, recentCasesRead, trusteesRead } from "./reads/caseReads.js";
import { creditorsRead } from "./reads/creditorsRead.js";
import { agendaSpan } from "./reads/eventReads.js";
import { processesRead } from "./reads/processesRead.js";

/** What the device fetches without being asked, most wanted first. A row may use the agenda and the rows above it. */
const keptReady = [
  () => [recentCasesRead, casePageRead({}), trusteesRead, creditorsRead, processesRead],
  (workspace) => workspace.recentCases.ids().map(dashboardRead),
  (workspace) => casesDueSoon(workspace).map(dashboardRead),
];

export async function keepReady(workspace) {
  await Promise.all([workspace.recentCases.reportOpens(), refreshAgenda(workspace)]);
  forgetOldEvents(workspace);
  const wanted = [agendaSpan()];
  for (const readsFor of keptReady) {
    const reads = readsFor(workspace).filter(({ key }) => !wanted.some((read) => read.key === key));
    wanted.push(...reads);
    // A full cache drops the least recently used, so the most wanted are marked last.
    for (const read of [...wanted].reverse()) workspace.markUsed(read);
    for (const read of reads) await workspace.refresh(read);
  }
}
