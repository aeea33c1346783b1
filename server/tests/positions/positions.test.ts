import { audience } from '@muster/domain/sync/audience';
import { DAY_MS, MINUTE_MS } from '@muster/domain/time';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { activeIncident, assignTask } from '../../../dev/testing/incidents';
import { fixAt, sharePosition } from '../../../dev/testing/positions';
import { buildApp } from '../../src/app';
import { prunePositions, savePositions } from '../../src/modules/positions/store';
import { metresAway, setUpWorld } from '../support/world';
import { boxAround, labelsOf, watchOn } from './support';

const world = setUpWorld();
const HERE = metresAway(0);
const THERE = metresAway(0, 300);

const watch = async (caller) => watchOn(await world.connect(caller));
const listedFor = async (caller) => (await caller.get('/positions')).items;

function aDrone(audiences) {
  const { departmentId } = world.fireAdmin;
  const drone = { subjectId: randomUUID(), subjectKind: 'drone', label: 'Drone 1' };
  return { ...fixAt(HERE), ...drone, departmentId, connectorId: randomUUID(), audiences };
}

function addDrone(audiences) {
  return world.server.context.db.transaction((tx) => savePositions(tx, [aDrone(audiences)]));
}

describe('reporting', () => {
  test('with sharing off the server refuses a position', async () => {
    const report = world.engine4.post('/positions', fixAt(HERE));

    await expect(report).rejects.toMatchObject({ status: 403 });
    expect(await listedFor(world.fireDispatch)).toEqual([]);
  });

  test('a resident cannot report a position', async () => {
    const report = world.resident.post('/positions', fixAt(HERE));

    await expect(report).rejects.toMatchObject({ status: 403 });
  });

  test('a latitude out of range is refused by name', async () => {
    const report = sharePosition(world.engine4, fixAt({ lat: 91, lng: 0 }));

    await expect(report).rejects.toMatchObject({
      status: 400,
      fields: { lat: expect.any(String) },
    });
  });

  test('a position may be reported over the socket', async () => {
    await world.engine4.patch('/me', { shareLocation: true });
    const socket = await world.connect(world.engine4);

    await socket.emitWithAck('position:update', fixAt(THERE));

    expect(await listedFor(world.fireDispatch)).toMatchObject([THERE]);
  });

  test('only the latest position is kept', async () => {
    await sharePosition(world.engine4, fixAt(HERE));
    await sharePosition(world.engine4, fixAt(THERE));

    expect(await listedFor(world.fireDispatch)).toMatchObject([THERE]);
  });

  test('a fix older than the stored one is ignored', async () => {
    await sharePosition(world.engine4, fixAt(HERE));
    await sharePosition(world.engine4, fixAt(THERE, -MINUTE_MS));

    expect(await listedFor(world.fireDispatch)).toMatchObject([HERE]);
  });

  test('a fix dated next year does not freeze the marker', async () => {
    await sharePosition(world.engine4, fixAt(HERE, 365 * DAY_MS));
    const map = await watch(world.fireDispatch);

    await sharePosition(world.engine4, fixAt(THERE));

    await expect.poll(() => map.positions()[0].lat).toBeCloseTo(THERE.lat, 4);
  });

  test('an absurd fix does not fail those that arrive with it', async () => {
    await sharePosition(world.engine4);
    await world.ladder2.patch('/me', { shareLocation: true });
    const absurd = { lat: 5e-324, lng: 180, accuracyM: 1e308, recordedAt: '0001-01-01T00:00:00Z' };

    const [position] = await Promise.all([
      world.engine4.post('/positions', fixAt(THERE)),
      world.ladder2.post('/positions', absurd),
    ]);

    expect(position).toMatchObject(THERE);
  });

  test('a position is pruned after a day', async () => {
    await sharePosition(world.engine4, fixAt(HERE, -DAY_MS - MINUTE_MS));
    await sharePosition(world.ladder2);

    await prunePositions(world.server.context.db, new Date());

    expect(labelsOf(await listedFor(world.fireDispatch))).toEqual(['Ladder 2']);
  });
});

describe('who sees a position, in the list and in frames alike', () => {
  test.each([
    ['a colleague sees it', 'patrol7', ['Patrol 12']],
    ['a dispatcher of another department sees it', 'worksDispatch', ['Patrol 12']],
    ['a fellow participant sees it', 'gasCrew2', ['Patrol 12']],
    ['a responder who is not at the incident does not', 'engine4', []],
    ['an admin of another organization does not', 'sheriffAdmin', []],
  ])('%s', async (_sentence, viewer, labels) => {
    const { id } = await activeIncident(world);
    await assignTask(world, { incidentId: id, assigneeId: world.gasCrew2.id });
    await sharePosition(world.patrol12);

    expect(labelsOf(await listedFor(world[viewer]))).toEqual(labels);
    expect((await watch(world[viewer])).labels()).toEqual(labels);
  });

  test('a drone is seen by its audiences alone', async () => {
    await addDrone([audience.department(world.fireAdmin.departmentId)]);

    expect((await watch(world.engine4)).labels()).toEqual(['Drone 1']);
    expect((await watch(world.policeDispatch)).labels()).toEqual([]);
  });

  test('a resident does not even see a public drone', async () => {
    await addDrone([audience.everyone]);
    const socket = await world.connect(world.resident);

    const reply = await socket.emitWithAck('position:watch', { bbox: boxAround(2000) });

    expect(reply).toMatchObject({ error: { status: 403 } });
    expect(await listedFor(world.resident)).toEqual([]);
  });
});

