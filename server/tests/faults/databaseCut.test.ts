import { SECOND_MS } from '@muster/domain/time';
import sql from 'sql-template-tag';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { say } from '../../../dev/testing/conversations';
import { ageRunningJobs } from '../../../dev/testing/jobQueue';
import { openLink } from '../../../dev/testing/link';
import { raiseEmergency, sharePosition } from '../../../dev/testing/positions';
import { changeUser } from '../../src/modules/accounts/service';
import { watchOn } from '../positions/support';
import { followFeed } from '../support/feed';
import { setUpDeployment } from './support/deployment';
import { addHydrant, collect, queuePushes, titlesIn } from './support/steps';

const deployment = setUpDeployment();
let link, server;

beforeAll(async () => {
  const address = new URL(deployment.databaseUrl);
  address.port ||= process.env.PGPORT ?? '5432';
  link = await openLink(address.href);
  address.host = new URL(link.url).host;
  server = await deployment.startServer({ DATABASE_URL: address.href });
});
afterEach(() => restore());
afterAll(() => link.close());

const health = () => server.anonymous.get('/health');

async function restore() {
  link.restore();
  await expect.poll(health).toEqual({ status: 'ok' });
}

/** As another process would, which still reaches the database. */
function changeMember({ id }, change) {
  return deployment.db.transaction((tx) => changeUser(tx, id, change));
}

describe('while the database is cut off', () => {
  test('the health check answers 503', async () => {
    link.cut();

    await expect(health()).rejects.toMatchObject({ status: 503 });
  });

  test('a write answers 503, which a phone retries', async () => {
    link.cut();

    await expect(addHydrant(server)).rejects.toMatchObject({ status: 503, code: 'unavailable' });
  });

  test('a socket stays open, and its event answers 503', async () => {
    const socket = await server.connect(server.engine4);
    link.cut();

    const message = { channelId: server.engine4.departmentId, text: 'Water on' };

    expect(await socket.emitWithAck('message:send', message)).toMatchObject({
      error: { status: 503 },
    });
  });

  test('a new socket is told to try again, not that it is signed out', async () => {
    link.cut();

    await expect(server.connect(server.engine4)).rejects.toMatchObject({
      data: { code: 'unavailable' },
    });
  });
});

describe('after a cut, a phone that stayed connected', () => {
  test('gets what changed meanwhile, though the server failed to reconnect for seconds', async () => {
    const { changes } = await followFeed(server, server.engine4);
    const failedReads = () => server.log().split('Could not read the change feed').length;
    const before = failedReads();
    link.cut();
    await changeMember(server.ladder2, { displayName: 'Tower 2' });
    await expect.poll(failedReads).toBeGreaterThan(before + 2);

    await restore();

    await expect.poll(() => changes).toMatchObject([{ record: { displayName: 'Tower 2' } }]);
  });

  test('goes on getting objects, messages, positions and alerts', async () => {
    const { socket, changes } = await followFeed(server, server.fireDispatch);
    const [messages, alerts] = [collect(socket, 'message:new'), collect(socket, 'alert:new')];
    const watch = await watchOn(socket);
    link.cut();
    await restore();

    await addHydrant(server, { title: 'Hydrant H-2' });
    await say(server.engine4, server.engine4.departmentId, 'Water on');
    await sharePosition(server.engine4);
    await raiseEmergency(server.engine4);

    await expect.poll(() => titlesIn(changes)).toContain('Hydrant H-2');
    await expect.poll(() => messages).toMatchObject([{ text: 'Water on' }]);
    await expect.poll(watch.labels).toEqual(['Engine 4']);
    await expect.poll(() => alerts).toMatchObject([{ kind: 'emergency' }]);
  });

  test('is closed at once if its member was deactivated meanwhile', async () => {
    const socket = await server.connect(server.patrol7);
    link.cut();
    await changeMember(server.patrol7, { active: false });

    await restore();

    await expect.poll(() => socket.connected).toBe(false);
  });
});

test('a job that ends during a cut is not left locked', async () => {
  const { db, gateway } = deployment;
  gateway.hang();
  await queuePushes(db, server.deputy3, ['Road closed']);
  await expect.poll(gateway.waiting).toBe(1);
  link.cut();
  gateway.recover();
  await expect.poll(server.log).toContain('Unhandled rejection');

  await restore();
  await ageRunningJobs(db, 30 * SECOND_MS);

  const lockedJobs = () =>
    db.all(sql`select id from graphile_worker.jobs where locked_at is not null`);
  await expect.poll(lockedJobs).toEqual([]);
});
