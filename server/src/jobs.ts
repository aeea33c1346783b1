import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type CronItem, type TaskList } from 'graphile-worker';
import sql from 'sql-template-tag';
import { createPool } from './database/pool';
import type { Transaction } from './database/transaction';

export interface Job<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

interface JobOptions {
  runAt?: Date;
  /** A job replaces the waiting one with the same key. */
  key?: string;
  /** Jobs of one queue never overlap. */
  queue?: string;
  attempts?: number;
}

// Most jobs wait on the network, so many run at once.
const CONCURRENCY = 24;

/** The job exists only if the transaction commits. One that throws is retried with backoff. */
export async function enqueue<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  payload: Payload,
  { runAt = tx.now, key, queue, attempts = 25 }: JobOptions = {},
): Promise<void> {
  // The queue reads the database's clock, so it is given a delay rather than our time.
  const delayMs = runAt.getTime() - tx.now.getTime();
  await tx.run(sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs}::float * interval '1 millisecond',
      job_key => ${key}, queue_name => ${queue}, max_attempts => ${attempts})`);
}

export async function cancelJob(tx: Transaction, key: string): Promise<void> {
  await tx.run(sql`select graphile_worker.remove_job(${key})`);
}

export class JobRunner {
  private readonly taskList: TaskList = {};
  private readonly schedules: CronItem[] = [];

  handle<Payload>(job: Job<Payload>, work: (payload: Payload) => Promise<void>): void {
    this.taskList[job.name] = (payload) => work(payload as Payload);
  }

  /** Runs once an hour across all processes. */
  hourly(name: string, work: () => Promise<void>): void {
    this.handle({ name }, work);
    this.schedules.push({ task: name, match: '17 * * * *' });
  }

  /** Works until the returned function is called, which lets running jobs finish. */
  async start(databaseUrl: string, log: FastifyBaseLogger): Promise<() => Promise<void>> {
    const pgPool = createPool({ connectionString: databaseUrl, max: 3 }, log);
    const runner = await run({
      pgPool,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      taskList: this.taskList,
      parsedCronItems: parseCronItems(this.schedules),
      logger: new Logger(() => (level, message) => {
        if (level === 'error') log.error(message);
      }),
    });
    return async () => {
      await runner.stop();
      await pgPool.end();
    };
  }
}
