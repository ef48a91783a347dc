const LATENCY = 30;
const TIMEOUT = 15_000;

const lost = () => Promise.reject(new Error("Network Error"));

const loginPage = (status) => async () => ({
  status,
  headers: { "content-type": "text/html" },
  data: "<html><h1>Courthouse Wi-Fi</h1></html>",
});

/**
 * What a network can do with a request. `deliver(delay)` takes it to the real server after that long, and gives
 * the reply.
 */
export const weathers = {
  clear: ({ deliver }) => deliver(LATENCY),
  dropsRequests: lost,
  dropsReplies: ({ deliver }) => deliver(LATENCY).then(lost),
  delaysRequests: ({ deliver }) => deliver(3000),
  async delaysReplies({ deliver, sleep }) {
    const reply = await deliver(LATENCY);
    await sleep(3000);
    return reply;
  },
  repeatsAtOnce: ({ deliver }) => deliver(LATENCY).then(() => deliver(0)),
  repeatsLater({ deliver }) {
    deliver(9000);
    return deliver(LATENCY);
  },
  deliversAfterTimeout({ deliver, sleep }) {
    deliver(TIMEOUT + 2000);
    return sleep(TIMEOUT).then(lost);
  },
  loginPage200: loginPage(200),
  loginPage403: loginPage(403),
  serverFault: async () => ({
    status: 500,
    headers: { "quittance-api": "1" },
    data: { code: "server_fault", detail: "The server could not do that just now." },
  }),
};
