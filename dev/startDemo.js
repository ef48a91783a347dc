import { readSettings } from "../server/settings.js";
import { startServer } from "../server/startServer.js";
import { scratchStorage } from "../server/test/scratchStorage.js";
import { apiClient } from "./apiClient.js";
import { startMailCatcher } from "./mailCatcher.js";
import { seedSampleFirm } from "./sampleFirm/seedSampleFirm.js";

/** The real server with the sample firm, on a data folder that is made anew each time so that its dates are today's. */
export async function startDemo(port) {
  const [storage, mail] = await Promise.all([scratchStorage(), startMailCatcher()]);
  const settings = readSettings({ ...storage.environment, PORT: port, SMTP_URL: mail.url });
  const server = await startServer(settings);
  const origin = (settings.publicUrl = `http://localhost:${server.port}`);
  const sample = await seedSampleFirm({
    clientFor: (token) => apiClient(origin, token),
    codeFor: mail.nextCodeFor,
  });
  return {
    origin,
    mail,
    sample,
    async stop() {
      await server.stop();
      await Promise.all([mail.stop(), storage.remove()]);
    },
  };
}
