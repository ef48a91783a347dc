import { backoff } from "./backoff.js";
import { syncedKinds } from "./syncedKinds.js";

const LANES = 4;
const LONGEST_PAUSE = 60_000;
const FAILURES_UNTIL_STUCK = 2;

const isRefusal = ({ status }) => status >= 400 && status < 500 && status !== 401 && status !== 429;

/** Sends the outbox's entries until none can go. One sender runs at a time, across tabs. */
export function createSender({ outbox, connection, tabs, clock, onServerCopy, onChange }) {
  const troubles = new Map();
  const busyLanes = new Set();
  let isRunning = false;
  let stopped = false;
  let lookAgain;

  function canGo(entry) {
    const { laneOf, isHeldBack } = syncedKinds[entry.kind];
    if (entry.refusal || busyLanes.has(laneOf(entry)) || troubles.get(entry.id)?.timer !== undefined)
      return false;
    return (
      outbox.entriesFor(entry.kind, entry.recordId)[0] === entry && !isHeldBack(entry, outbox.entriesFor)
    );
  }

  const nextEntry = () =>
    !stopped && connection.isOnline() && busyLanes.size < LANES ? outbox.entries().find(canGo) : undefined;

  async function request(entry) {
    try {
      const { body } = await connection.send({ ...syncedKinds[entry.kind].callFor(entry), key: entry.id });
      return { record: entry.action === "delete" ? undefined : body };
    } catch (error) {
      if (error.status === 404 && entry.action === "delete") return {};
      if (!isRefusal(error)) throw error;
      const { status, code, detail, errors, current } = error;
      return { record: current, refusal: { status, code, detail, errors, current } };
    }
  }

  async function deliver(waiting) {
    const entry = await outbox.claim(waiting);
    if (!entry || stopped) return;
    const { record, refusal } = await request(entry);
    if (stopped) return;
    // The server's copy is stored first, so a crash here causes only a harmless repeat.
    if (record || !refusal)
      await onServerCopy({ kind: entry.kind, id: entry.recordId, caseId: entry.caseId, record });
    const landing = syncedKinds[entry.kind].landedOn(entry, record);
    await (refusal ? outbox.park(entry, refusal) : outbox.settle(entry, record?.version, landing));
    troubles.delete(entry.id);
  }

  function retryLater(entry, error) {
    // The session has ended. The entries wait in storage for their author to sign in again.
    if (error.status === 401) stopped = true;
    if (stopped || !connection.isOnline()) return;
    const trouble = { failures: (troubles.get(entry.id)?.failures ?? 0) + 1 };
    trouble.timer = clock.setTimeout(
      () => {
        trouble.timer = undefined;
        wake();
      },
      backoff(trouble.failures, LONGEST_PAUSE, clock),
    );
    troubles.set(entry.id, trouble);
    onChange();
  }

  async function occupyLane(entry) {
    const lane = syncedKinds[entry.kind].laneOf(entry);
    busyLanes.add(lane);
    await deliver(entry).catch((error) => retryLater(entry, error));
    busyLanes.delete(lane);
    lookAgain();
  }

  async function drain() {
    for (;;) {
      for (let entry = nextEntry(); entry; entry = nextEntry()) occupyLane(entry);
      if (busyLanes.size === 0) break;
      await new Promise((resolve) => (lookAgain = resolve));
    }
    isRunning = false;
  }

  function wake() {
    if (isRunning) lookAgain?.();
    else if (nextEntry()) {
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
