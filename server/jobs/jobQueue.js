import PgBoss from "pg-boss";

const through = (connection) => ({ executeSql: (text, values) => connection.query(text, values) });

/**
 * Work that must survive a restart. A job is `{ name, run(data, services), options, cron }`; `options` are
 * pg-boss's queue options. A job's data is stored encrypted.
 */
export function createJobQueue({ db, secrets, log }) {
  const boss = new PgBoss({ db: through(db.connection) });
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

    stop: () => boss.stop({ close: false, timeout: 10_000 }),
  };
}
