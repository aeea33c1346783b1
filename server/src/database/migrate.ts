import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runMigrations as migrateJobQueue, Logger } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

// Found through the package, as this file runs both from source and from the build.
const packageFile = createRequire(import.meta.url).resolve('@muster/server/package.json');
export const MIGRATIONS_FOLDER = join(dirname(packageFile), 'migrations');

const ignore = (): void => {};

/** Safe beside other starting processes: each waits for its turn. */
export async function migrate(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('muster migrations'))`);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_FOLDER,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      logger: { info: ignore, warn: ignore, error: ignore },
    });
    await migrateJobQueue({ connectionString: databaseUrl, logger: new Logger(() => ignore) });
  } finally {
    await client.end();
  }
}
