import { writesIn } from "../../rules/batch.js";
import { demand } from "../../rules/permissions.js";
import { invalid, Problem } from "../../rules/problems.js";
import { memoryFeatures } from "./memoryFeatures.js";
import { createMemoryRecords } from "./memoryRecords.js";

const copyOf = (value) => value && JSON.parse(JSON.stringify(value));

function memberWith(token, { sessions }) {
  if (!sessions.has(token)) throw new Problem(401, "signed_out", "Your session has ended. Sign in again.");
  return sessions.get(token);
}

/**
 * The API without a server, for screen tests and for working on the app alone. It applies the same rules/ as the
 * real one. Routes and features have the shape that they have in server/; `state` stands in for the database.
 */
export function createMemoryServer({ onCode }) {
  const state = {
    users: new Map(),
    firms: new Map(),
    sessions: new Map(),
    codes: new Map(),
    records: new Map(),
    history: [],
  };
  const answers = new Map();
  const routes = memoryFeatures
    .flatMap((feature) => feature.routes ?? [])
    .map((route) => ({
      ...route,
      pattern: new RegExp(`^${route.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`),
    }));

  function serve({ method, path, query = {}, body = {}, token, key }) {
    const route = routes.find(
      (candidate) => candidate.method === method.toLowerCase() && candidate.pattern.test(path),
    );
    if (!route) throw new Problem(404, "no_such_call", "The in-memory api has no such call.");
    const actor = (route.access ?? memberWith)(token, state);
    if (route.permission) demand(actor, route.permission);

    const fingerprint = JSON.stringify([method, path, query, body]);
    const first = key && answers.get(`${actor?.id} ${key}`);
    if (first && first.fingerprint !== fingerprint)
      throw invalid({ "Idempotency-Key": "This key was used for another request." }, "key_reused");
    if (first) return first.answer;

    const request = {
      state,
      onCode,
      actor,
      token,
      query,
      body,
      params: route.pattern.exec(path).groups,
      features: memoryFeatures,
    };
    request.records = createMemoryRecords(request);
    const result = route.handle(request);
    const answer = { status: route.status ?? 200, body: route.status === 204 ? undefined : copyOf(result) };
    if (key) answers.set(`${actor?.id} ${key}`, { fingerprint, answer });
    return answer;
  }

  /** Gives `{ status, body }` for `{ method, path, query, body, token, key }`. */
  function handle(call) {
    try {
      if (call.path !== "/batch") return serve(call);
      const writes = writesIn(call.body).map((write) => ({ ...write, token: call.token }));
      return { status: 200, body: { answers: writes.map(handle) } };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      return { status: error.status, body: copyOf({ ...error }) };
    }
  }

  return { state, handle };
}
