import { backoff } from "./backoff.js";

const LONGEST_PAUSE = 8000;

/** Knows whether the server can be reached. One failed call is not enough: a health check must fail too. */
export function createConnection({ api, clock, onChange, onReconnect }) {
  let online = true;
  let lastContactAt;
  let failedChecks = 0;
  let latestCheck;
  let timer;
  let stopped = false;

  function reached() {
    clock.clearTimeout(timer);
    [latestCheck, failedChecks, lastContactAt] = [undefined, 0, clock.now()];
    if (online || stopped) return;
    online = true;
    onChange();
    onReconnect();
  }

  async function check() {
    if (stopped) return;
    clock.clearTimeout(timer);
    const thisCheck = (latestCheck = api.send({ path: "/health" }));
    try {
      await thisCheck;
      reached();
    } catch {
      if (latestCheck !== thisCheck || stopped) return;
      [latestCheck, online] = [undefined, false];
      timer = clock.setTimeout(check, backoff(++failedChecks, LONGEST_PAUSE, clock));
      onChange();
    }
  }

  return {
    check,
    isOnline: () => online,
    lastContactAt: () => lastContactAt,

    async send(call) {
      try {
        const reply = await api.send(call);
        reached();
        return reply;
      } catch (error) {
        if (error.status < 500) reached();
        else await (latestCheck?.catch(() => {}) ?? check());
        throw error;
      }
    },

    stop() {
      [stopped, online] = [true, false];
      clock.clearTimeout(timer);
    },
  };
}
