import { incidentRecords } from '@muster/domain/incidents/incident';
import { rollCallRecords } from '@muster/domain/incidents/rollCall';
import { timelineRecords } from '@muster/domain/incidents/timeline';
import { limits } from '@muster/domain/limits';
import { taskRecords } from '@muster/domain/tasks/task';
import { HOUR_MS } from '@muster/domain/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  activeIncident,
  assignTask,
  openIncident,
  timelineOf,
} from '../../../dev/testing/incidents';
import { copyOf } from '../support/feed';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const stateOf = async (path) => (await world.fireDispatch.get(path)).state;
const move = (path, state) => world.fireDispatch.patch(path, { state });

async function pathOfIncidentThatIs(state) {
  if (state === 'open') return `/incidents/${(await openIncident(world)).id}`;
  const { path } = await activeIncident(world);
  if (state !== 'active') await move(path, 'resolved');
  if (state === 'closed') await move(path, 'closed');
  return path;
}

test('incidents opened at once get different short numbers', async () => {
  const incidents = await Promise.all([openIncident(world), openIncident(world)]);

  expect(incidents.map(({ number }) => number).sort()).toEqual([
    expect.stringMatching(/^\d\d-0001$/),
    expect.stringMatching(/^\d\d-0002$/),
  ]);
});

test('a create that is sent again with its id opens one incident', async () => {
  const id = randomUUID();
  await openIncident(world, { id });

  await openIncident(world, { id });

  expect((await world.engine4.get('/incidents')).items).toHaveLength(1);
});

test('an unassigned task leaves the incident open', async () => {
  const { id } = await openIncident(world);

  await assignTask(world, { incidentId: id, assigneeId: null });

  expect(await stateOf(`/incidents/${id}`)).toBe('open');
});

test('assigning the first task makes the incident active', async () => {
  const { id } = await openIncident(world);
  const task = await assignTask(world, { incidentId: id, assigneeId: null });

  await world.fireDispatch.patch(`/tasks/${task.id}`, { assigneeId: world.engine4.id });

  expect(await stateOf(`/incidents/${id}`)).toBe('active');
});

test.each([
  ['open', 'active', /when its first task is assigned/],
  ['open', 'resolved', /Only an active incident/],
  ['open', 'closed', /Give a reason/],
  ['active', 'open', /only until its first task/],
  ['active', 'closed', /Resolve this incident/],
  ['resolved', 'open', /only until its first task/],
  ['closed', 'open', /is closed/],
  ['closed', 'active', /is closed/],
  ['closed', 'resolved', /is closed/],
])('going from %s to %s is refused with its reason', async (from, to, reason) => {
  const path = await pathOfIncidentThatIs(from);

  await expect(move(path, to)).rejects.toMatchObject({
    status: 409,
    message: expect.stringMatching(reason),
  });
  expect(await stateOf(path)).toBe(from);
});

test('an open incident is dismissed with a reason', async () => {
  const path = await pathOfIncidentThatIs('open');

  const dismissal = { state: 'closed', dismissReason: 'duplicate' };

  expect(await world.fireDispatch.patch(path, dismissal)).toMatchObject(dismissal);
});

test('a resolved incident closes after 24 hours, and no sooner', async () => {
  const path = await pathOfIncidentThatIs('resolved');

  await world.passTime(23 * HOUR_MS);
  expect(await stateOf(path)).toBe('resolved');
  await world.passTime(HOUR_MS);
  expect(await stateOf(path)).toBe('closed');
});

test('the 24-hour close survives a restart of the server', async () => {
  const path = await pathOfIncidentThatIs('resolved');
  await world.server.restart();

  await world.passTime(24 * HOUR_MS);

  expect(await stateOf(path)).toBe('closed');
});

test('an incident that is reopened and resolved again gets a fresh 24 hours', async () => {
  const path = await pathOfIncidentThatIs('resolved');
  await world.passTime(20 * HOUR_MS);
  await move(path, 'active');
  await move(path, 'resolved');

  await world.passTime(20 * HOUR_MS);

  expect(await stateOf(path)).toBe('resolved');
});

test('a reopened incident does not close by itself', async () => {
  const path = await pathOfIncidentThatIs('resolved');
  await move(path, 'active');

  await world.passTime(25 * HOUR_MS);

  expect(await stateOf(path)).toBe('active');
});

test('closing cancels the tasks that are still open', async () => {
  await pathOfIncidentThatIs('closed');

  expect((await world.patrol12.get('/tasks')).items).toMatchObject([{ state: 'cancelled' }]);
});

test('a closed incident takes no note', async () => {
  const path = await pathOfIncidentThatIs('closed');

  await expect(world.engine4.post(`${path}/timeline`, { text: 'Late' })).rejects.toMatchObject({
    code: 'incident_closed',
  });
});

test('two dispatchers who resolve at once resolve it once', async () => {
  const { id, path } = await activeIncident(world);

  await Promise.allSettled([
    move(path, 'resolved'),
    world.policeDispatch.patch(path, { state: 'resolved' }),
  ]);

  const entries = await timelineOf(world.engine4, id);
  expect(entries.filter(({ kind }) => kind === 'resolved')).toHaveLength(1);
});

test('of a dismissal and an assignment at once, only one takes effect', async () => {
  const { id } = await openIncident(world);

  await Promise.allSettled([
    world.fireAdmin.patch(`/incidents/${id}`, { state: 'closed', dismissReason: 'false_alarm' }),
    assignTask(world, { incidentId: id }),
  ]);

  const outcome = [
    await stateOf(`/incidents/${id}`),
    (await world.engine4.get('/tasks')).items.length,
  ];
  expect([
    ['closed', 0],
    ['active', 1],
  ]).toContainEqual(outcome);
});

test('two dispatchers who assign at once both add their people', async () => {
  const { id, path } = await activeIncident(world);

  await Promise.all([
    assignTask(world, { incidentId: id, assigneeId: world.gasCrew2.id }),
    world.policeDispatch.post('/tasks', {
      title: 'Detour',
      incidentId: id,
      assigneeId: world.patrol7.id,
    }),
  ]);

  expect((await world.fireDispatch.get(path)).participantIds).toHaveLength(4);
});

test('an incident closed for three days leaves phones, and can still be fetched', async () => {
  const { path } = await activeIncident(world);
  await world.fireDispatch.post(`${path}/roll-calls`);
  await move(path, 'resolved');
  await move(path, 'closed');

  await world.passTime(limits.finishedWorkOnPhoneMs);

  for (const kind of [incidentRecords, taskRecords, timelineRecords, rollCallRecords]) {
    expect(await copyOf(world.engine4, kind)).toEqual([]);
  }
  expect(await stateOf(path)).toBe('closed');
});

test('the list pages from the newest incident to the oldest', async () => {
  for (const title of ['First', 'Second', 'Third']) await openIncident(world, { title });

  const page = await world.engine4.get('/incidents?limit=2');
  const next = await world.engine4.get(`/incidents?limit=2&cursor=${page.nextCursor}`);

  expect([...page.items, ...next.items].map(({ title }) => title)).toEqual([
    'Third',
    'Second',
    'First',
  ]);
});

test.each([
  ['title', { title: ' ' }],
  ['severity', { severity: 5 }],
  ['lat', { lat: 91 }],
  ['objectIds', { objectIds: [randomUUID()] }],
  ['departmentIds', { departmentIds: [randomUUID()] }],
])('a bad %s is refused by name', async (field, changes) => {
  await expect(openIncident(world, changes)).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});
