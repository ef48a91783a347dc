import { once } from "node:events";

const GRACE_MS = 20_000;

/** Takes no new connections, and ends each open one once its request is answered. */
export async function closeGently(server) {
  server.prependListener("request", (_req, res) => res.setHeader("Connection", "close"));
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}
