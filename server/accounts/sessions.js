import { hash, randomBytes } from "node:crypto";
import DataLoader from "dataloader";
import sql from "sql-template-tag";
import { limits } from "../../rules/limits.js";
import { findUser, userColumns } from "./userSql.js";

export const newToken = () => randomBytes(32).toString("base64url");

export const hashToken = (token) => hash("sha256", token, "base64url");

export async function startSession(db, userId) {
  const token = newToken();
  await db.rows(sql`insert into sessions (token_hash, user_id) values (${hashToken(token)}, ${userId})`);
  return { token, user: await findUser(db, userId) };
}

export const endSession = (db, tokenHash) =>
  db.rows(sql`delete from sessions where token_hash = ${tokenHash}`);

export const endOtherSessions = (db, userId, keptTokenHash = "") =>
  db.rows(sql`
    delete from sessions where user_id = ${userId} and token_hash <> ${keptTokenHash} and not membership_ended`);

export const markMembershipEnded = (db, userId) =>
  db.rows(sql`update sessions set membership_ended = true where user_id = ${userId}`);

async function findSessions(db, tokenHashes) {
  const sessions = await db.rows(sql`
    select ${userColumns}, token_hash as "tokenHash", membership_ended as "membershipEnded",
      last_used_at < now() - interval '1 hour' as "needsRenewal"
    from sessions join users on users.id = sessions.user_id
    where token_hash = any(${[...new Set(tokenHashes)]})
      and (membership_ended or last_used_at > now() - make_interval(days => ${limits.sessionIdleDays}))`);
  const due = sessions.filter((session) => session.needsRenewal).map((session) => session.tokenHash);
  if (due.length) await db.rows(sql`update sessions set last_used_at = now() where token_hash = any(${due})`);
  const byHash = new Map(sessions.map((session) => [session.tokenHash, session]));
  return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
}

/** Every request reads its session afresh. Those that arrive together share one query. */
export function createSessionFinder(db) {
  const loader = new DataLoader((tokenHashes) => findSessions(db, tokenHashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return (token) => loader.load(hashToken(token));
}
