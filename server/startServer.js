import { once } from "node:events";
import express from "express";
import { createSessionFinder } from "./accounts/sessions.js";
import { createThrottles } from "./accounts/throttles.js";
import { prepareDataDir } from "./dataDir.js";
import { openDatabase } from "./db/database.js";
import { migrate } from "./db/migrate.js";
import { features } from "./features.js";
import { apiRouter } from "./http/apiRouter.js";
import { closeGently } from "./http/closeGently.js";
import { webApp } from "./http/webApp.js";
import { createJobQueue } from "./jobs/jobQueue.js";
import { createLog } from "./log.js";
import { openSecrets } from "./secrets.js";
import { StartError } from "./settings.js";

const fromFeatures = (part) => features.flatMap((feature) => feature[part] ?? []);

async function listen(services) {
  const { settings } = services;
  const app = express().disable("x-powered-by");
  try {
    app.set("trust proxy", settings.trustProxy);
  } catch {
    throw new StartError("TRUST_PROXY must be a number of proxies, or their addresses with commas between.");
  }
  app.use("/api", apiRouter(fromFeatures("routes"), services)).use(webApp(settings));

  const server = app.listen(settings.port, settings.host);
  // Longer than proxies and phones keep an idle connection, so that none is closed just as they use it.
  server.keepAliveTimeout = 125_000;
  // Node's five minutes would cut off a large upload on a slow link.
  server.requestTimeout = 60 * 60_000;
  await once(server, "listening").catch((error) => {
    throw new StartError(`PORT ${settings.port} on HOST ${settings.host} cannot be used (${error.code}).`);
  });
  return server;
}

/** Opens the database, migrates it and serves. `stop()` lets running requests finish. */
export async function startServer(settings) {
  const log = createLog(settings.logLevel);
  const closers = [];
  async function stop() {
    while (closers.length) await closers.pop()();
  }

  prepareDataDir(settings.dataDir);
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

    const server = await listen(services);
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
