import type { Queryable } from '@muster/server/database/database';
import { setTimeout as pause } from 'node:timers/promises';
import sql from 'sql-template-tag';

const POLL_MS = 10;

/** Resolves once no job is running or due. */
export async function finishDueJobs(db: Queryable): Promise<void> {
  const busyJob = sql`
    select id from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;
  while (await db.first(busyJob)) {
    await db.run(sql`select pg_notify('jobs:insert', '{"count": 8}')`);
    await pause(POLL_MS);
  }
}

/** Brings every waiting job forward, as if that much time had passed. */
export async function hastenJobs(db: Queryable, ms: number): Promise<void> {
  await db.run(sql`
    select graphile_worker.reschedule_jobs(array[id], run_at => run_at - ${ms}::float * interval '1 millisecond')
    from graphile_worker.jobs`);
}

/** Ages each running job's lock and last heartbeat, as if that much time had passed. */
export async function ageRunningJobs(db: Queryable, ms: number): Promise<void> {
  const age = sql`${ms}::float * interval '1 millisecond'`;
  await db.run(sql`update graphile_worker._private_jobs set locked_at = locked_at - ${age}`);
  await db.run(sql`update job_heartbeats set beat_at = beat_at - ${age}`);
}

export async function dropJobs(db: Queryable): Promise<void> {
  while (await db.first(sql`select id from graphile_worker.jobs`)) {
    await db.run(
      sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
    );
    await finishDueJobs(db);
  }
}
