import { HOUR_MS, SECOND_MS } from '@muster/domain/time';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { ageRunningJobs, hastenJobs } from '../../../dev/testing/jobQueue';
import { postFile, titlesOf } from '../imports/support';
import { setUpDeployment } from './support/deployment';
import {
  addConnector,
  addGasLeak,
  metresAway,
  queuePushes,
  until,
  untilWritesWait,
  whileLocked,
} from './support/steps';

const HALF_A_MINUTE_MS = 30 * SECOND_MS;
const SOON = { timeout: HALF_A_MINUTE_MS, interval: 200 };

const deployment = setUpDeployment();
let successor, hazard, importOrder;

async function stallPushAndPoll(server) {
  const { db, gateway, feed } = deployment;
  gateway.hang();
  feed.hang();
  await queuePushes(db, server.engine4, ['Road closed']);
  await addConnector(server, feed);
  await until(() => gateway.waiting() > 0 && feed.waiting() > 0);
}

async function stallExpiryAndImport(server) {
  await hastenJobs(deployment.db, HOUR_MS);
  importOrder = await postFile(server, 'name,lat,lng\nMill,40.8112,-96.6998');
  await untilWritesWait(deployment.db, 2);
}

describe('half a minute after a process is killed in the middle of its jobs', () => {
  beforeAll(async () => {
    const { db, gateway, feed } = deployment;
    const server = await deployment.startServer();
    const inAnHour = new Date(Date.now() + HOUR_MS).toISOString();
    hazard = await addGasLeak(server, { hazardExpiresAt: inAnHour });
    await db.run(sql`update objects set hazard_expires_at = hazard_expires_at - interval '1 hour'`);

    await whileLocked(db, 'objects', async () => {
      await stallExpiryAndImport(server);
      await stallPushAndPoll(server);
      await server.kill();
    });

    feed.serve([{ id: 1, title: 'Structure fire', ...metresAway(0) }]);
    feed.recover();
    gateway.recover();
    await ageRunningJobs(db, HALF_A_MINUTE_MS);
    successor = await deployment.startServer();
  });

  test('its push is delivered', async () => {
    await expect.poll(deployment.gateway.titles, SOON).toEqual(['Road closed']);
  });

  test('its hazard expires', async () => {
    const read = () => successor.engine4.get(`/objects/${hazard.id}`);

    await expect.poll(read, SOON).toMatchObject({ isHazard: false });
  });

  test('its poll of an hourly feed is made again', async () => {
    const read = () => titlesOf(successor.engine4);

    await expect.poll(read, SOON).toContain('Structure fire');
  });

  test('its import finishes', async () => {
    const read = () => successor.fireAdmin.get(`/imports/${importOrder.id}`);

    await expect.poll(read, SOON).toMatchObject({ state: 'done', created: 1 });
  });
});
