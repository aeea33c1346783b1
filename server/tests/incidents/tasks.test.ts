import { limits } from '@muster/domain/limits';
import { taskRecords } from '@muster/domain/tasks/task';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { activeIncident, assignTask } from '../../../dev/testing/incidents';
import { sharePosition } from '../../../dev/testing/positions';
import { changeObject, lockForChange } from '../../src/modules/objects/service';
import { copyOf } from '../support/feed';
import { untilBlocked } from '../support/locks';
import { addGasLeak, setUpWorld } from '../support/world';

const world = setUpWorld();

const change = (caller, task, body) => caller.patch(`/tasks/${task.id}`, body);
const reread = (task) => world.fireDispatch.get(`/tasks/${task.id}`);

async function pushesTo({ id }) {
  return (await world.recordings()).pushes.filter(({ userId }) => userId === id);
}

async function taskThatIs(state) {
  const task = await assignTask(world, state === 'new' ? { assigneeId: null } : {});
  if (state === 'cancelled') await change(world.fireDispatch, task, { state });
  if (state === 'in_progress' || state === 'done')
    await change(world.engine4, task, { state: 'in_progress' });
  if (state === 'done') await change(world.engine4, task, { state });
  return task;
}

test('assigning a task adds the assignee and their department to the incident', async () => {
  const { path } = await activeIncident(world);

  expect(await world.patrol12.get(path)).toMatchObject({
    participantIds: [world.fireDispatch.id, world.patrol12.id],
    departmentIds: [world.fireDispatch.departmentId, world.patrol12.departmentId],
  });
});

test('the assignee gets one push, which opens the task', async () => {
  const { task } = await activeIncident(world);

  expect(await pushesTo(world.patrol12)).toMatchObject([
    { title: 'New task', body: 'Close Mill Street', data: { link: `/tasks/${task.id}` } },
  ]);
});

test.each([
  ['new', 'assigned', /given to someone/],
  ['new', 'in_progress', /Assign this task/],
  ['new', 'done', /Start this task/],
  ['assigned', 'new', /assignee is removed/],
  ['assigned', 'done', /Start this task/],
  ['in_progress', 'new', /assignee is removed/],
  ['in_progress', 'assigned', /given to someone/],
  ...['new', 'assigned', 'in_progress', 'cancelled'].map((to) => ['done', to, /already done/]),
  ...['new', 'assigned', 'in_progress', 'done'].map((to) => ['cancelled', to, /was cancelled/]),
])('going from %s to %s is refused with its reason', async (from, state, reason) => {
  const task = await taskThatIs(from);

  await expect(change(world.engine4, task, { state })).rejects.toMatchObject({
    status: 409,
    message: expect.stringMatching(reason),
  });
  expect((await reread(task)).state).toBe(from);
});

test.each(['new', 'assigned', 'in_progress'])(
  'a dispatcher cancels a task that is %s',
  async (state) => {
    const task = await taskThatIs(state);

    await change(world.fireDispatch, task, { state: 'cancelled' });

    expect((await reread(task)).state).toBe('cancelled');
  },
);

test('only the assignee moves a task forward', async () => {
  const task = await assignTask(world);

  await expect(change(world.ladder2, task, { state: 'in_progress' })).rejects.toMatchObject({
    status: 403,
  });
});

test.each([{ state: 'cancelled' }, { assigneeId: null }, { title: 'Something easier' }])(
  'the assignee cannot send %o',
  async (body) => {
    const task = await assignTask(world);

    await expect(change(world.engine4, task, body)).rejects.toMatchObject({ status: 403 });
  },
);

test('a responder gives a task to themselves, and to nobody else', async () => {
  const giveTo = ({ id }) => world.engine4.post('/tasks', { title: 'Refuel', assigneeId: id });

  expect(await giveTo(world.engine4)).toMatchObject({ state: 'assigned' });
  await expect(giveTo(world.ladder2)).rejects.toMatchObject({ status: 403 });
});

test('a reassigned task starts over with its new assignee', async () => {
  const task = await taskThatIs('in_progress');

  await change(world.fireDispatch, task, { assigneeId: world.ladder2.id });

  expect(await reread(task)).toMatchObject({ state: 'assigned', assigneeName: 'Ladder 2' });
});

test('someone whose task is given to another is told', async () => {
  const task = await assignTask(world);

  await change(world.fireDispatch, task, { assigneeId: world.ladder2.id });

  expect((await pushesTo(world.engine4)).map(({ title }) => title)).toContain(
    'No longer your task',
  );
});

test('a task without an incident does not exist for another department', async () => {
  const task = await assignTask(world);

  await expect(change(world.policeDispatch, task, { state: 'cancelled' })).rejects.toMatchObject({
    status: 404,
  });
  expect((await world.policeDispatch.get('/tasks')).items).toEqual([]);
});

test.each(['patrol12', 'resident'])('a task without an incident cannot go to %s', async (key) => {
  await expect(assignTask(world, { assigneeId: world[key].id })).rejects.toMatchObject({
    fields: { assigneeId: expect.any(String) },
  });
});

test.each([
  ['assigneeId', 400],
  ['objectId', 400],
  ['incidentId', 404],
])('an unknown %s is refused with %i', async (field, status) => {
  await expect(assignTask(world, { [field]: randomUUID() })).rejects.toMatchObject({ status });
});

test.each(['tomorrow', '0000-01-01T00:00:00Z', '2027-01-01T00:00:00+23:00'])(
  'the due time %s is refused by name',
  async (dueAt) => {
    await expect(assignTask(world, { dueAt })).rejects.toMatchObject({
      status: 400,
      fields: { dueAt: 'Enter a date and time.' },
    });
  },
);

test('a leaver’s open tasks go back to dispatch, and their finished ones stay theirs', async () => {
  const [open, done] = [await taskThatIs('in_progress'), await taskThatIs('done')];

  await world.fireAdmin.patch(`/members/${world.engine4.id}`, { active: false });

  expect(await reread(open)).toMatchObject({ state: 'new', assigneeId: null });
  expect(await reread(done)).toMatchObject({ state: 'done', assigneeName: 'Engine 4' });
});

test('dispatch is told when someone leaves an incident with a task open', async () => {
  const { path, task } = await activeIncident(world);

  await world.patrol12.delete(`${path}/participants/${world.patrol12.id}`);

  expect((await reread(task)).state).toBe('new');
  expect((await pushesTo(world.policeDispatch)).map(({ title }) => title)).toContain(
    'A task needs a new assignee',
  );
});

test('a task finished three days ago leaves phones, while an open one stays', async () => {
  await taskThatIs('done');
  const open = await assignTask(world);

  await world.passTime(limits.finishedWorkOnPhoneMs);

  expect(await copyOf(world.engine4, taskRecords)).toEqual([open]);
});

test('a task about a hazard can go to someone near it while the hazard is being edited', async () => {
  const { db } = world.server.context;
  const { id: objectId } = await addGasLeak(world);
  await sharePosition(world.engine4);

  const { assigning } = await db.transaction(async (tx) => {
    await lockForChange(tx, world.fireDispatch, objectId);
    const assigning = assignTask(world, { objectId });
    await untilBlocked(db);
    await changeObject(tx, world.fireDispatch, objectId, { hazardRadiusM: 500 });
    return { assigning };
  });

  expect(await assigning).toMatchObject({ state: 'assigned' });
});
