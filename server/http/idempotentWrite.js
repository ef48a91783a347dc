import sql from "sql-template-tag";
import { limits } from "../../rules/limits.js";
import { isMap } from "../../rules/patches.js";
import { invalid, unreadable } from "../../rules/problems.js";
import { compareText } from "../../rules/text.js";

const inKeyOrder = (_key, value) =>
  isMap(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b))) : value;

const keepAnswer = (tx, actor, { key, fingerprint, answer, caseId }) =>
  tx.run(sql`
    insert into idempotency_keys (firm_id, user_id, key, fingerprint, answer, case_id)
    values (${actor.firmId}, ${actor.id}, ${key}, ${fingerprint}, ${answer}, ${caseId})`);

export const findAnswer = (db, actor, key) =>
  db.row(sql`select fingerprint, answer from idempotency_keys where user_id = ${actor.id} and key = ${key}`);

export const forgetAnswersTo = (tx, userId) =>
  tx.rows(sql`delete from idempotency_keys where user_id = ${userId}`);

/**
 * Runs a route's write in one transaction and returns its answer as JSON text.
 *
 * The key is inserted with the write, so a repeat always fails: on a rule, on the version, or on the key itself.
 * Only then is the first answer looked up, which spares every first attempt a trip to the database.
 */
export async function idempotentWrite(route, request) {
  const { req, actor, body, db, secrets } = request;
  const key = req.headers["idempotency-key"];
  if (key?.length > limits.idempotencyKey.characters) {
    throw unreadable(`An Idempotency-Key may be at most ${limits.idempotencyKey.characters} characters.`);
  }
  const fingerprint =
    key && secrets.fingerprint(JSON.stringify([req.method, req.originalUrl, body], inKeyOrder));
  const { caseIdOf = (result) => result?.caseId, storedAnswer } = route;

  try {
    const prepared = await route.prepare?.(request);
    return await db.transaction(async (tx) => {
      const result = await route.handle({ prepared, ...request, db: tx });
      const answer = route.status === 204 ? undefined : JSON.stringify(result);
      const kept = storedAnswer ? JSON.stringify(storedAnswer(result)) : answer;
      // The holder of a portal link acts within one case, whose id no answer tells them.
      const caseId = key && (actor.caseId ?? caseIdOf(result, request));
      if (key) await keepAnswer(tx, actor, { key, fingerprint, answer: kept, caseId });
      return answer;
    });
  } catch (error) {
    const first = key && (await findAnswer(db, actor, key));
    if (!first) throw error;
    if (first.fingerprint === fingerprint) return first.answer;
    throw invalid(
      { "Idempotency-Key": "This Idempotency-Key was already used for another request." },
      "key_reused",
    );
  }
}
