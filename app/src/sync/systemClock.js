export const systemClock = {
  now: () => Date.now(),
  random: () => Math.random(),
  setTimeout: (work, delay) => setTimeout(work, delay),
  clearTimeout: (timer) => clearTimeout(timer),
};
