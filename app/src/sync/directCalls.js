import { dashboardRead } from "./reads/caseReads.js";

export const NEEDS_CONNECTION = "This needs a connection.";
const HAS_UNSENT =
  "This case has changes that could not be sent. Settle them under Unsent changes, then try again.";

/** Calls that cannot be queued, such as deleting a case or filing it. */
export function createDirectCalls({ outbox, sender, connection, reader, changes }) {
  function obstacleFor(unsent) {
    if (!connection.isOnline()) return NEEDS_CONNECTION;
    return unsent.some((entry) => entry.refusal || sender.isStuck(entry)) ? HAS_UNSENT : undefined;
  }

  const allSent = (caseId) =>
    new Promise((resolve, reject) => {
      const stopListening = changes.listen(look);
      function look() {
        const unsent = outbox.entries().filter((entry) => entry.caseId === caseId);
        const obstacle = obstacleFor(unsent);
        if (unsent.length && !obstacle) return;
        stopListening();
        if (obstacle) reject(new Error(obstacle));
        else resolve();
      }
      look();
    });

  return {
    call: async (call) => (await connection.send(call)).body,

    /** Waits until the case has nothing unsent, sends what `makeCall()` then describes, and refreshes the case. */
    async callOnCase(caseId, makeCall) {
      await outbox.catchUp();
      await allSent(caseId);
      try {
        return (await connection.send(makeCall())).body;
      } finally {
        await reader.refresh(dashboardRead(caseId), { afresh: true });
      }
    },
  };
}
