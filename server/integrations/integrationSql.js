import sql from "sql-template-tag";

export const listIntegrations = (db, firmId) =>
  db.rows(sql`
    select provider, credentials is not null as connected, last_sync_at as "lastSyncAt", last_error as "lastError",
      sync_asked_at is not null as syncing, default_chapter as "defaultChapter", default_district as "defaultDistrict"
    from integrations where firm_id = ${firmId}`);

export const findCredentials = async (db, firmId, provider) =>
  (
    await db.row(
      sql`select credentials from integrations where firm_id = ${firmId} and provider = ${provider}`,
    )
  )?.credentials;

export const storeCredentials = (db, firmId, provider, credentials) =>
  db.rows(sql`
    insert into integrations (firm_id, provider, credentials) values (${firmId}, ${provider}, ${credentials})
    on conflict (firm_id, provider) do update set credentials = excluded.credentials, last_error = null`);
