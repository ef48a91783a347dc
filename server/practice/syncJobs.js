import { caseSources } from "../../rules/integrations/caseSources.js";
import { countOf } from "../../rules/text.js";
import { partnerAccount } from "../partners/partnerAccount.js";
import { fetchPage, sendReport, SyncHalted } from "./practiceProtocol.js";
import {
  findSyncSettings,
  listDueSources,
  listLinks,
  listUnreported,
  markReported,
  markSyncAsked,
  markSyncEnded,
} from "./practiceSql.js";
import { partnerIdOf, readRecord, takeInRecords } from "./takeInRecords.js";

const MOST_PAGES = 5000;

/** Takes in the pages from `sync.cursor` on. What came before a failure is kept. */
async function pull(services, sync) {
  const { source, account, defaults, remarks } = sync;
  const seen = new Set((await listLinks(services.db, source)).map(({ partnerId }) => partnerId));
  const [read, cursors] = [[], new Set()];
  try {
    while (sync.cursor !== null) {
      if (cursors.has(sync.cursor) || cursors.add(sync.cursor).size > MOST_PAGES)
        throw new SyncHalted("The partner's list does not end.");
      const { items, next } = await fetchPage(account, source.provider, { cursor: sync.cursor });
      for (const record of items) {
        if (!seen.has(partnerIdOf(record))) read.push(readRecord(record, defaults));
        seen.add(partnerIdOf(record));
      }
      sync.cursor = next || null;
    }
  } finally {
    await takeInRecords(
      services,
      source,
      read.filter(({ fault }) => !fault),
    );
  }
  const faulty = read.filter(({ fault }) => fault);
  if (faulty.length)
    remarks.push(
      `${countOf(faulty.length, caseSources[source.provider].noun)} could not come in. ${faulty[0].fault}`,
    );
}

async function push({ db }, { source, account, remarks }) {
  let refused = 0;
  for (const link of await listUnreported(db, source)) {
    if (!(await findSyncSettings(db, source)).connected) return;
    if (await sendReport(account, source.provider, link.partnerId, link.report))
      await markReported(db, source, link);
    else refused++;
  }
  if (refused) remarks.push(`The partner refused the status and dates of ${countOf(refused, "case")}.`);
}

async function runSync({ source, cursor }, services) {
  const { db } = services;
  const { connected, askedAt, ...defaults } = await findSyncSettings(db, source);
  const sync = { source, cursor, defaults, remarks: [] };
  const end = (ending) => markSyncEnded(db, source, { askedAt, isWhole: false, error: null, ...ending });
  if (!connected) return end();
  try {
    sync.account = await partnerAccount(services, source.firmId, source.provider);
    await pull(services, sync);
    await push(services, sync);
    await end({ isWhole: true, error: sync.remarks.join(" ") || null });
  } catch (error) {
    if (error.retryAfter) {
      await end({ askedAt: null, error: `${error.message} The sync will go on by itself.` });
      await db.transaction((tx) =>
        enqueue({ ...services, db: tx }, { source, cursor: sync.cursor }, error.retryAfter),
      );
      return;
    }
    const cause = error instanceof SyncHalted ? error.message : "The sync could not be finished.";
    const advice = error.isLogin ? "Disconnect, then connect again." : "It will be tried again by itself.";
    await end({ error: `${cause} ${advice}` });
    if (!(error instanceof SyncHalted)) throw error;
  }
}

// With this policy a connection has at most one sync waiting. The schedule is what tries a failed one again.
// One at a time, so that two runs for one connection never overlap.
const syncJob = {
  name: "practice-sync",
  atOnce: 1,
  options: { policy: "short", retryLimit: 0 },
  run: runSync,
};

const enqueue = ({ db, jobs }, data, startAfter) =>
  jobs.enqueue(db, syncJob, data, {
    singletonKey: `${data.source.firmId} ${data.source.provider}`,
    startAfter,
  });

/** Call it in a transaction. */
export async function askForSync(request, source) {
  await markSyncAsked(request.db, source);
  await enqueue(request, { source });
}

export const scheduleJob = {
  name: "practice-schedule",
  cron: "*/5 * * * *",
  async run(_data, services) {
    const providers = Object.keys(caseSources).filter((provider) => services.settings.partners[provider]);
    for (const source of await listDueSources(services.db, providers))
      await services.db.transaction((tx) => askForSync({ ...services, db: tx }, source));
  },
};

export const syncJobs = [syncJob, scheduleJob];
