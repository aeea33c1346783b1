import { HOUR_MS, MINUTE_MS } from '@muster/domain/time';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { hastenJobs } from '../../../dev/testing/jobQueue';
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

const WITHIN_A_MINUTE = { timeout: MINUTE_MS, interval: 500 };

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

describe('once a process is killed in the middle of its jobs', { timeout: 2 * MINUTE_MS }, () => {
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
    successor = await deployment.startServer();
  });

  test('its push is delivered within a minute', async () => {
    await expect.poll(deployment.gateway.titles, WITHIN_A_MINUTE).toEqual(['Road closed']);
  });

  test('its hazard expires', async () => {
    const read = () => successor.engine4.get(`/objects/${hazard.id}`);

    await expect.poll(read, WITHIN_A_MINUTE).toMatchObject({ isHazard: false });
  });

  test('its poll of an hourly feed is made again', async () => {
    const read = () => titlesOf(successor.engine4);

    await expect.poll(read, WITHIN_A_MINUTE).toContain('Structure fire');
  });

  test('its import finishes', async () => {
    const read = () => successor.fireAdmin.get(`/imports/${importOrder.id}`);

    await expect.poll(read, WITHIN_A_MINUTE).toMatchObject({ state: 'done', created: 1 });
  });
});
