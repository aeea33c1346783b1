import { SECOND_MS } from '@muster/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import sql from 'sql-template-tag';
import type { Queryable } from './database/database';

// Times here are the database's, as the queue's own are.

const BEAT_MS = 5 * SECOND_MS;
const longestSilence = sql`interval '30 seconds'`;

async function beat(db: Queryable, jobIds: string[]): Promise<void> {
  if (jobIds.length === 0) return;
  await db.run(sql`
    insert into job_heartbeats (job_id, beat_at) select unnest(${jobIds}::bigint[]), now()
    on conflict (job_id) do update set beat_at = excluded.beat_at`);
}

/** The queue can only free all of a runner's jobs together, so one still running may run twice. */
async function freeAbandonedJobs(db: Queryable): Promise<void> {
  await db.run(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs left join job_heartbeats on job_id = id
    where locked_at is not null and greatest(locked_at, beat_at) < now() - ${longestSilence}
    having count(*) > 0`);
}

/**
 * graphile-worker leaves a job locked for four hours if its process dies, or loses the database as
 * the job ends. So until the returned function is called, this process vouches for the jobs that it
 * is running, and frees those for which nobody does.
 */
export function rescueJobs(
  db: Queryable,
  runningIds: ReadonlySet<string>,
  log: FastifyBaseLogger,
): () => void {
  const timer = setInterval(async () => {
    try {
      await beat(db, [...runningIds]);
      await freeAbandonedJobs(db);
    } catch (error) {
      log.warn(error, 'Could not look for abandoned jobs');
    }
  }, BEAT_MS);
  return () => clearInterval(timer);
}

/** The queue would keep a job that failed for good, and the text in it, for ever. */
export async function pruneJobs(db: Queryable): Promise<void> {
  await db.run(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
  await db.run(sql`delete from job_heartbeats where beat_at < now() - ${longestSilence}`);
}
