import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import sql from "sql-template-tag";
import { keepPlansFit } from "./importSql.js";

// A firm's imports and syncs take turns, so that each knows every case that the last one added. A turn spans many
// transactions. It lapses by itself if its server stops.

const ASK_AGAIN_AFTER = 200;
const lapse = sql`clock_timestamp() + interval '30 seconds'`;

/** Waits for the firm's turn to add `total` cases. `commitBatch(count, store)` runs `store(tx)` for so many of them. */
export async function takeImportTurn(db, firmId, total) {
  const holder = randomUUID();
  const mine = sql`firm_id = ${firmId} and holder = ${holder}`;
  const claim = sql`
    insert into import_turns (firm_id, holder, total, expires_at) values (${firmId}, ${holder}, ${total}, ${lapse})
    on conflict (firm_id) do update
      set holder = excluded.holder, done = 0, total = excluded.total, expires_at = excluded.expires_at
      where import_turns.expires_at < now()
    returning holder`;
  while (!(await db.row(claim))) await sleep(ASK_AGAIN_AFTER);

  return {
    async commitBatch(count, store) {
      await db.transaction(async (tx) => {
        const isHeld = await tx.row(sql`
          update import_turns set done = done + ${count}, expires_at = ${lapse} where ${mine} returning holder`);
        if (!isHeld) throw new Error("The import's turn lapsed and was taken by another.");
        await store(tx);
      });
      await keepPlansFit(db);
    },
    end: () => db.rows(sql`delete from import_turns where ${mine}`),
  };
}

export const findImportProgress = (db, firmId) =>
  db.row(sql`select done, total from import_turns where firm_id = ${firmId} and expires_at > now()`);
