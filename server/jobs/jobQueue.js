import PgBoss from "pg-boss";
import sql from "sql-template-tag";

const through = (connection) => ({ executeSql: (text, values) => connection.query(text, values) });

/** The jobs that are waiting or running, as `putBack` takes them. */
export const listUnfinishedJobs = (db) =>
  db.rows(sql`
    select name, data, priority, start_after as "startAfter", singleton_key as "singletonKey",
      retry_limit as "retryLimit", retry_delay as "retryDelay", retry_backoff as "retryBackoff",
      extract(epoch from expire_in)::integer as "expireInSeconds"
    from pgboss.job where state < 'completed' and data->'sealed' is not null order by created_on`);

/**
 * Work that must survive a restart. A job is `{ name, run(data, services), options, cron }`; `options` are
 * pg-boss's queue options. A job's data is stored encrypted. A queue that `isIdle` keeps jobs and runs none.
 */
export function createJobQueue({ db, secrets, log, isIdle = false }) {
  const boss = new PgBoss({ db: through(db.connection), supervise: !isIdle, schedule: !isIdle });
  boss.on("error", (error) => log.warn({ error }, "job queue failed"));
  const workerIds = new Map();
  const wake = (name) => boss.notifyWorker(workerIds.get(name));

  async function perform(job, { data }, services) {
    try {
      await job.run(data?.sealed && JSON.parse(secrets.unseal(data.sealed)), services);
    } catch (error) {
      log.warn({ error, job: job.name }, "job failed");
      // pg-boss stores what is thrown, unencrypted.
      throw new Error(error.code ?? error.name);
    } finally {
      wake(job.name);
    }
  }

  return {
    async start(jobs, services) {
      await boss.start();
      for (const job of jobs) {
        await boss.createQueue(job.name, job.options);
        if (isIdle) continue;
        workerIds.set(job.name, await boss.work(job.name, ([next]) => perform(job, next, services)));
        if (job.cron) await boss.schedule(job.name, job.cron);
      }
    },

    /** The job runs if, and only if, the transaction commits. */
    async enqueue(tx, job, data, options) {
      const sealed = secrets.seal(JSON.stringify(data));
      await boss.send(job.name, { sealed }, { ...job.options, ...options, db: through(tx.connection) });
      tx.afterCommit(() => wake(job.name));
    },

    putBack: (tx, unfinished) => boss.insert(unfinished, { db: through(tx.connection) }),

    stop: () => boss.stop({ close: false, timeout: 10_000 }),
  };
}
