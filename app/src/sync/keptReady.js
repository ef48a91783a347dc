import { casePageRead, dashboardRead, recentCasesRead, trusteesRead } from "./reads/caseReads.js";
import { creditorsRead } from "./reads/creditorsRead.js";

/** What the device fetches without being asked. Each row may use what the rows above it brought. */
const keptReady = [
  () => [recentCasesRead, casePageRead({}), trusteesRead, creditorsRead],
  (workspace) => workspace.recentCases.ids().map(dashboardRead),
];

export async function keepReady(workspace) {
  await workspace.recentCases.reportOpens();
  for (const readsFor of keptReady) {
    for (const read of readsFor(workspace)) {
      workspace.markUsed(read);
      await workspace.refresh(read);
    }
  }
}
