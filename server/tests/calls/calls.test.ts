import { RING_MS } from '@muster/domain/calls/call';
import { SEAT_GRACE_MS } from '@muster/domain/calls/signalling';
import { expect, test } from 'vitest';
import { makeRound } from '../../src/modules/calls/review';
import { setUpWorld } from '../support/world';
import { fireAndPolice, openGroup, recordsOf, seatAll } from './support';

const world = setUpWorld();

const fire = () => world.engine4.departmentId;
const callFire = (...callers) => seatAll(world, callers, { channelId: fire(), kind: 'video' });
const fireMessages = async () => (await world.engine4.get(`/channels/${fire()}/messages`)).items;

async function wait(ms) {
  await world.passTime(ms);
  await makeRound(world.server.context);
}

test('a call is pushed to the other members, except one who muted the chat', async () => {
  await world.fireAdmin.patch(`/channels/${fire()}/mark`, { muted: true });

  await callFire(world.engine4);

  const { pushes } = await world.recordings();
  expect(pushes.map(({ userId }) => userId).sort()).toEqual(
    [world.fireDispatch.id, world.ladder2.id].sort(),
  );
  expect(pushes[0]).toMatchObject({ title: 'Fire', body: 'Video call from Engine 4' });
});

test('two people who call at the same moment are in one call', async () => {
  const [[first], [second]] = await Promise.all([callFire(world.engine4), callFire(world.ladder2)]);

  expect(await recordsOf(world.fireAdmin, 'call')).toMatchObject([{ id: first.reply.callId }]);
  expect(second.reply.callId).toBe(first.reply.callId);
});

test('signals arrive in the order that they were sent', async () => {
  const [caller, callee] = await callFire(world.engine4, world.ladder2);
  const signals = [...'abcdefghijkl'].map((candidate) => ({
    toSeatId: callee.seatId,
    attempt: 1,
    candidate: { candidate },
  }));

  await Promise.all(signals.map((signal) => caller.ask('call:signal', signal)));

  await expect.poll(() => callee.signals).toMatchObject(signals);
});

test('a call that nobody answers is left in the channel as missed', async () => {
  const [caller] = await callFire(world.engine4);

  await wait(RING_MS);

  await expect.poll(() => caller.endedAs).toBe('unanswered');
  expect(await fireMessages()).toMatchObject([{ call: { kind: 'video', durationMs: null } }]);
});

test('a call ends once every other member has declined', async () => {
  const [caller] = await callFire(world.engine4);

  for (const member of [world.fireAdmin, world.fireDispatch, world.ladder2]) {
    expect(caller.endedAs).toBeUndefined();
    const socket = await world.connect(member);
    await socket.emitWithAck('call:decline', { callId: caller.reply.callId });
  }

  await expect.poll(() => caller.endedAs).toBe('declined');
});

test('when one of two hangs up, the call ends and is left in the channel', async () => {
  const [engine, ladder] = await callFire(world.engine4, world.ladder2);

  await engine.ask('call:leave');

  await expect.poll(() => ladder.endedAs).toBe('ended');
  expect(await fireMessages()).toMatchObject([{ call: { durationMs: expect.any(Number) } }]);
});

test('accepting a call that has ended does not start another', async () => {
  const [caller] = await callFire(world.engine4);
  await caller.ask('call:leave');

  const [late] = await seatAll(world, [world.ladder2], {
    channelId: fire(),
    kind: 'video',
    callId: caller.reply.callId,
  });

  expect(late.reply.error).toMatchObject({ status: 409, message: 'This call has ended.' });
});

test.each([
  ['video', 4, 'This call is full. A video call holds 4 people.'],
  ['audio', 8, 'This call is full. An audio call holds 8 people.'],
])('%s holds %i people', async (kind, most, message) => {
  const departmentIds = [world.patrol12.departmentId, world.gasCrew2.departmentId];
  const { id } = await openGroup(world, { departmentIds });
  const admitted = await seatAll(world, fireAndPolice(world).slice(0, most), {
    channelId: id,
    kind,
  });

  const [extra] = await seatAll(world, [world.gasCrew2], { channelId: id, kind });

  expect(admitted.at(-1).reply.seats).toHaveLength(most);
  expect(extra.reply.error).toMatchObject({ status: 409, message });
});

test('a phone that vanishes is dropped, and the rest go on', async () => {
  const [engine, , dispatch] = await callFire(world.engine4, world.ladder2, world.fireDispatch);

  world.server.context.realtime.io.sockets.sockets.get(dispatch.socket.id).disconnect();
  await wait(SEAT_GRACE_MS + 1);

  await expect.poll(() => engine.names).toEqual(['Engine 4', 'Ladder 2']);
  expect(engine.endedAs).toBeUndefined();
});

test('a phone that reconnects in time keeps its seat', async () => {
  const [, ladder] = await callFire(world.engine4, world.ladder2);
  ladder.socket.close();

  const socket = await world.connect(world.ladder2);
  await socket.emitWithAck('call:update', {
    seatId: ladder.seatId,
    isMuted: false,
    isCameraOn: true,
  });
  await wait(SEAT_GRACE_MS + 1);

  const [call] = await recordsOf(world.engine4, 'call');
  expect(call.memberIds).toEqual([world.engine4.id, world.ladder2.id]);
});

test('joining a second time takes the place of the first', async () => {
  const [engine, first] = await callFire(world.engine4, world.ladder2, world.ladder2);

  await expect.poll(() => first.endedAs).toBe('moved');
  expect(engine.names).toEqual(['Engine 4', 'Ladder 2']);
});

test('without a coturn, a phone is given no STUN or TURN server', async () => {
  const [engine] = await callFire(world.engine4);

  expect(await engine.ask('call:ice')).toEqual([]);
});
