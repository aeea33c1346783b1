import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpDeployment } from './support/deployment';
import {
  addHydrant,
  collect,
  queuePushes,
  until,
  untilWritesWait,
  whileLocked,
} from './support/steps';

const deployment = setUpDeployment();

async function terminate(server) {
  void server.kill('SIGTERM');
  await until(() => server.log().includes('Stopping'));
}

describe('on SIGTERM', () => {
  let write, disconnections, exitCode;

  beforeAll(async () => {
    const { db, gateway } = deployment;
    const server = await deployment.startServer();
    disconnections = collect(await server.connect(server.engine4), 'disconnect');
    gateway.hang();
    await queuePushes(db, server.engine4, ['Road closed']);
    await until(gateway.waiting);

    await whileLocked(db, 'objects', async () => {
      write = addHydrant(server);
      await untilWritesWait(db, 1);
      await terminate(server);
      gateway.recover();
      await until(() => disconnections.length > 0);
    });
    exitCode = await server.exited;
  });

  test('a write under way is answered', async () => {
    expect(await write).toMatchObject({ title: 'Hydrant H-1' });
  });

  test('a job under way finishes', async () => {
    expect(deployment.gateway.titles()).toEqual(['Road closed']);
    const pushJobs = sql`select id from graphile_worker.jobs where task_identifier = 'deliver_push'`;
    expect(await deployment.db.all(pushJobs)).toEqual([]);
  });

  test('a socket is closed in the way that makes a phone reconnect', () => {
    expect(disconnections).toEqual(['transport close']);
  });

  test('the process then exits cleanly', () => {
    expect(exitCode).toBe(0);
  });
});

test('work that never ends does not keep a stopping process alive', async () => {
  const { db } = deployment;
  const server = await deployment.startServer();

  await whileLocked(db, 'objects', async () => {
    const failure = addHydrant(server).catch((error) => error);
    await untilWritesWait(db, 1);

    expect(await server.kill('SIGTERM')).toBe(1);
    expect(await failure).toMatchObject({ code: 'ECONNRESET' });
  });
});
