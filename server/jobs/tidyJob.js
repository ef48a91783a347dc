import sql from "sql-template-tag";
import { limits } from "../../rules/limits.js";

export const tidyJob = {
  name: "tidy",
  cron: "17 * * * *",
  async run(_data, { db, settings }) {
    await db.rows(sql`delete from email_codes where expires_at < now()`);
    await db.rows(sql`
      delete from idempotency_keys where created_at < now() - make_interval(days => ${limits.idempotencyKey.days})`);
    // A removed member's sessions stay, so that a device that returns much later still learns of it.
    await db.rows(sql`
      delete from sessions
      where not membership_ended and last_used_at < now() - make_interval(days => ${limits.sessionIdleDays})`);
    if (settings.databaseUrl) return;
    // The embedded database does neither by itself. Without the second, its log grows until the disk is full.
    await db.rows(sql`vacuum analyze`);
    await db.rows(sql`checkpoint`);
  },
};
