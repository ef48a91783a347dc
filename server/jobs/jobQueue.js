import { setTimeout as sleep } from "node:timers/promises";
import PgBoss from "pg-boss";
import sql from "sql-template-tag";
import { outageBehind } from "../outages.js";

const MOST_AT_ONCE = 32;
const PAUSE_IN_OUTAGE = 1000;

const through = (connection) => ({ executeSql: (text, values) => connection.query(text, values) });

/** The jobs that are waiting or running, as `putBack` takes them. */
export const listUnfinishedJobs = (db) =>
  db.rows(sql`
    select name, data, priority, start_after as "startAfter", singleton_key as "singletonKey",
      retry_limit as "retryLimit", retry_delay as "retryDelay", retry_backoff as "retryBackoff",
      extract(epoch from expire_in)::integer as "expireInSeconds"
    from pgboss.job where state < 'completed' and data->'sealed' is not null order by created_on`);

/**
 * Work that must survive a restart. A job is `{ name, run(data, services), options, cron, atOnce }`; `options` are
 * pg-boss's queue options. Jobs of one name run side by side, up to `atOnce` in a process, so that a slow one holds
 * up no other. A job's data is stored encrypted. A queue that `isIdle` keeps jobs and runs none.
 */
export function createJobQueue({ db, secrets, log, isIdle = false }) {
  const boss = new PgBoss({ db: { executeSql }, supervise: !isIdle, schedule: !isIdle });
  boss.on("error", (error) => log.warn({ error }, "job queue failed"));
  const workerIds = new Map();
  let hasStarted = false;
  let isStopping = false;
  const wake = (name) => boss.notifyWorker(workerIds.get(name));

  // pg-boss does not wait for the statement that ends a job, so a failure there would end the process, and the job
  // would be run again. Its statements therefore wait out an outage, and never throw.
  async function executeSql(text, values) {
    do {
      try {
        return await db.connection.query(text, values);
      } catch (error) {
        if (!hasStarted) throw error;
        if (!outageBehind(error)) return log.warn({ error }, "job queue failed");
      }
      await sleep(PAUSE_IN_OUTAGE);
    } while (!isStopping);
  }

  async function perform(job, { data }, services) {
    try {
      await job.run(data?.sealed && JSON.parse(secrets.unseal(data.sealed)), services);
    } catch (error) {
      log.warn({ error, job: job.name }, "job failed");
      // pg-boss stores what is thrown, unencrypted.
      throw new Error(error.code ?? error.name);
    }
  }

  /** Keeps one worker waiting for the job. A worker takes one job, and hands the waiting on to a new worker. */
  function serve(job, services) {
    const { name, cron, atOnce = cron ? 1 : MOST_AT_ONCE } = job;
    let running = 0;
    let waitingWorker;

    async function take([next]) {
      running++;
      await boss.offWork({ id: await waitingWorker });
      waitingWorker = undefined;
      await addWorker();
      await perform(job, next, services).finally(() => {
        running--;
        return addWorker();
      });
    }

    async function addWorker() {
      if (waitingWorker || running >= atOnce || isStopping) return;
      waitingWorker = boss.work(name, take);
      workerIds.set(name, await waitingWorker);
    }
    return addWorker();
  }

  return {
    async start(jobs, services) {
      // pg-boss deadlocks when two servers create the same queue at once.
      await db.inTurn("queues", async () => {
        await boss.start();
        for (const job of jobs) await boss.createQueue(job.name, job.options);
      });
      for (const job of isIdle ? [] : jobs) {
        await serve(job, services);
        if (job.cron) await boss.schedule(job.name, job.cron);
      }
      hasStarted = true;
    },

    /** The job runs if, and only if, the transaction commits. */
    async enqueue(tx, job, data, options) {
      const sealed = secrets.seal(JSON.stringify(data));
      await boss.send(job.name, { sealed }, { ...job.options, ...options, db: through(tx.connection) });
      tx.afterCommit(() => wake(job.name));
    },

    putBack: (tx, unfinished) => boss.insert(unfinished, { db: through(tx.connection) }),

    stop() {
      isStopping = true;
      return boss.stop({ close: false, timeout: 10_000 });
    },
  };
}
