import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { signInEveryone } from '../../../../dev/testing/signedInTown';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import { membersOf } from '../../../../dev/testing/world';
import { seedEmptyTown } from '../../../../dev/town/town';
import { rowTypes } from '../../../src/database/pool';
import { createDatabase } from '../../../src/database/transaction';
import { Reactions } from '../../../src/reactions';
import { addressOf, runBuilt } from './serverProcess';
import { startFeed, startMailServer, startPushGateway } from './services';

export function requiredSettings(databaseUrl: string, mail) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    MAIL_FROM: 'muster@cedarbend.test',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: 'for tests only, never for a real server',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

async function createDeployment() {
  const database = await createTestDatabase();
  const pool = new pg.Pool({ connectionString: database.url, types: rowTypes, max: 2 });
  // Dropping the database ends any connection that is still closing.
  pool.on('error', () => {});
  const db = createDatabase(pool, { now: () => new Date() }, new Reactions());
  const town = await db.transaction(async (tx) => signInEveryone(tx, await seedEmptyTown(tx)));

  const services = await Promise.all([startMailServer(), startPushGateway(), startFeed()]);
  const [mail, gateway, feed] = services;
  const settings = {
    ...requiredSettings(database.url, mail),
    PUSH_GATEWAY_URL: gateway.url,
    CONNECTOR_ALLOWED_HOSTS: new URL(feed.url).host,
  };
  const programs = [];

  /** One more process, with the town's members on it: `server.engine4.get('/me')`. */
  async function startServer(changes = {}) {
    const program = runBuilt('main', { ...settings, ...changes });
    programs.push(program);
    return { ...program, ...membersOf(await addressOf(program), town) };
  }

  async function close() {
    await Promise.all(programs.map((program) => program.kill()));
    await Promise.all([pool.end(), ...services.map((service) => service.close())]);
    await database.drop();
  }
  return { db, databaseUrl: database.url, mail, gateway, feed, startServer, close };
}

/** A seeded database and the outside services, for the file's production processes. */
export function setUpDeployment() {
  const deployment = {} as Awaited<ReturnType<typeof createDeployment>>;
  beforeAll(async () => void Object.assign(deployment, await createDeployment()));
  afterAll(() => deployment.close());
  return deployment;
}
