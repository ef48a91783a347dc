/** Milliseconds to wait after a number of failures: doubling from a second, with jitter. */
export const backoff = (failures, longest, clock) =>
  Math.min(longest, 500 * 2 ** failures) * (0.75 + clock.random() / 2);
