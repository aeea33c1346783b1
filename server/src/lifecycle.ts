import type { App, Context, Dependencies } from './context';
import { createPool, rowTypes } from './database/pool';
import { createDatabase } from './database/transaction';
import { JobRunner } from './jobs';
import { Reactions } from './reactions';
import { createRealtime } from './realtime/realtime';

// PostGIS rates its functions as so costly that PostgreSQL would compile a 5 ms query, or start
// workers for it. Either takes longer than the query.
const PLAIN_PLANS = '-c jit=off -c max_parallel_workers_per_gather=0';

type Stop = () => Promise<void> | void;

/** Starts background work once the server is ready, and stops it before the database closes. */
export function whileRunning(app: App, start: () => Promise<Stop> | Stop): void {
  let stop: Stop | undefined;
  app.addHook('onReady', async () => {
    stop = await start();
  });
  app.addHook('preClose', async () => stop?.());
}

export function createContext(app: App, dependencies: Dependencies): Context {
  const { settings, clock } = dependencies;
  const { log } = app;

  const pool = createPool(
    { connectionString: settings.DATABASE_URL, types: rowTypes, options: PLAIN_PLANS },
    log,
  );
  app.addHook('onClose', () => pool.end());

  const reactions = new Reactions();
  const db = createDatabase(pool, clock, reactions);

  const jobs = new JobRunner(db);
  whileRunning(app, () => jobs.start(settings.DATABASE_URL, log));

  const realtime = createRealtime(app.server, settings.DATABASE_URL, log);
  app.addHook('preClose', () => realtime.close());

  return { ...dependencies, db, jobs, reactions, realtime, log };
}
