import fs from "node:fs";
import sql, { raw } from "sql-template-tag";
import { apiClient } from "../../dev/apiClient.js";
import { seedSampleFirm } from "../../dev/sampleFirm/seedSampleFirm.js";
import { startSession } from "../accounts/sessions.js";
import { listTables } from "../backup/tableSql.js";
import { listUnfinishedJobs } from "../jobs/jobQueue.js";
import { eventually } from "./answers.js";
import { recordingTo } from "./recordingClient.js";
import { startTestServer } from "./testServer.js";

// A refused request may be counted in these.
const TALLIES = ["rate_limits", "email_codes"];

const tableNames = async (db) =>
  (await listTables(db)).map(({ name }) => name).filter((name) => !TALLIES.includes(name));

const fromEach = async (db, select) => db.rows(raw((await tableNames(db)).map(select).join(" union all ")));

/** Every row of every table, as `{ table, row }`. */
export const allRows = (db) =>
  fromEach(db, (name) => `select '${name}' as table, to_jsonb(stored.*) as row from ${name} stored`);

export const allFiles = (folder) =>
  fs.existsSync(folder)
    ? fs
        .readdirSync(folder, { recursive: true, withFileTypes: true })
        .flatMap((file) => (file.isFile() ? file.name : []))
    : [];

/** Differs after any write to any table. */
export const databaseState = (db) =>
  fromEach(db, (name) => `select '${name}' as table, count(*), sum(xmin::text::bigint) from ${name}`);

/** Fills a server with the sample firm. `calls` are those that filled it (see recordingClient.js). */
export async function seedRecorded({ origin, mail }) {
  const calls = [];
  const clientFor = recordingTo(calls, origin);
  return { calls, sample: await seedSampleFirm({ clientFor, codeFor: mail.nextCodeFor }) };
}

/** A test server with the sample firm at rest. `rows` are that firm's. */
export async function startSampleInstallation() {
  const server = await startTestServer();
  const { db } = server.services;
  const { calls, sample } = await seedRecorded(server).catch(async (error) => {
    await server.stop();
    throw error;
  });
  const isFarOff = (job) => Date.parse(job.startAfter) > Date.now() + 600_000;
  const atRest = () => eventually(async () => (await listUnfinishedJobs(db)).every(isFarOff));
  await atRest();
  const { firmId } = sample.admin.user;
  return {
    ...server,
    calls,
    sample,
    firmId,
    atRest,
    rows: (await allRows(db)).filter(({ row }) => [row.firm_id, row.id].includes(firmId)),
    /** A client on a session of its own, since the route that it tries may end it. */
    signedInAs: async ({ user }) => apiClient(server.origin, (await startSession(db, user.id)).token),
    liftLimits: () => db.rows(sql`delete from rate_limits`),
  };
}
