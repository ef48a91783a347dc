const IDLE_HOLD = 40;
const LONGEST_HOLD = 150;

/**
 * Runs works one at a time under the lock that `request(work)` takes. Taking it costs more than most works do, so
 * one hold serves those that follow each other closely, as when a long queue is sent.
 */
export function keptLock(request) {
  const waiting = [];
  let isServing = false;
  let onMore;

  function moreOrPause(resolve) {
    onMore = resolve;
    setTimeout(resolve, IDLE_HOLD);
  }

  async function serveForAWhile(found) {
    const end = performance.now() + LONGEST_HOLD;
    let state = found;
    do {
      const { work, resolve, reject } = waiting.shift();
      await Promise.resolve(state).then(work).then(resolve, reject);
      state = { changedElsewhere: false };
      // A hidden tab's timers run late, and other tabs would wait for them.
      if (!waiting.length && !document.hidden) await new Promise(moreOrPause);
    } while (waiting.length && performance.now() < end);
  }

  async function serveAll() {
    isServing = true;
    while (waiting.length) await request(serveForAWhile).catch((error) => waiting.shift()?.reject(error));
    isServing = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (isServing) onMore?.();
      else serveAll();
    });
}
