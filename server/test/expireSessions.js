import sql from "sql-template-tag";
import { limits } from "../../rules/limits.js";

/** Makes a user's sessions look idle for longer than they last. */
export const expireSessions = (db, user) =>
  db.rows(sql`
    update sessions set last_used_at = now() - make_interval(days => ${limits.sessionIdleDays + 1})
    where user_id = ${user.id}`);
