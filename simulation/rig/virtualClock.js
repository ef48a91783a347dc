import { setImmediate as promisesSettled } from "node:timers/promises";

/** Time that passes only when asked to, one timer after another, so that the same seed gives the same history. */
export function createVirtualClock() {
  const timers = new Set();
  let now = Date.UTC(2027, 0, 7, 15);

  function schedule(work, delay, isAwaited) {
    const timer = { work, isAwaited, due: now + delay };
    timers.add(timer);
    return timer;
  }

  function earliestUntil(end) {
    let earliest;
    for (const timer of timers) if (timer.due <= end && !(earliest?.due <= timer.due)) earliest = timer;
    return earliest;
  }

  return {
    now: () => now,
    setTimeout: (work, delay) => schedule(work, delay, false),
    clearTimeout: (timer) => timers.delete(timer),
    sleep: (delay) => new Promise((resolve) => schedule(resolve, delay, false)),
    /** For work on the real server: time stands still until it is done. */
    inAnInstant: (work, delay = 0) =>
      new Promise((resolve) => schedule(() => work().then(resolve), delay, true)),

    async pass(duration) {
      const end = now + duration;
      await promisesSettled();
      for (let timer = earliestUntil(end); timer; timer = earliestUntil(end)) {
        timers.delete(timer);
        now = timer.due;
        const result = timer.work();
        if (timer.isAwaited) await result;
        await promisesSettled();
      }
      now = end;
    },
  };
}
