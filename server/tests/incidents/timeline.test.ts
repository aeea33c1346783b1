import { timelineRecords } from '@muster/domain/incidents/timeline';
import { limits } from '@muster/domain/limits';
import { HOUR_MS, SECOND_MS } from '@muster/domain/time';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { activeIncident, timelineOf } from '../../../dev/testing/incidents';
import { copyOf } from '../support/feed';
import { addGasLeak, setUpWorld } from '../support/world';

const world = setUpWorld();

const addNote = ({ path }, note) => world.engine4.post(`${path}/timeline`, note);

test('the timeline records each change by itself, in order', async () => {
  const hazard = await addGasLeak(world);
  const { id, path, task } = await activeIncident(world, { objectIds: [hazard.id] });
  await world.patrol12.patch(`/tasks/${task.id}`, { state: 'in_progress' });
  await world.fireDispatch.patch(`/objects/${hazard.id}`, { isHazard: false });
  await world.fireDispatch.patch(path, { severity: 3, state: 'resolved' });

  const entries = await timelineOf(world.patrol12, id);

  expect(entries.map(({ kind, subject, value }) => [kind, subject ?? value])).toEqual([
    ['opened', 'Gas main strike on Mill Street'],
    ['object_linked', 'Gas main strike'],
    ['department_added', 'Police'],
    ['participant_added', 'Patrol 12'],
    ['task_assigned', 'Close Mill Street'],
    ['activated', null],
    ['task_started', 'Close Mill Street'],
    ['hazard_cleared', 'Gas main strike'],
    ['severity_changed', '3'],
    ['resolved', null],
  ]);
});

test('a move made offline keeps both when it was done and when it arrived', async () => {
  const { id, task } = await activeIncident(world);
  const doneAt = new Date().toISOString();
  await world.passTime(HOUR_MS);

  await world.patrol12.patch(`/tasks/${task.id}`, { state: 'in_progress', doneAt });

  const entry = (await timelineOf(world.engine4, id)).at(-1);
  expect(entry.doneAt).toBe(doneAt);
  expect(Date.parse(entry.arrivedAt) - Date.parse(doneAt)).toBeGreaterThanOrEqual(HOUR_MS);
});

test('a time in the future counts as now', async () => {
  const note = await addNote(await activeIncident(world), {
    text: 'Soon',
    doneAt: '2999-01-01T00:00:00Z',
  });

  expect(note.doneAt).toBe(note.arrivedAt);
});

test('a phone whose clock is a little slow does not start a task before it was assigned', async () => {
  const { id, task } = await activeIncident(world);
  const doneAt = new Date(Date.now() - 2 * SECOND_MS).toISOString();

  await world.patrol12.patch(`/tasks/${task.id}`, { state: 'in_progress', doneAt });

  expect((await timelineOf(world.engine4, id)).at(-1).kind).toBe('task_started');
});

test('a note that is sent again is kept once', async () => {
  const incident = await activeIncident(world);
  const note = { id: randomUUID(), text: 'Meters read zero.' };

  await Promise.all([addNote(incident, note), addNote(incident, note)]);

  const entries = await timelineOf(world.engine4, incident.id);
  expect(entries.filter(({ kind }) => kind === 'note')).toHaveLength(1);
});

test('phones keep only the latest entries, while the server keeps all', async () => {
  const incident = await activeIncident(world);
  for (let count = 0; count < limits.timelineEntriesOnPhone; count += 1) {
    await addNote(incident, { text: `Note ${count}` });
  }

  const kept = await copyOf(world.engine4, timelineRecords);

  expect(kept.map(({ kind }) => kind)).toEqual(Array(limits.timelineEntriesOnPhone).fill('note'));
  expect((await timelineOf(world.engine4, incident.id))[0].kind).toBe('opened');
});

test('pages from the newest entry back hold the whole timeline', async () => {
  const { id, path } = await activeIncident(world);

  const page = await world.engine4.get(`${path}/timeline?order=newest&limit=2`);
  const rest = await world.engine4.get(`${path}/timeline?order=newest&cursor=${page.nextCursor}`);

  expect([...page.items, ...rest.items].reverse()).toEqual(await timelineOf(world.engine4, id));
});

test('the export keeps a formula as text', async () => {
  const incident = await activeIncident(world);
  await addNote(incident, { text: '=SUM(1,2)\n"second" line' });

  const csv = await world.patrol12.get(`${incident.path}/timeline.csv`);

  expect(Papa.parse(csv, { header: true }).data.at(-1)).toMatchObject({
    Who: 'Engine 4',
    Department: 'Fire',
    Event: 'Note',
    Subject: `'=SUM(1,2)\n"second" line`,
  });
});

test('an export goes in the audit log', async () => {
  const { path } = await activeIncident(world);

  await world.patrol12.get(`${path}/timeline.csv`);

  expect((await world.policeAdmin.get('/audit')).items[0]).toMatchObject({ action: 'exported' });
});
