import { migrate, MIGRATIONS_FOLDER } from '@muster/server/database/migrate';
import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type pg from 'pg';
import { databaseUrl, listDatabases, withPostgres } from '../server/postgres';

function shortHash(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 10);
}

/** Migrates once for each version of the migrations. Copying the result is far quicker. */
async function ensureTemplate(client: pg.Client): Promise<string> {
  const migrations = readdirSync(MIGRATIONS_FOLDER).map((file) =>
    readFileSync(join(MIGRATIONS_FOLDER, file)),
  );
  const prefix = `muster_template_${shortHash(MIGRATIONS_FOLDER)}_`;
  const template = prefix + shortHash(migrations.join());

  await client.query('select pg_advisory_lock(hashtext($1))', [prefix]);
  const existing = await listDatabases(client);
  if (existing.includes(template)) return template;

  for (const outdated of existing.filter((name) => name.startsWith(prefix))) {
    await client.query(`drop database ${outdated}`);
  }
  await client.query(`create database ${prefix}draft`);
  await migrate(databaseUrl(`${prefix}draft`));
  await client.query(`alter database ${prefix}draft rename to ${template}`);
  return template;
}

interface TestDatabase {
  url: string;
  drop: () => Promise<unknown>;
}

async function copyDatabase(
  findTemplate: (client: pg.Client) => Promise<string> | string,
): Promise<TestDatabase> {
  const name = `muster_test_${randomBytes(6).toString('hex')}`;
  await withPostgres(async (client) => {
    await client.query(`create database ${name} template ${await findTemplate(client)}`);
    await client.query(`alter database ${name} set synchronous_commit = off`);
  });
  return {
    url: databaseUrl(name),
    drop: () => withPostgres((client) => client.query(`drop database ${name} with (force)`)),
  };
}

export function createTestDatabase(): Promise<TestDatabase> {
  return copyDatabase(ensureTemplate);
}

/** As an operator first hands it to the server: with no migration run. */
export function createEmptyDatabase(): Promise<TestDatabase> {
  return copyDatabase(() => 'template0');
}
