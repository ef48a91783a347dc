import { apiClient } from "../../dev/apiClient.js";
import { readSettings } from "../settings.js";
import { scratchStorage, withServices } from "./scratchStorage.js";
import { launchQuittance } from "./serverProcess.js";

export const needsPostgres = { skip: !process.env.TEST_DATABASE_URL && "TEST_DATABASE_URL is not set" };

/** Empty storage for the `quittance` command. It goes, with the servers on it, when the test ends. */
export async function newInstallation(t, serverUrl) {
  const { environment, remove } = await scratchStorage(serverUrl);
  const launched = [];
  t.after(() => Promise.all(launched.map((server) => server.stop("SIGKILL"))).then(remove));

  function launch(settings, options) {
    launched.push(launchQuittance({ ...environment, ...settings }, options));
    return launched.at(-1);
  }
  return {
    environment,
    settings: readSettings(environment),
    withServices: (work) => withServices(environment, work),
    launch,
    run: (args = [], settings = {}) => launch(settings, { args }).ended,
    async start(settings, options) {
      const server = launch(settings, options);
      const origin = await server.serving();
      return { ...server, origin, as: ({ token } = {}) => apiClient(origin, token) };
    },
  };
}

export const founder = {
  email: "avery@example.com",
  password: "correct horse battery",
  displayName: "Avery Reed",
};

/** Signs up with the code that a server without mail prints. */
export async function signUp(server) {
  await server.as().post("/auth/sign-up", founder);
  const [code] = await server.printed(/^\d{6}$/m);
  return server.as(await server.as().post("/auth/verify", { ...founder, code }));
}

export async function foundFirm(server) {
  const client = await signUp(server);
  await client.post("/firms", { name: "Reed Law", isAttorney: true });
  return client;
}
