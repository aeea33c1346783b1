import { userInfo } from 'node:os';
import pg from 'pg';

/** `DATABASE_URL`, or a local `muster_dev`. With `name`, another database on the same server. */
export function databaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost/muster_dev');
  // `pg` would look in USER, which containers often leave unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (name) url.pathname = name;
  return url.href;
}

/** Connects to the server's maintenance database, or says in one sentence what is missing. */
export async function withPostgres<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const url = databaseUrl('postgres');
  const { host } = new URL(url);
  const client = new pg.Client(url);
  await client.connect().catch((error: unknown) => {
    throw new Error(
      error instanceof pg.DatabaseError
        ? `PostgreSQL at ${host} refused the connection (${error.message}): set DATABASE_URL to a superuser's address.`
        : `Could not connect to PostgreSQL at ${host}: start it, or set DATABASE_URL to its address, user and password.`,
    );
  });
  try {
    const postgis = await client.query(
      `select from pg_available_extensions where name = 'postgis'`,
    );
    if (postgis.rowCount === 0) {
      throw new Error(
        `PostgreSQL at ${host} has no PostGIS: install that extension and try again.`,
      );
    }
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function listDatabases(client: pg.Client): Promise<string[]> {
  const { rows } = await client.query<{ datname: string }>('select datname from pg_database');
  return rows.map(({ datname }) => datname);
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  return withPostgres(async (client) => {
    if ((await listDatabases(client)).includes(name)) return;
    await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}