describe('a marker goes', () => {
  test.each([
    ['sharing goes off', () => world.patrol12.patch('/me', { shareLocation: false })],
    ['its user signs out', () => world.patrol12.post('/auth/sign-out', {})],
    [
      'its user is deactivated',
      () => world.policeAdmin.patch(`/members/${world.patrol12.id}`, { active: false }),
    ],
    ['the incident is resolved', (path) => world.fireDispatch.patch(path, { state: 'resolved' })],
    [
      'its user leaves the incident',
      (path) => world.fireDispatch.delete(`${path}/participants/${world.patrol12.id}`),
    ],
    [
      'the viewer leaves the incident',
      (path) => world.fireDispatch.delete(`${path}/participants/${world.engine4.id}`),
    ],
  ])('when %s', async (_sentence, act) => {
    const { id, path } = await activeIncident(world);
    await assignTask(world, { incidentId: id });
    await sharePosition(world.patrol12);
    const map = await watch(world.engine4);
    expect(map.labels()).toEqual(['Patrol 12']);

    await act(path);

    await expect.poll(map.labels).toEqual([]);
  });

  test('when it leaves the watched tiles', async () => {
    await sharePosition(world.engine4);
    const map = await watch(world.fireDispatch);

    await sharePosition(world.engine4, fixAt(metresAway(9000)));

    await expect.poll(map.labels).toEqual([]);
  });
});

describe('a socket that only listens', () => {
  async function listen(caller, handshake = {}) {
    const auth = { token: caller.token, ...handshake };
    const socket = io(world.url, { auth, transports: ['websocket'], forceNew: true });
    onTestFinished(() => void socket.close());
    const heard = [];
    socket.on('position:update', (position) => heard.push(position));
    await once(socket, 'connect');
    return heard;
  }

  /** Two rounds of sending, so that the first has reached everyone that it will. */
  async function patrolDrivesOn() {
    const colleague = await listen(world.patrol7);
    for (const place of [HERE, THERE]) {
      await sharePosition(world.patrol12, fixAt(place));
      await expect.poll(() => colleague).toContainEqual(expect.objectContaining(place));
    }
  }

  test('hears each position as a whole record', async () => {
    const heard = await listen(world.fireDispatch);

    const position = await sharePosition(world.engine4);

    await expect.poll(() => heard).toEqual([position]);
  });

  test('hears none that its user may not see', async () => {
    const heard = await listen(world.engine4);

    await patrolDrivesOn();

    expect(heard).toEqual([]);
  });

  test('hears not even of a public drone if it is a resident’s', async () => {
    const heard = await listen(world.resident);
    await addDrone([audience.everyone]);

    await patrolDrivesOn();

    expect(heard).toEqual([]);
  });

  test('hears none if its handshake asked for frames', async () => {
    const heard = await listen(world.policeDispatch, { frames: true });

    await patrolDrivesOn();

    expect(heard).toEqual([]);
  });
});

describe('frames', () => {
  test('someone who stands still appears once the viewer joins their incident', async () => {
    const { id } = await activeIncident(world);
    await sharePosition(world.patrol12);
    const map = await watch(world.engine4);

    await assignTask(world, { incidentId: id });

    await expect.poll(map.labels).toEqual(['Patrol 12']);
  });

  test('someone who stands still appears once the view reaches them', async () => {
    await sharePosition(world.engine4, fixAt(metresAway(9000)));
    const map = await watch(world.fireDispatch);

    await map.socket.emitWithAck('position:watch', { bbox: boxAround(10_000) });

    await expect.poll(map.labels).toEqual(['Engine 4']);
  });

  test('a frame holds only what moved', async () => {
    await sharePosition(world.engine4);
    await sharePosition(world.ladder2);
    const map = await watch(world.fireDispatch);

    await world.engine4.post('/positions', fixAt(THERE));

    await expect
      .poll(() => map.frames[1])
      .toEqual({ fresh: false, subjects: [], moves: [expect.any(Array)], gone: [] });
  });

  test('a marker takes its user’s new name', async () => {
    await sharePosition(world.engine4);
    const map = await watch(world.fireDispatch);

    await world.engine4.patch('/me', { displayName: 'Engine 5' });

    await expect.poll(map.labels).toEqual(['Engine 5']);
  });

  test('a position that commits after a later one is not missed', async () => {
    const map = await watch(world.fireDispatch);

    await world.server.context.db.transaction(async (tx) => {
      await savePositions(tx, [aDrone([audience.everyone])]);
      await sharePosition(world.engine4);
      await expect.poll(map.labels).toEqual(['Engine 4']);
    });

    await expect.poll(map.labels).toEqual(['Drone 1', 'Engine 4']);
  });

  test('a position reaches a phone on another server of the same database', async () => {
    const { app } = await buildApp(world.server.context);
    onTestFinished(() => app.close());
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const auth = { token: world.fireDispatch.token };
    const map = await watchOn(io(url, { auth, transports: ['websocket'], reconnection: false }));

    await sharePosition(world.engine4);

    await expect.poll(map.labels).toEqual(['Engine 4']);
  });
});
