import pg from "pg";
import sql from "sql-template-tag";
import { StartError } from "../settings.js";

const { builtins } = pg.types;

const SESSION_SETTINGS = "set time zone 'UTC'; set datestyle = 'ISO'; set jit = off";

/** "2027-01-07 09:30:00.5+00" becomes "2027-01-07T09:30:00.500Z". Sessions are in UTC, so no Date is needed. */
const isoInstant = (text) =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, "0").slice(0, 3)}Z`;

// Rows come out as the API gives them: ISO instants, calendar dates untouched by any zone, and cents as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, isoInstant);
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.INT8, Number);

const statementNames = new Map();

/** A named statement is parsed and planned once for each connection. */
function prepared({ text, values }) {
  if (!statementNames.has(text)) statementNames.set(text, `quittance_${statementNames.size}`);
  return { name: statementNames.get(text), text, values, types };
}

function queriesOn(connection) {
  const rows = async (statement) => (await connection.query(prepared(statement))).rows;
  return { connection, rows, run: rows, row: async (statement) => (await rows(statement))[0] };
}

async function inTransaction(pool, work) {
  const client = await pool.connect();
  const queries = queriesOn(client);
  const followUps = [];
  const undoings = [];
  const underWay = [];
  function awaitAtCommit(answer) {
    answer.catch(() => {});
    underWay.push(answer);
  }

  let result;
  let mayHaveCommitted = false;
  try {
    awaitAtCommit(client.query("begin"));
    result = await work({
      afterCommit: (followUp) => followUps.push(followUp),
      afterRollback: (undo) => undoings.push(undo),
      ...queries,
      run: (statement) => awaitAtCommit(queries.rows(statement)),
    });
    mayHaveCommitted = true;
    // After a failed statement PostgreSQL answers a commit by rolling back, with no error.
    mayHaveCommitted = (await client.query("commit")).command === "COMMIT";
    if (!mayHaveCommitted) throw new Error("The transaction was rolled back.");
    await Promise.all(underWay);
  } catch (error) {
    // Releasing with an error discards the connection.
    await client.query("rollback").then(() => client.release(), client.release);
    if (!mayHaveCommitted) for (const undo of undoings) await undo();
    // If a statement that was not waited for failed, that is the cause.
    await Promise.all(underWay);
    throw error;
  }
  client.release();
  for (const followUp of followUps) await followUp(queriesOn(pool));
  return result;
}

const lockOf = (turn) => sql`hashtext(${`quittance ${turn}`})`;

/** An SQL condition: no process is in this turn. */
export const isNobodysTurn = (turn) => sql`(select pg_try_advisory_xact_lock_shared(${lockOf(turn)}))`;

/** Runs `work` while no other process on this database is in the turn of that name. */
async function inTurnAmongProcesses(pool, turn, work) {
  const client = await pool.connect();
  const { run } = queriesOn(client);
  try {
    await run(sql`select pg_advisory_lock(${lockOf(turn)})`);
    const result = await work();
    // This fails if the connection, and the turn with it, was lost meanwhile.
    await run(sql`select pg_advisory_unlock(${lockOf(turn)})`);
    return result;
  } finally {
    client.release(true);
  }
}

// The probes find a connection whose other end has vanished, which would otherwise wait for hours.
const OVER_A_NETWORK = { keepAlive: true, keepAliveInitialDelayMillis: 10_000, idleTimeoutMillis: 300_000 };

async function locateDatabase({ databaseUrl, dataDir }) {
  if (databaseUrl) return { poolOptions: { connectionString: databaseUrl, ...OVER_A_NETWORK } };
  const { openEmbeddedDatabase } = await import("./embeddedDatabase.js");
  return openEmbeddedDatabase(dataDir);
}

async function checkUsable(pool) {
  const { rows } = await pool.query("show server_encoding").catch((error) => {
    throw new StartError(`DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });
  if (rows[0].server_encoding !== "UTF8")
    throw new StartError("DATABASE_URL must name a database whose encoding is UTF8.");
}

/**
 * `rows`, `row` and `run` take a statement made with the `sql` tag. `transaction(work)` hands `work` the same
 * three, and inside it use only those: the embedded database has one connection. In a transaction,
 * - `run` saves a round trip: it sends its statement in order without waiting, and a failure fails the whole.
 * - `afterCommit` and `afterRollback` take what is to follow. Neither runs if a commit's answer is lost. What
 *   follows a commit is handed the three again, outside the transaction.
 */
export async function openDatabase(settings, log) {
  const source = await locateDatabase(settings);
  const pool = new pg.Pool({
    connectionTimeoutMillis: 15_000,
    pipeline: true,
    onConnect: (client) => client.query(SESSION_SETTINGS),
    ...source.poolOptions,
  });
  // A lost connection fails its query and is replaced. Unheard, these events would end the process.
  pool.on("connect", (client) =>
    client.on("error", (error) => log.warn({ error }, "database connection lost")),
  );
  pool.on("error", () => {});
  async function close() {
    await pool.end();
    await source.close?.();
  }
  await checkUsable(pool).catch(async (error) => {
    await close();
    throw error;
  });
  return {
    ...queriesOn(pool),
    transaction: (work) => inTransaction(pool, work),
    // The embedded database has only one process.
    inTurn: (turn, work) => (settings.databaseUrl ? inTurnAmongProcesses(pool, turn, work) : work()),
    close,
  };
}
