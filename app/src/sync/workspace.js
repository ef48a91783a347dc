import { createCache } from "./cache.js";
import { createConnection } from "./connection.js";
import { createDecisions } from "./decisions.js";
import { createDirectCalls } from "./directCalls.js";
import { createDrafts } from "./drafts.js";
import { createEditor } from "./editor.js";
import { createOutbox } from "./outbox.js";
import { createReader } from "./reader.js";
import { dashboardRead } from "./reads/caseReads.js";
import { createRecentCases } from "./recentCases.js";
import { createSender } from "./sender.js";
import { createShelf } from "./shelf.js";
import { createSignal, gathered } from "./signal.js";
import { storageUnder } from "./storedValues.js";
import { groupsNeededBy } from "./syncedKinds.js";
import { syncStatus } from "./syncStatus.js";
import { createViews } from "./views.js";

// Background work tells screens and other tabs in bursts, so that a long queue does not redraw for every entry.
const REDRAW_DELAY = 40;
const CATCH_UP_DELAY = 150;

const madeHereMark = (caseId) => ({ key: `made-here/${caseId}`, group: caseId });

/**
 * One user's data on one device: the cache, the outbox and the sender, wired together. It has no React in it.
 *
 * - `storage`: see storedValues.js.
 * - `api.send({ method, path, query, body, key, etag })` gives `{ status, body, etag }`, or throws; an error has a
 *   `status` only when this API answered.
 * - `tabs`: see services/tabs.js.
 * - `clock`: `now`, `random`, `setTimeout` and `clearTimeout`.
 */
export async function openWorkspace({
  storage,
  api,
  tabs,
  clock,
  newId,
  currentUser,
  readOnly = false,
  cacheBudget,
  smallestBatch,
}) {
  const [changes, decided, accepted] = [createSignal(), createSignal(), createSignal()];
  let holds = 0;
  const redrawSoon = gathered(() => holds || changes.emit(), REDRAW_DELAY, clock);
  function onChange(kind) {
    if (kind) views.outdate(kind);
    redrawSoon();
  }

  const shelf = createShelf({
    storage: storageUnder(storage, "cache/"),
    budget: cacheBudget,
    neededGroups: () => groupsNeededBy(outbox.entries()),
    onEvict: (group) => reader.forgetEtags((read) => read.group === group),
  });
  const aheadOfCache = { ...storage, set: (key, text) => shelf.withRoom(() => storage.set(key, text)) };
  const cache = createCache({ shelf, onChange });
  const outbox = createOutbox({ storage: storageUnder(aheadOfCache, "outbox/"), tabs, newId, onChange });
  const drafts = createDrafts({
    storage: storageUnder(aheadOfCache, "drafts/"),
    clock,
    onRemoved: (name) => tabs.announce({ draftRemoved: name }),
  });
  const views = createViews({ cache, outbox, currentUser });
  const connection = createConnection({ api, clock, onChange, onReconnect: () => sender.retryNow() });
  const reader = createReader({ cache, connection, onChange });
  const isOnServer = (caseId) => outbox.entriesFor("case", caseId)[0]?.action !== "create";

  async function keepServerCopy(copy) {
    const { kind, id, caseId, record } = copy;
    reader.forgetEtags((read) => !read.caseId || read.caseId === caseId);
    await (record ? cache.put(kind, record) : cache.drop(kind, id));
    // A case that was made here stays whole on reaching the server, even if the connection then drops.
    if (kind === "case" && !isOnServer(id)) cache.putSummary(madeHereMark(id), {});
    accepted.emit(copy);
  }

  function onServerCopy(copy) {
    tabs.announce({ copy });
    return keepServerCopy(copy);
  }
  const sender = createSender({ outbox, connection, tabs, clock, onServerCopy, onChange, smallestBatch });

  function showAndSend() {
    if (holds) return;
    changes.emit();
    sender.wake();
  }

  function onSaved({ kind, recordId, caseId }) {
    cache.keep("case", caseId);
    cache.keep(kind, recordId);
    showAndSend();
  }

  function onDecided(recordIds) {
    tabs.announce({ decided: recordIds });
    decided.emit(recordIds);
    showAndSend();
  }

  await outbox.catchUp();
  await Promise.all([cache.load(outbox.versionReached), drafts.load()]);
  await outbox.tidy(drafts.isFor);

  const catchUp = () => outbox.catchUp().then(sender.wake, () => {});
  const catchUpSoon = gathered(catchUp, CATCH_UP_DELAY, clock);
  const stopListening = tabs.listen((news) => {
    if (news.copy) keepServerCopy(news.copy);
    if (news.draftRemoved) drafts.forget(news.draftRemoved);
    else if (news.decided) catchUp().then(() => decided.emit(news.decided));
    else catchUpSoon();
  });
  if (readOnly) connection.stop();
  // Another tab may have saved while this one was loading.
  await catchUp();

  return {
    ...createEditor({ outbox, views, clock, currentUser, readOnly, onSaved }),
    ...createDecisions({ outbox, onDecided }),
    ...createDirectCalls({ outbox, sender, connection, reader, changes }),
    recentCases: createRecentCases({ cache, reader, connection, isOnServer }),
    readOnly,
    newId,
    drafts,
    outbox,
    connection,

    get: views.get,
    list: views.list,
    summaryOf: (read) => cache.summary(read.key),
    errorOf: reader.errorOf,
    isStored: cache.isStored,
    isOnServer,
    /** Whether all of a case's records are on this device. */
    isWhole: (caseId) =>
      !isOnServer(caseId) ||
      [dashboardRead(caseId), madeHereMark(caseId)].some(({ key }) => cache.summary(key)),
    forget: cache.drop,
    markUsed: ({ group }) => group && shelf.use(group),
    refresh: async (read, options) =>
      !read.caseId || isOnServer(read.caseId) ? reader.refresh(read, options) : undefined,

    status: () => syncStatus({ outbox, sender, connection, readOnly }),
    isStuck: sender.isStuck,
    sendNow: () => connection.check().then(sender.retryNow),

    onChange: changes.listen,
    /** Neither screens nor the sender hear of a change until `work` has ended. */
    beforeRedrawing(work) {
      holds++;
      return work().finally(() => {
        holds--;
        showAndSend();
      });
    },
    /** Hears the ids of records whose waiting edits a person dropped or overwrote. */
    onDecided: decided.listen,
    /** Hears `{ kind, id, caseId, record }` when the server has answered one of my edits. */
    onServerCopy: accepted.listen,

    async close() {
      stopListening();
      for (const part of [sender, reader, connection]) part.stop();
      await Promise.all([outbox, drafts, shelf].map((part) => part.close()));
    },
  };
}
