/** The smallest publisher: `listen` returns the way to stop listening. */
export function createSignal() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Calls `work` once, `delay` after the first of any number of calls. */
export function gathered(work, delay, clock) {
  let timer;
  return () => {
    timer ??= clock.setTimeout(() => {
      timer = undefined;
      work();
    }, delay);
  };
}
