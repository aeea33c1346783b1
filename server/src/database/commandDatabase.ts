import pg from 'pg';
import { Reactions } from '../reactions';
import { readDatabaseUrl } from '../settings';
import { migrate } from './migrate';
import { rowTypes } from './pool';
import { createDatabase, type Database } from './transaction';

/** Opens the database for an operator's command, which needs no other setting. */
export async function withCommandDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const connectionString = readDatabaseUrl(process.env);
  await migrate(connectionString);
  const pool = new pg.Pool({ connectionString, types: rowTypes });
  try {
    return await work(createDatabase(pool, { now: () => new Date() }, new Reactions()));
  } finally {
    await pool.end();
  }
}
