import sql from "sql-template-tag";

/**
 * A job that attends to a row of `table` in rounds, for as long as the row meets the SQL condition `isOpen`. Enqueue
 * it with `{ firmId, id }`. Each round books the next one before `attend({ firmId, id }, services)` calls anyone, so
 * the rounds go on even if the process is killed during the call. The row's `rounds` column keeps them in one line.
 */
export function followUpJob({ name, table, isOpen, longestPauseSeconds, attend }) {
  const job = {
    name,
    options: { retryLimit: 1000, retryDelay: 10, expireInSeconds: 600 },
    async run({ firmId, id, round = 0 }, services) {
      const isDue = await services.db.transaction(async (tx) => {
        const row = await tx.row(sql`
          update ${table} set rounds = rounds + 1
          where firm_id = ${firmId} and id = ${id} and rounds = ${round} and ${isOpen} returning id`);
        const startAfter = Math.min(2 ** round, longestPauseSeconds);
        if (row) await services.jobs.enqueue(tx, job, { firmId, id, round: round + 1 }, { startAfter });
        return Boolean(row);
      });
      if (isDue) await attend({ firmId, id }, services);
    },
  };
  return job;
}
