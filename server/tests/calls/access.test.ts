import { SEAT_GRACE_MS } from '@muster/domain/calls/signalling';
import { createHmac } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../src/app';
import { makeRound } from '../../src/modules/calls/review';
import { setUpWorld } from '../support/world';
import { openGroup, openIncidentChat, recordsOf, seatAll, takeSeat } from './support';

const world = setUpWorld({
  TURN_URLS: 'turn:turn.cedarbend.test:3478',
  TURN_SECRET: 'shared with coturn',
});

async function incidentCall(...callers) {
  const channelId = await openIncidentChat(world);
  return { channelId, seats: await seatAll(world, callers, { channelId, kind: 'audio' }) };
}

async function callAcrossServers() {
  const { channelId, seats } = await incidentCall(world.fireDispatch);
  const { app } = await buildApp(world.server.context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token: world.patrol12.token },
    reconnection: false,
  });
  return {
    here: seats[0],
    there: await takeSeat(socket, { channelId, kind: 'audio' }),
    otherServer: app,
  };
}

test('someone outside the channel neither learns of its call nor joins it', async () => {
  const { seats } = await incidentCall(world.fireDispatch, world.gasCrew2);

  expect(seats[1].reply.error.status).toBe(404);
  expect(await recordsOf(world.gasCrew2, 'call')).toEqual([]);
});

test('a public channel has no calls', async () => {
  const { id } = await openGroup(world, { scope: 'public' });

  const [seat] = await seatAll(world, [world.fireDispatch], { channelId: id, kind: 'audio' });

  expect(seat.reply.error.code).toBe('no_calls');
});

test('nobody can signal from another’s seat', async () => {
  const {
    seats: [dispatch, patrol],
  } = await incidentCall(world.fireDispatch, world.patrol12);
  const outsider = await world.connect(world.gasCrew2);

  const reply = await outsider.emitWithAck('call:signal', {
    seatId: dispatch.seatId,
    toSeatId: patrol.seatId,
    attempt: 1,
  });

  expect(reply.error.status).toBe(404);
});

test('a signal cannot cross into another call', async () => {
  const {
    seats: [dispatch],
  } = await incidentCall(world.fireDispatch);
  const [gasCrew] = await seatAll(world, [world.gasCrew2], {
    channelId: world.gasCrew2.departmentId,
    kind: 'audio',
  });

  expect((await gasCrew.offerTo(dispatch)).error.status).toBe(404);
});

test('someone taken off the incident is put out of its call', async () => {
  const { channelId, seats } = await incidentCall(
    world.fireDispatch,
    world.fireAdmin,
    world.patrol12,
  );
  const [dispatch, , patrol] = seats;

  await world.fireDispatch.delete(`/incidents/${channelId}/participants/${world.patrol12.id}`);

  expect((await patrol.offerTo(dispatch)).error.status).toBe(404);
  await expect.poll(() => patrol.endedAs).toBe('removed');
  await expect.poll(() => dispatch.names).toEqual(['Fire dispatch', 'Fire admin']);
});

test('a deactivated member is put out of a call', async () => {
  const {
    seats: [dispatch],
  } = await incidentCall(world.fireDispatch, world.patrol12);

  await world.policeAdmin.patch(`/members/${world.patrol12.id}`, { active: false });
  await makeRound(world.server.context);

  await expect.poll(() => dispatch.endedAs).toBe('ended');
});

test('closing a chat ends its call', async () => {
  const { id } = await openGroup(world);
  const [engine] = await seatAll(world, [world.engine4, world.patrol12], {
    channelId: id,
    kind: 'audio',
  });

  await world.fireDispatch.post(`/channels/${id}/close`);

  await expect.poll(() => engine.endedAs).toBe('ended');
});

test('coturn credentials name the user and are signed with the secret', async () => {
  const {
    seats: [dispatch],
  } = await incidentCall(world.fireDispatch);

  const [{ urls, username, credential }] = await dispatch.ask('call:ice');

  expect(urls).toEqual(['turn:turn.cedarbend.test:3478']);
  expect(username).toMatch(new RegExp(`^\\d{10}:${world.fireDispatch.id}$`));
  expect(credential).toBe(
    createHmac('sha1', 'shared with coturn').update(username).digest('base64'),
  );
});

test('a signal reaches a phone on another server', async () => {
  const { here, there } = await callAcrossServers();

  await here.offerTo(there);

  await expect.poll(() => there.signals).toMatchObject([{ seatId: here.seatId }]);
});

test('the seats of a server that is gone are dropped by the others', async () => {
  const { here, otherServer } = await callAcrossServers();

  await otherServer.close();
  await world.passTime(SEAT_GRACE_MS + 1);
  await makeRound(world.server.context);

  await expect.poll(() => here.endedAs).toBe('ended');
});
