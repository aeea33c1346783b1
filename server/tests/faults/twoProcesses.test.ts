import { HOUR_MS } from '@muster/domain/time';
import { beforeAll, describe, expect, test } from 'vitest';
import { say } from '../../../dev/testing/conversations';
import { finishDueJobs, hastenJobs } from '../../../dev/testing/jobQueue';
import { raiseEmergency, sharePosition } from '../../../dev/testing/positions';
import { seatAll } from '../calls/support';
import { watchOn } from '../positions/support';
import { followFeed } from '../support/feed';
import { setUpDeployment } from './support/deployment';
import {
  addConnector,
  addHydrant,
  collect,
  numbered,
  queuePushes,
  titlesIn,
} from './support/steps';

const deployment = setUpDeployment();
let first, second;

beforeAll(async () => {
  [first, second] = await Promise.all([deployment.startServer(), deployment.startServer()]);
});

async function runJobsOfNextHour() {
  await finishDueJobs(deployment.db);
  await hastenJobs(deployment.db, HOUR_MS);
  await finishDueJobs(deployment.db);
}

describe('a phone on one process gets what is done on another:', () => {
  test('an object', async () => {
    const { changes } = await followFeed(second, second.engine4);

    await addHydrant(first, { title: 'Hydrant H-2' });

    await expect.poll(() => titlesIn(changes)).toContain('Hydrant H-2');
  });

  test.each([
    ['a message', 'Water on'],
    ['a message too long for a PostgreSQL notification', '水'.repeat(4000)],
  ])('%s', async (_kind, text) => {
    const messages = collect(await second.connect(second.engine4), 'message:new');

    await say(first.fireDispatch, first.fireDispatch.departmentId, text);

    await expect.poll(() => messages).toMatchObject([{ text }]);
  });

  test('an alert', async () => {
    const alerts = collect(await second.connect(second.policeDispatch), 'alert:new');

    await raiseEmergency(first.patrol12);

    await expect.poll(() => alerts).toMatchObject([{ kind: 'emergency' }]);
  });

  test('a position', async () => {
    const watch = await watchOn(await second.connect(second.ladder2));

    await sharePosition(first.engine4);

    await expect.poll(watch.labels).toEqual(['Engine 4']);
  });

  test('a call signal', async () => {
    const call = { channelId: first.engine4.departmentId, kind: 'audio' };
    const [caller] = await seatAll(first, [first.engine4], call);
    const [answerer] = await seatAll(second, [second.ladder2], call);

    await caller.offerTo(answerer);

    await expect.poll(() => answerer.signals).toMatchObject([{ seatId: caller.seatId }]);
  });

  test('its own deactivation', async () => {
    const socket = await second.connect(second.patrol7);
    const losses = collect(socket, 'session:lost');

    await first.policeAdmin.patch(`/members/${first.patrol7.id}`, { active: false });

    await expect.poll(() => socket.connected).toBe(false);
    expect(losses).toEqual([{ code: 'session_ended' }]);
  });
});

test('each poll of a connector runs once', async () => {
  await addConnector(first, deployment.feed);

  for (let hour = 1; hour <= 4; hour += 1) await runJobsOfNextHour();

  expect(deployment.feed.requests).toHaveLength(5);
});

test('each timed job runs once', async () => {
  const titles = numbered('Drill', 40);
  const runAt = new Date(Date.now() + HOUR_MS);
  await queuePushes(deployment.db, first.deputy3, titles, { runAt });

  await runJobsOfNextHour();

  expect(deployment.gateway.titles().sort()).toEqual(titles.sort());
});
