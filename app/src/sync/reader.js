import { recordKey } from "./syncedKinds.js";

/*
 * A read describes one GET (see reads/):
 * - `key`, `path`, `query`.
 * - `group`: where its summary is stored; without one it is kept in memory only.
 * - `caseId`: set when it is about one case. A 404 then means that the case is gone.
 * - `recordsIn(reply)`: its records, as `[kind, record]` pairs.
 * - `expected(cache, reply)`: the cached records that it would hold if they were unchanged. One that it lacks is
 *   dropped or, with `recheck(record)`, looked up by another read.
 * - `summarise(reply)`: whatever else screens need from it.
 */

/** Brings reads from the server into the cache. */
export function createReader({ cache, connection, onChange }) {
  // In memory only, so that a damaged or missing snapshot is always fetched whole after a restart.
  const etags = new Map();
  const states = new Map();
  let stopped = false;

  /** Returns false when newer knowledge kept part of the reply out, or part of it is still to be looked up. */
  function apply(read, reply, askedAt) {
    const received = new Set();
    let isWhole = true;
    for (const [kind, record] of read.recordsIn?.(reply) ?? []) {
      received.add(recordKey(kind, record.id));
      const wasDroppedSince = !cache.get(kind, record.id) && cache.changedSince(kind, record.id, askedAt);
      if (wasDroppedSince) isWhole = false;
      else cache.put(kind, record);
    }
    for (const [kind, record] of read.expected?.(cache, reply) ?? []) {
      if (received.has(recordKey(kind, record.id))) continue;
      if (read.recheck) refresh(read.recheck(record));
      if (read.recheck || cache.changedSince(kind, record.id, askedAt)) isWhole = false;
      else cache.drop(kind, record.id);
    }
    cache.putSummary(read, read.summarise?.(reply) ?? {});
    return isWhole;
  }

  async function fetchInto(state, read) {
    const askedAt = (state.askedAt = cache.now());
    const isWanted = () => !stopped && state.askedAt === askedAt;
    try {
      const { status, body, etag } = await connection.send({
        path: read.path,
        query: read.query,
        etag: etags.get(read.key)?.etag,
      });
      if (!isWanted()) return;
      state.error = undefined;
      if (status !== 304) etags.set(read.key, { read, etag: apply(read, body, askedAt) ? etag : undefined });
    } catch (error) {
      if (!isWanted()) return;
      state.error = error;
      if (error.status === 404 && read.caseId && !cache.changedSince("case", read.caseId, askedAt))
        cache.dropCase(read.caseId);
    }
    state.request = undefined;
    onChange();
  }

  /** Joins a request that is under way, unless the caller needs an answer given `afresh`. Never rejects. */
  async function refresh(read, { afresh = false } = {}) {
    if (stopped || !connection.isOnline()) return;
    if (!states.has(read.key)) states.set(read.key, {});
    const state = states.get(read.key);
    if (afresh || !state.request) state.request = fetchInto(state, read);
    while (state.request && !stopped) await state.request;
  }

  return {
    refresh,
    errorOf: (read) => states.get(read.key)?.error,
    forgetEtags(isAffected) {
      for (const [key, { read }] of etags) if (isAffected(read)) etags.delete(key);
    },
    stop: () => (stopped = true),
  };
}
