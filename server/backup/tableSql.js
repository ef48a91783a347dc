import sql, { raw } from "sql-template-tag";

// The tables are read from the database's own catalogue, so a new migration needs no change here. A row travels
// as PostgreSQL's text for it, which holds every type exactly.

const BATCH_ROWS = 500;

/** `name` and `columns` come quoted, ready for a statement. */
export const listTables = (db) =>
  db.rows(sql`
    select quote_ident(relname) as name,
      (select string_agg(quote_ident(attname), ', ' order by attnum) from pg_attribute
        where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns
    from pg_class
    where relnamespace = to_regnamespace(quote_ident(current_schema)) and relkind = 'r' and relname <> 'migrations'
    order by relname`);

export async function* rowBatches(tx, table) {
  await tx.connection.query(
    `declare copied no scroll cursor for select (copy.*)::text from only ${table.name} copy`,
  );
  for (;;) {
    const { rows } = await tx.connection.query({ text: `fetch ${BATCH_ROWS} from copied`, rowMode: "array" });
    if (!rows.length) break;
    yield rows.flat();
  }
  await tx.connection.query("close copied");
}

export const insertRows = (tx, { name, columns }, rows) =>
  tx.rows(sql`
    insert into ${raw(name)} (${raw(columns)}) overriding system value
    select ${raw(columns)} from unnest(${rows}::${raw(name)}[])`);

export const listSequences = (db) =>
  db.rows(sql`
    select quote_ident(sequencename) as name, last_value::text as value from pg_sequences
    where schemaname = current_schema and last_value is not null`);

export const setSequence = (tx, { name, value }) => tx.rows(sql`select setval(${name}, ${value})`);

/**
 * Runs `load()` on emptied tables, since a migration may have put rows in them. Links and triggers are set aside
 * so that rows can come in any order; putting the links back checks them all.
 */
export async function refillTables(tx, tables, load) {
  const links = await tx.rows(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as removal,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as return
    from pg_constraint
    where contype = 'f' and conparentid = 0 and connamespace = to_regnamespace(quote_ident(current_schema))`);
  const runAll = (statements) => tx.connection.query(statements.join(";"));
  await runAll([
    ...links.map((link) => link.removal),
    ...tables.map(({ name }) => `alter table ${name} disable trigger user; truncate ${name}`),
  ]);
  await load();
  await runAll([
    ...tables.map(({ name }) => `alter table ${name} enable trigger user; analyze ${name}`),
    ...links.map((link) => link.return),
  ]);
}
