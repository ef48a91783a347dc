import pg from "pg";

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

// Rows come out as the API gives them: ISO instants, calendar dates untouched by any zone, and cents as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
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
  return { connection, rows, row: async (statement) => (await rows(statement))[0] };
}

async function inTransaction(pool, work) {
  const client = await pool.connect();
  const followUps = [];
  const undos = [];
  let result;
  try {
    await client.query("begin");
    result = await work({
      ...queriesOn(client),
      afterCommit: (followUp) => followUps.push(followUp),
      afterRollback: (undo) => undos.push(undo),
    });
    await client.query("commit");
  } catch (error) {
    // Releasing with an error discards the connection.
    const lost = await client.query("rollback").then(
      () => undefined,
      (failure) => failure,
    );
    client.release(lost);
    // On a lost connection the commit may have gone through, so nothing is undone.
    if (!lost) for (const undo of undos) await undo();
    throw error;
  }
  client.release();
  for (const followUp of followUps) await followUp();
  return result;
}

async function locateDatabase({ databaseUrl, dataDir }) {
  if (databaseUrl) return { poolOptions: { connectionString: databaseUrl } };
  const { openEmbeddedDatabase } = await import("./embeddedDatabase.js");
  return openEmbeddedDatabase(dataDir);
}

/**
 * `rows` and `row` run a statement made with the `sql` tag. `transaction(work)` hands `work` the same two, and
 * `afterCommit` and `afterRollback`. Inside it use only those: the embedded database has one connection.
 */
export async function openDatabase(settings, log) {
  const source = await locateDatabase(settings);
  const pool = new pg.Pool({ connectionTimeoutMillis: 15_000, ...source.poolOptions });
  // A lost connection fails its query and is replaced. Unheard, these events would end the process.
  pool.on("connect", (client) =>
    client.on("error", (error) => log.warn({ error }, "database connection lost")),
  );
  pool.on("error", () => {});
  return {
    ...queriesOn(pool),
    transaction: (work) => inTransaction(pool, work),
    async close() {
      await pool.end();
      await source.close?.();
    },
  };
}
