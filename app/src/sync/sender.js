import { backoff } from "./backoff.js";
import { batchOf, deliver } from "./delivery.js";
import { syncedKinds } from "./syncedKinds.js";

const REQUESTS_AT_ONCE = 4;
const WORTH_A_BATCH = 10;
const LONGEST_PAUSE = 60_000;
const FAILURES_UNTIL_STUCK = 2;

const laneOf = (entry) => syncedKinds[entry.kind].laneOf(entry);

/** Sends the outbox's entries until none can go. One sender runs at a time, across tabs. */
export function createSender({
  outbox,
  connection,
  tabs,
  clock,
  onServerCopy,
  onChange,
  smallestBatch = WORTH_A_BATCH,
}) {
  const troubles = new Map();
  const busyLanes = new Set();
  let requests = 0;
  let isRunning = false;
  let stopped = false;
  let lookAgain;

  function canGo(entry) {
    if (entry.refusal || busyLanes.has(laneOf(entry)) || troubles.get(entry.id)?.timer !== undefined)
      return false;
    return (
      outbox.entriesFor(entry.kind, entry.recordId)[0] === entry &&
      !syncedKinds[entry.kind].isHeldBack(entry, outbox.entriesFor)
    );
  }

  /** What the next request carries. An entry that has failed goes alone, so that it can hold up no other. */
  function nextEntries() {
    if (stopped || !connection.isOnline() || requests >= REQUESTS_AT_ONCE) return [];
    const ready = outbox.entries().filter(canGo);
    const troubled = ready.findIndex(({ id }) => troubles.has(id));
    const batch = batchOf(troubled < 0 ? ready : ready.slice(0, troubled));
    return batch.length >= smallestBatch ? batch : ready.slice(0, 1);
  }

  async function send(waiting) {
    const entries = await outbox.claim(waiting);
    if (!entries.length || stopped) return;
    const outcomes = await deliver(connection, entries);
    if (stopped) return;
    const answered = outcomes.filter(({ failure }) => !failure);
    // The server's copies are stored first, so a crash here causes only a harmless repeat.
    await Promise.all(
      answered
        .filter(({ record, refusal }) => record || !refusal)
        .map(({ entry: { kind, recordId: id, caseId }, record }) =>
          onServerCopy({ kind, id, caseId, record }),
        ),
    );
    await outbox.conclude(answered);
    for (const { entry, failure } of outcomes) {
      if (failure) retryLater([entry], failure);
      else troubles.delete(entry.id);
    }
  }

  function retryLater(entries, error) {
    // The session has ended. The entries wait in storage for their author to sign in again.
    if (error.status === 401) stopped = true;
    if (stopped || !connection.isOnline()) return;
    const trouble = { failures: (troubles.get(entries[0].id)?.failures ?? 0) + 1 };
    trouble.timer = clock.setTimeout(
      () => {
        trouble.timer = undefined;
        wake();
      },
      backoff(trouble.failures, LONGEST_PAUSE, clock),
    );
    for (const { id } of entries) troubles.set(id, trouble);
    onChange();
  }

  async function occupyLanes(entries) {
    const lanes = entries.map(laneOf);
    requests++;
    for (const lane of lanes) busyLanes.add(lane);
    await send(entries).catch((error) => retryLater(entries, error));
    for (const lane of lanes) busyLanes.delete(lane);
    requests--;
    lookAgain();
  }

  async function drain() {
    for (;;) {
      for (let entries = nextEntries(); entries.length; entries = nextEntries()) occupyLanes(entries);
      if (requests === 0) break;
      await new Promise((resolve) => (lookAgain = resolve));
    }
    isRunning = false;
  }

  function wake() {
    if (isRunning) lookAgain?.();
    else if (nextEntries().length) {
      isRunning = true;
      tabs.asOnlySender(drain);
    }
  }

  function endPauses() {
    for (const trouble of troubles.values()) trouble.timer = void clock.clearTimeout(trouble.timer);
  }

  return {
    wake,
    isStuck: (entry) => troubles.get(entry.id)?.failures >= FAILURES_UNTIL_STUCK,
    retryNow() {
      endPauses();
      wake();
    },
    stop() {
      stopped = true;
      endPauses();
    },
  };
}
