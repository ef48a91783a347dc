import { startTestServer } from "../server/test/testServer.js";
import { apiClient } from "./apiClient.js";
import { seedSampleFirm } from "./sampleFirm/seedSampleFirm.js";

/** The real server with the sample firm, on a data folder that is made anew each time so that its dates are today's. */
export async function startDemo(port) {
  const server = await startTestServer({ PORT: port });
  const clientFor = (token) => apiClient(server.origin, token);
  const installation = { clientFor, codeFor: server.mail.nextCodeFor, prefersCourtBlanks: true };
  return { ...server, sample: await seedSampleFirm(installation) };
}
