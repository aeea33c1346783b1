import { rollCallRecords } from '@muster/domain/incidents/rollCall';
import { describe, expect, test } from 'vitest';
import { activeIncident } from '../../../dev/testing/incidents';
import { copyOf } from '../support/feed';
import { whoWasPushed } from '../support/pushes';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const callRoll = ({ path }) => world.fireDispatch.post(`${path}/roll-calls`);
const answer = (caller, { incidentId, id }, status) =>
  caller.put(`/incidents/${incidentId}/roll-calls/${id}/answer`, { status });

test('a responder of a participating department joins by themselves', async () => {
  const { path } = await activeIncident(world);

  await world.patrol7.put(`${path}/participants/${world.patrol7.id}`);

  expect((await world.patrol7.get(path)).participantIds).toContain(world.patrol7.id);
});

test('a responder of another department cannot join', async () => {
  const { path } = await activeIncident(world);

  await expect(
    world.gasCrew2.put(`${path}/participants/${world.gasCrew2.id}`),
  ).rejects.toMatchObject({ status: 403 });
});

test('someone who left by themselves can join again', async () => {
  const { path } = await activeIncident(world);
  await world.patrol12.delete(`${path}/participants/${world.patrol12.id}`);

  await world.patrol12.put(`${path}/participants/${world.patrol12.id}`);

  expect((await world.patrol12.get(path)).participantIds).toContain(world.patrol12.id);
});

describe('someone whom a dispatcher took off', () => {
  async function takeOffPatrol12() {
    const incident = await activeIncident(world);
    const place = `${incident.path}/participants/${world.patrol12.id}`;
    await world.fireDispatch.delete(place);
    return { ...incident, place };
  }

  test('cannot join again by themselves', async () => {
    const { place } = await takeOffPatrol12();

    await expect(world.patrol12.put(place)).rejects.toMatchObject({ status: 403 });
  });

  test('cannot return by giving themselves a task', async () => {
    const { id } = await takeOffPatrol12();
    const task = { title: 'Look around', incidentId: id, assigneeId: world.patrol12.id };

    await expect(world.patrol12.post('/tasks', task)).rejects.toMatchObject({ status: 403 });
  });

  test('returns when a dispatcher adds them', async () => {
    const { path, place } = await takeOffPatrol12();

    await world.policeDispatch.put(place);

    expect((await world.patrol12.get(path)).participantIds).toContain(world.patrol12.id);
  });
});

test('the commander must be a participant', async () => {
  const { path } = await activeIncident(world);

  await expect(
    world.fireDispatch.patch(path, { commanderId: world.ladder2.id }),
  ).rejects.toMatchObject({ fields: { commanderId: expect.any(String) } });
});

test('the commander cannot leave before handing over', async () => {
  const { path } = await activeIncident(world);

  await expect(
    world.fireDispatch.delete(`${path}/participants/${world.fireDispatch.id}`),
  ).rejects.toMatchObject({ code: 'in_command' });
});

test('a deactivated commander leaves the incident without one', async () => {
  const { path } = await activeIncident(world);

  await world.fireAdmin.patch(`/members/${world.fireDispatch.id}`, { active: false });

  expect(await world.fireAdmin.get(path)).toMatchObject({
    commanderId: null,
    participantIds: [world.patrol12.id],
  });
});

test('a responder cannot call the roll', async () => {
  const { path } = await activeIncident(world);

  await expect(world.patrol12.post(`${path}/roll-calls`)).rejects.toMatchObject({ status: 403 });
});

test('a responder who is in command calls the roll', async () => {
  const { path } = await activeIncident(world);

  await world.fireDispatch.patch(path, { commanderId: world.patrol12.id });

  expect((await world.patrol12.post(`${path}/roll-calls`)).asked).toMatchObject([
    { id: world.fireDispatch.id },
  ]);
});

test('a roll call is pushed to the other participants', async () => {
  await callRoll(await activeIncident(world));

  expect(await whoWasPushed(world, 'Roll call: are you OK?')).toEqual([world.patrol12.id]);
});

test('answers given at once are all kept', async () => {
  const incident = await activeIncident(world);
  await world.engine4.put(`${incident.path}/participants/${world.engine4.id}`);
  const rollCall = await callRoll(incident);

  await Promise.all([
    answer(world.engine4, rollCall, 'ok'),
    answer(world.patrol12, rollCall, 'ok'),
  ]);

  const [{ answers }] = await copyOf(world.fireDispatch, rollCallRecords);
  expect(answers).toHaveLength(2);
});

test('a call for help reaches the commander and the dispatchers', async () => {
  const rollCall = await callRoll(await activeIncident(world));

  await answer(world.patrol12, rollCall, 'help');

  expect(await whoWasPushed(world, 'Patrol 12 needs help')).toEqual(
    expect.arrayContaining([world.fireDispatch.id, world.policeDispatch.id]),
  );
});

test('a late OK to an earlier roll call does not answer the new one', async () => {
  const incident = await activeIncident(world);
  const [earlier, latest] = [await callRoll(incident), await callRoll(incident)];

  await answer(world.patrol12, earlier, 'ok');

  expect(await copyOf(world.fireDispatch, rollCallRecords)).toMatchObject([
    { id: latest.id, answers: [] },
  ]);
});

test('someone taken off the incident is no longer waited for', async () => {
  const incident = await activeIncident(world);
  await callRoll(incident);

  await world.fireDispatch.delete(`${incident.path}/participants/${world.patrol12.id}`);

  expect(await copyOf(world.fireDispatch, rollCallRecords)).toMatchObject([{ asked: [] }]);
});

test('someone who was not asked cannot answer', async () => {
  const rollCall = await callRoll(await activeIncident(world));

  await expect(answer(world.patrol7, rollCall, 'ok')).rejects.toMatchObject({ status: 403 });
});
