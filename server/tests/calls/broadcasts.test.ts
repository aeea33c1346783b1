import { expect, test } from 'vitest';
import { findSeat } from '../../src/modules/calls/queries';
import { setUpWorld } from '../support/world';
import { fireAndPolice, openGroup, openIncidentChat, recordsOf, seatAll } from './support';

const world = setUpWorld();

async function goLive(channelId, viewers = []) {
  const [host] = await seatAll(world, [world.fireDispatch], { channelId, kind: 'broadcast' });
  const { callId } = host.reply;
  return {
    host,
    callId,
    viewers: await seatAll(world, viewers, { channelId, kind: 'broadcast', callId }),
  };
}

async function broadcastAlertsOf(caller) {
  return (await caller.get('/alerts')).items.filter(({ kind }) => kind === 'broadcast');
}

async function relayAllows({ seatId }, action, callId) {
  const { relayToken } = await findSeat(world.server.context.db, seatId);
  const question = { token: relayToken, action, path: `broadcasts/${callId}` };
  return world.anonymous.post('/relay/authorize', question).then(
    () => true,
    () => false,
  );
}

test('a responder cannot go live', async () => {
  const [seat] = await seatAll(world, [world.engine4], {
    channelId: world.engine4.departmentId,
    kind: 'broadcast',
  });

  expect(seat.reply.error.status).toBe(403);
});

test('only the group’s members get the alert', async () => {
  const { callId } = await goLive(world.engine4.departmentId);

  expect(await broadcastAlertsOf(world.engine4)).toMatchObject([
    { title: 'Fire dispatch started a broadcast', link: `/broadcasts/${callId}` },
  ]);
  expect(await broadcastAlertsOf(world.patrol12)).toEqual([]);
});

test('a second dispatcher cannot take a broadcast over', async () => {
  const channelId = world.engine4.departmentId;
  await goLive(channelId);

  const [second] = await seatAll(world, [world.fireAdmin], { channelId, kind: 'broadcast' });

  expect(second.reply.error.message).toBe('Someone is already broadcasting to this group.');
});

test('six viewers connect directly, and a seventh is told why not', async () => {
  const { viewers } = await goLive((await openGroup(world)).id, fireAndPolice(world).slice(1));

  expect(await recordsOf(world.engine4, 'broadcast')).toMatchObject([{ viewerCount: 6 }]);
  expect(viewers[6].reply.error.message).toBe(
    'This broadcast is full. It reaches 6 viewers at a time.',
  );
});

test('a broadcast goes on when its last viewer leaves', async () => {
  const { viewers } = await goLive(world.engine4.departmentId, [world.engine4]);

  await viewers[0].ask('call:leave');

  expect(await recordsOf(world.engine4, 'broadcast')).toMatchObject([{ viewerCount: 0 }]);
});

test('a broadcast ends when its host is no longer a dispatcher', async () => {
  const { viewers } = await goLive(world.engine4.departmentId, [world.engine4]);

  await world.fireAdmin.patch(`/members/${world.fireDispatch.id}`, { role: 'responder' });

  await expect.poll(() => viewers[0].endedAs).toBe('ended');
});

test('a viewer who loses the channel loses their seat and the alert', async () => {
  const channelId = await openIncidentChat(world);
  const { viewers } = await goLive(channelId, [world.patrol12]);

  await world.fireDispatch.delete(`/incidents/${channelId}/participants/${world.patrol12.id}`);

  await expect.poll(() => viewers[0].endedAs).toBe('removed');
  expect(await broadcastAlertsOf(world.patrol12)).toEqual([]);
});

test('the relay is told that only the host may publish', async () => {
  const { host, viewers, callId } = await goLive(world.engine4.departmentId, [world.engine4]);

  expect(await relayAllows(host, 'publish', callId)).toBe(true);
  expect(await relayAllows(viewers[0], 'publish', callId)).toBe(false);
});

test('the relay is told that a viewer may watch only their own broadcast', async () => {
  const { viewers, callId } = await goLive((await openGroup(world)).id, [world.patrol12]);
  const fireOnly = await goLive(world.engine4.departmentId);

  expect(await relayAllows(viewers[0], 'read', callId)).toBe(true);
  expect(await relayAllows(viewers[0], 'read', fireOnly.callId)).toBe(false);
});
