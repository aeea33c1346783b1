import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type Task,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import sql from 'sql-template-tag';
import { queryableOn, type Queryable } from './database/database';
import { createPool } from './database/pool';
import type { Transaction } from './database/transaction';
import { pruneJobs, rescueJobs } from './jobRescue';

export interface Job<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

interface JobOptions {
  runAt?: Date;
  /** A job replaces the waiting one with the same key. */
  key?: string;
  /** The job that it replaces sets the time instead. */
  keepsWaitingTime?: boolean;
  /** Jobs of one queue never overlap. */
  queue?: string;
  attempts?: number;
}

type Work<Payload> = (payload: Payload) => Promise<void>;

/** Workers that take only their own kinds of job. */
interface Crew {
  size: number;
  taskList: TaskList;
  schedules: CronItem[];
}

const SHARED_WORKERS = 10;
const WORKERS_APART = 12;

/** The job exists only if the transaction commits. One that throws is retried with backoff. */
export async function enqueue<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  payload: Payload,
  { runAt = tx.now, key, keepsWaitingTime, queue, attempts = 25 }: JobOptions = {},
): Promise<void> {
  // The queue reads the database's clock, so it is given a delay rather than our time.
  const delayMs = runAt.getTime() - tx.now.getTime();
  await tx.run(sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs}::float * interval '1 millisecond',
      job_key => ${key}, job_key_mode => ${keepsWaitingTime ? 'preserve_run_at' : 'replace'},
      queue_name => ${queue}, max_attempts => ${attempts})`);
}

export async function cancelJob(tx: Transaction, key: string): Promise<void> {
  await tx.run(sql`select graphile_worker.remove_job(${key})`);
}

function runCrew(crew: Crew, pgPool: pg.Pool, log: FastifyBaseLogger): Promise<Runner> {
  return run({
    pgPool,
    concurrency: crew.size,
    noHandleSignals: true,
    taskList: crew.taskList,
    parsedCronItems: parseCronItems(crew.schedules),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
  });
}

export class JobRunner {
  private readonly shared: Crew = { size: SHARED_WORKERS, taskList: {}, schedules: [] };
  private readonly crews = [this.shared];
  private readonly runningIds = new Set<string>();

  constructor(private readonly db: Queryable) {
    this.hourly('prune_jobs', () => pruneJobs(db));
  }

  /** After a crash or an outage a job may run twice, which must do no harm. */
  handle<Payload>(job: Job<Payload>, work: Work<Payload>): void {
    this.shared.taskList[job.name] = this.toTask(work);
  }

  /** A job that waits on someone else's server gets workers of its own, so it holds up no other. */
  handleApart<Payload>(job: Job<Payload>, work: Work<Payload>): void {
    const taskList = { [job.name]: this.toTask(work) };
    this.crews.push({ size: WORKERS_APART, taskList, schedules: [] });
  }

  /** Runs once an hour across all processes. */
  hourly(name: string, work: () => Promise<void>): void {
    this.handle({ name }, work);
    this.shared.schedules.push({ task: name, match: '17 * * * *' });
  }

  /** Works until the returned function is called, which lets running jobs finish. */
  async start(databaseUrl: string, log: FastifyBaseLogger): Promise<() => Promise<void>> {
    // Each crew keeps one connection to listen on.
    const pgPool = createPool({ connectionString: databaseUrl, max: this.crews.length + 2 }, log);
    const runners = await Promise.all(this.crews.map((crew) => runCrew(crew, pgPool, log)));
    const stopRescuing = rescueJobs(queryableOn(pgPool), this.runningIds, log);
    return async () => {
      await Promise.all(runners.map((runner) => runner.stop()));
      stopRescuing();
      // The queue does not wait for the queries that record its last jobs' ends. This one lines up
      // behind them.
      await Promise.allSettled([pgPool.query('select 1')]);
      await pgPool.end();
    };
  }

  private toTask<Payload>(work: Work<Payload>): Task {
    return async (payload, { job }) => {
      this.runningIds.add(job.id);
      try {
        await work(payload as Payload);
      } finally {
        this.runningIds.delete(job.id);
      }
    };
  }
}
