import { v7 as risingId } from "uuid";
import { createApi } from "../../app/src/services/api/createApi.js";
import { shareAmongTabs } from "../../app/src/services/tabs.js";
import { openWorkspace } from "../../app/src/sync/workspace.js";
import { apiClient } from "../../dev/apiClient.js";
import { startSession } from "../../server/accounts/sessions.js";
import { expireSessions } from "../../server/test/expireSessions.js";
import { createDisk } from "./disk.js";
import { weathers } from "./weather.js";

const never = () => new Promise(() => {});
const given = (values = {}) => Object.entries(values).filter(([, value]) => value !== undefined);

const requestIn = ({ method, url, params, data, headers }) => ({
  method: method.toUpperCase(),
  path: url,
  query: params,
  body: data && JSON.parse(data),
  key: headers.get("Idempotency-Key"),
  etag: headers.get("If-None-Match"),
});

async function ask(client, { method, path, query, body, key, etag }) {
  const search = new URLSearchParams(given(query));
  const headers = Object.fromEntries(given({ "Idempotency-Key": key, "If-None-Match": etag }));
  const reply = await client.send(method, search.size ? `${path}?${search}` : path, body, headers);
  const data = Buffer.isBuffer(reply.body) ? "" : reply.body;
  return { status: reply.status, headers: Object.fromEntries(reply.headers), data };
}

/**
 * The app's real sync core and API client, on a disk, a network and a clock that a test controls by replacing the
 * device's first few properties. `workspace` is there while the app is running and signed in.
 */
export function createDevice({ server, member, clock, random = () => 0.5 }) {
  let { token } = member;
  let currentRun;

  const device = {
    weather: weathers.clear,
    /** Changes a request on its way to the server. */
    rewrite: (request) => request,
    aroundStorage: (_name, call) => call(),
    clockError: 0,
    cacheBudget: undefined,
    smallestBatch: undefined,

    name: member.user.displayName,
    disk: createDisk(),
    requests: [],
    workspace: undefined,
    isRunning: () => Boolean(currentRun),
    isSignedOut: () => !token,
    start,
    kill() {
      currentRun = device.workspace = undefined;
    },
    expireSession: () => expireSessions(server.services.db, member.user),
    async signIn() {
      ({ token } = await startSession(server.services.db, member.user.id));
    },
  };

  /** Starts the app. Whatever ran before is dead from here on: its calls never return and its timers never fire. */
  async function start() {
    device.kill();
    const run = (currentRun = {});
    const ifAlive = (work) => (run === currentRun ? work() : never());
    const client = apiClient(server.origin, token);

    const onDisk = async (name, ...details) =>
      ifAlive(() => device.aroundStorage(name, async () => ifAlive(() => device.disk[name](...details))));
    const storage = {
      keys: (prefix) => onDisk("keys", prefix),
      get: (key) => onDisk("get", key),
      set: (key, text) => onDisk("set", key, text),
      async remove(keys) {
        for (const key of keys) await onDisk("remove", key);
      },
    };

    function send(request) {
      device.requests.push({ ...request, at: clock.now() });
      const deliver = (delay) =>
        clock.inAnInstant(async () => ask(client, await device.rewrite(request, client)), delay);
      return device.weather({ request, deliver, sleep: clock.sleep }).finally(() => ifAlive(() => {}));
    }

    async function onSessionEnd() {
      const workspace = await opening;
      token = device.workspace = undefined;
      await workspace.close();
      ifAlive(device.kill);
    }

    const opening = openWorkspace({
      ...shareAmongTabs(device.name, storage),
      api: createApi({
        server: "",
        token,
        onSessionEnd,
        transport: (config) => ifAlive(() => send(requestIn(config))),
      }),
      clock: {
        random,
        now: () => clock.now() + device.clockError,
        setTimeout: (work, delay) => clock.setTimeout(() => ifAlive(work), delay),
        clearTimeout: clock.clearTimeout,
      },
      // The server breaks ties by id, so random ones would give one seed several histories.
      newId: risingId,
      currentUser: () => member.user,
      cacheBudget: device.cacheBudget,
      smallestBatch: device.smallestBatch,
    });
    const workspace = await opening;
    ifAlive(() => (device.workspace = workspace));
  }

  return device;
}
