import { emergencyRecords } from '@muster/domain/emergencies/emergency';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { activeIncident, timelineOf } from '../../../dev/testing/incidents';
import { fixAt, raiseEmergency } from '../../../dev/testing/positions';
import { copyOf } from '../support/feed';
import { whoWasPushed } from '../support/pushes';
import { metresAway, setUpWorld } from '../support/world';
import { alertTitlesOf } from '../warnings/support';

const world = setUpWorld();
const emergenciesOn = (caller) => copyOf(caller, emergencyRecords);

test('an emergency is pushed to my dispatchers and fellow participants, and nobody else', async () => {
  await activeIncident(world);

  await raiseEmergency(world.patrol12);

  const helpers = [world.policeAdmin.id, world.policeDispatch.id, world.fireDispatch.id];
  expect(await whoWasPushed(world, 'Emergency: Patrol 12')).toEqual(helpers.sort());
});

test('a dispatcher’s own emergency alerts the others, and not them', async () => {
  await raiseEmergency(world.policeDispatch);

  expect(await whoWasPushed(world, 'Emergency: Police dispatch')).toEqual([world.policeAdmin.id]);
});

test('it shows my position with sharing off, and stores no Position', async () => {
  await raiseEmergency(world.patrol12, fixAt(metresAway(50)));

  expect(await emergenciesOn(world.policeDispatch)).toMatchObject([{ fix: metresAway(50) }]);
  expect((await world.policeDispatch.get('/positions')).items).toEqual([]);
});

test('one raised without a fix gets its position later', async () => {
  const { path, call } = await raiseEmergency(world.patrol12, null);

  await world.patrol12.put(path, { ...call, fix: fixAt(metresAway(50)) });

  expect(await emergenciesOn(world.policeDispatch)).toMatchObject([{ fix: metresAway(50) }]);
});

test('a repeated call alerts once', async () => {
  const { path, call } = await raiseEmergency(world.patrol12);

  await world.patrol12.put(path, call);

  expect((await world.policeDispatch.get('/alerts')).items).toHaveLength(1);
});

test('cancelling takes it off phones and tells those who were alerted', async () => {
  const { path, call } = await raiseEmergency(world.patrol12);

  await world.patrol12.put(path, { ...call, isCancelled: true });

  expect(await emergenciesOn(world.policeDispatch)).toEqual([]);
  expect(await whoWasPushed(world, 'Emergency over: Patrol 12')).toContain(world.policeDispatch.id);
});

test('a call that arrives after its own cancellation alerts nobody', async () => {
  const path = `/emergencies/${randomUUID()}`;
  const call = { raisedAt: new Date().toISOString() };
  await world.patrol12.put(path, { ...call, isCancelled: true });

  await world.patrol12.put(path, call);

  expect((await world.policeDispatch.get('/alerts')).items).toEqual([]);
});

test('the caller learns who acknowledged it', async () => {
  const { path } = await raiseEmergency(world.patrol12);

  await world.policeDispatch.post(`${path}/acknowledgements`);

  const [{ acknowledgedBy }] = await emergenciesOn(world.patrol12);
  expect(acknowledgedBy).toMatchObject([{ displayName: 'Police dispatch' }]);
});

test('my dispatcher can end it, which erases my position', async () => {
  const { path, call } = await raiseEmergency(world.patrol12);

  await world.policeDispatch.delete(path);

  const ended = await world.patrol12.put(path, call);
  expect(ended).toMatchObject({ fix: null, endedAt: expect.any(String) });
});

test('a fellow participant cannot end it', async () => {
  await activeIncident(world);
  const { path } = await raiseEmergency(world.patrol12);

  await expect(world.fireDispatch.delete(path)).rejects.toMatchObject({ status: 403 });
});

test('nobody can cancel it by calling with its id', async () => {
  const { path, call } = await raiseEmergency(world.patrol12);

  const cancelling = world.patrol7.put(path, { ...call, isCancelled: true });

  await expect(cancelling).rejects.toMatchObject({ status: 409 });
});

test('it does not exist for someone who was not alerted', async () => {
  const { path } = await raiseEmergency(world.patrol12);

  await expect(world.engine4.delete(path)).rejects.toMatchObject({ status: 404 });
  expect(await emergenciesOn(world.engine4)).toEqual([]);
});

test('fellow participants lose it when the incident is resolved', async () => {
  const incident = await activeIncident(world);
  await raiseEmergency(world.patrol12);

  await world.fireDispatch.patch(incident.path, { state: 'resolved' });

  expect(await emergenciesOn(world.fireDispatch)).toEqual([]);
  expect(await emergenciesOn(world.policeDispatch)).toHaveLength(1);
});

test('someone who leaves the incident loses its alert', async () => {
  const { path } = await activeIncident(world);
  await raiseEmergency(world.fireDispatch);

  await world.patrol12.delete(`${path}/participants/${world.patrol12.id}`);

  expect(await alertTitlesOf(world.patrol12)).toEqual(['New task']);
});

test('the incident’s timeline records its start and its end', async () => {
  const { id } = await activeIncident(world);
  const { path } = await raiseEmergency(world.patrol12);

  await world.patrol12.delete(path);

  const kinds = (await timelineOf(world.fireDispatch, id)).map(({ kind }) => kind);
  expect(kinds).toEqual(expect.arrayContaining(['emergency_raised', 'emergency_cancelled']));
});

test('a resident cannot raise one', async () => {
  await expect(raiseEmergency(world.resident)).rejects.toMatchObject({ status: 403 });
});
