import { createSessionFinder } from "./accounts/sessions.js";
import { createThrottles } from "./accounts/throttles.js";
import { prepareFolders } from "./dataDir.js";
import { openDatabase } from "./db/database.js";
import { migrate } from "./db/migrate.js";
import { features } from "./features.js";
import { closeGently } from "./http/closeGently.js";
import { listen } from "./http/listen.js";
import { createJobQueue } from "./jobs/jobQueue.js";
import { createLog } from "./log.js";
import { openSecrets } from "./secrets.js";

const fromFeatures = (part) => features.flatMap((feature) => feature[part] ?? []);

/** Opens the database, migrates it and serves. `stop()` lets running requests finish. */
export async function startServer(settings) {
  const log = createLog(settings.logLevel);
  const closers = [];
  async function stop() {
    while (closers.length) await closers.pop()();
  }

  prepareFolders(settings);
  try {
    const db = await openDatabase(settings, log);
    closers.push(db.close);
    await migrate(db, log);

    const secrets = await openSecrets(db, settings);
    const jobs = createJobQueue({ db, secrets, log });
    const throttles = createThrottles({ db, secrets, settings });
    const services = {
      settings,
      log,
      db,
      secrets,
      jobs,
      throttles,
      features,
      findSession: createSessionFinder(db),
    };
    closers.push(jobs.stop);
    await jobs.start(fromFeatures("jobs"), services);

    const server = await listen(fromFeatures("routes"), services);
    closers.push(() => closeGently(server));
    const { port } = server.address();
    // With PORT=0 the system picks the port.
    settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${port}`);
    return { port, services, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
