import { limits } from "../../../rules/limits.js";
import { syncedKinds } from "./syncedKinds.js";

// Little enough to cross a weak link before the call times out.
const BATCH_CHARACTERS = 30_000;

const callFor = (entry) => ({ ...syncedKinds[entry.kind].callFor(entry), key: entry.id });

const isRefusal = ({ status }) => status >= 400 && status < 500 && status !== 401 && status !== 429;

const accepted = (entry, body) => ({ entry, record: entry.action === "delete" ? undefined : body });

function notAccepted(entry, error) {
  if (error.status === 404 && entry.action === "delete") return { entry };
  if (!isRefusal(error)) return { entry, failure: error };
  const { status, code, detail, errors, current } = error;
  return { entry, record: current, refusal: { status, code, detail, errors, current } };
}

/** The first of some entries that fit in one request. */
export function batchOf(entries) {
  const batch = [];
  let characters = 0;
  for (const entry of entries) {
    const { upload, body = {} } = callFor(entry);
    if (upload) continue;
    characters += JSON.stringify(body).length;
    if (characters > BATCH_CHARACTERS || batch.push(entry) === limits.writesInBatch) break;
  }
  return batch;
}

/**
 * Sends entries in one request. Gives `{ entry }` for each, with the server's `record` if it has one, and a `refusal`
 * or a `failure` to try again. Throws when a whole batch got no answers.
 */
export async function deliver(connection, entries) {
  if (entries.length === 1) {
    const [entry] = entries;
    return connection.send(callFor(entry)).then(
      ({ body }) => [accepted(entry, body)],
      (error) => [notAccepted(entry, error)],
    );
  }
  const reply = await connection.send({
    method: "POST",
    path: "/batch",
    body: { writes: entries.map(callFor) },
  });
  return reply.body.answers.map(({ status, body }, place) =>
    (status < 400 ? accepted : notAccepted)(entries[place], body),
  );
}
