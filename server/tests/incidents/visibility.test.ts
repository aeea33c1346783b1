import { incidentRecords } from '@muster/domain/incidents/incident';
import { timelineRecords } from '@muster/domain/incidents/timeline';
import { taskRecords } from '@muster/domain/tasks/task';
import { expect, test } from 'vitest';
import { agreeWithSheriff } from '../../../dev/testing/agreements';
import { activeIncident, assignTask, openIncident } from '../../../dev/testing/incidents';
import { copyOf } from '../support/feed';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

/** Everything that the server will tell someone, as one text. */
async function allToldTo(caller, { path, task }) {
  const paths = [
    '/changes',
    '/incidents',
    path,
    `${path}/timeline`,
    `${path}/timeline.csv`,
    '/tasks',
    `/tasks/${task.id}`,
    '/alerts',
  ];
  const { pushes } = await world.recordings();
  const answers = await Promise.all(paths.map((each) => caller.get(each)));
  return JSON.stringify([answers, pushes.filter(({ userId }) => userId === caller.id)]);
}

/** Links a preplan of Fire's to the incident, and to Patrol 12's task. */
async function incidentWithPreplan(sharing = {}) {
  const typeId = world.types.preplan.id;
  const preplan = await addHydrant(world, { typeId, title: 'Theatre preplan', ...sharing });
  const { id } = await openIncident(world, { objectIds: [preplan.id] });
  const task = await assignTask(world, {
    incidentId: id,
    assigneeId: world.patrol12.id,
    objectId: preplan.id,
  });
  return { path: `/incidents/${id}`, task, preplan, trace: new RegExp(`${preplan.id}|Theatre`) };
}

async function incidentWithDeputy() {
  const agreement = await agreeWithSheriff(world);
  const { id } = await openIncident(world, { departmentIds: [world.deputy3.departmentId] });
  const task = await world.sheriffAdmin.post('/tasks', {
    title: 'Hold the bridge',
    incidentId: id,
    assigneeId: world.deputy3.id,
  });
  return { id, task, agreement };
}

test('a department that takes no part sees only the outline', async () => {
  const { path } = await activeIncident(world);

  const fetched = await world.worksDispatch.get(path);

  expect(Object.keys(fetched).sort().join(' ')).toBe(
    'createdAt id lat lng number orgId severity state title',
  );
  expect(await copyOf(world.worksDispatch, incidentRecords)).toEqual([fetched]);
});

test('a department that takes no part gets no tasks', async () => {
  const { task } = await activeIncident(world);

  await expect(world.worksDispatch.get(`/tasks/${task.id}`)).rejects.toMatchObject({ status: 404 });
  expect(await copyOf(world.worksDispatch, taskRecords)).toEqual([]);
});

test('a department that takes no part gets no timeline', async () => {
  const { path } = await activeIncident(world);

  await expect(world.worksDispatch.get(`${path}/timeline`)).rejects.toMatchObject({ status: 404 });
  expect(await copyOf(world.worksDispatch, timelineRecords)).toEqual([]);
});

test.each(['resident', 'sheriffAdmin'])('an incident does not exist for the %s', async (key) => {
  const { path } = await activeIncident(world);

  await expect(world[key].get(path)).rejects.toMatchObject({ status: 404 });
  expect((await world[key].get('/incidents')).items).toEqual([]);
  expect(await copyOf(world[key], incidentRecords)).toEqual([]);
});

test.each(['patrol12', 'worksDispatch'])('%s cannot run the incident', async (key) => {
  const { path } = await activeIncident(world);

  await expect(world[key].patch(path, { state: 'resolved' })).rejects.toMatchObject({
    status: 403,
  });
});

test('a department that is brought in gets the tasks that already exist', async () => {
  const { path, task } = await activeIncident(world);

  await world.policeDispatch.put(`${path}/departments/${world.gasCrew2.departmentId}`);

  expect(await copyOf(world.gasCrew2, taskRecords)).toEqual([task]);
});

test('a Fire-only preplan linked to the incident appears to Police nowhere', async () => {
  const incident = await incidentWithPreplan();

  expect(await allToldTo(world.engine4, incident)).toMatch(incident.trace);
  expect(await allToldTo(world.patrol12, incident)).not.toMatch(incident.trace);
  expect(await allToldTo(world.policeDispatch, incident)).not.toMatch(incident.trace);
});

test('a preplan that is no longer shared leaves no trace with Police', async () => {
  const incident = await incidentWithPreplan(sharedWith(world.patrol12));

  await world.fireDispatch.patch(`/objects/${incident.preplan.id}`, { visibility: 'department' });

  expect(await allToldTo(world.patrol12, incident)).not.toMatch(incident.trace);
});

test('sharing with the incident shows the object and its links in one step', async () => {
  const { path, preplan } = await incidentWithPreplan();

  await world.fireDispatch.post(`${path}/objects/${preplan.id}/share`);

  expect(await copyOf(world.patrol12, incidentRecords)).toMatchObject([
    { objectIds: [preplan.id] },
  ]);
  expect(await copyOf(world.patrol12, taskRecords)).toMatchObject([{ objectId: preplan.id }]);
});

test('Police replacing the links leaves those that only Fire can see', async () => {
  const { path, preplan } = await incidentWithPreplan();

  await world.policeDispatch.patch(path, { objectIds: [] });

  expect((await world.fireDispatch.get(path)).objectIds).toEqual([preplan.id]);
});

test('Police clearing a task’s link leaves one that only Fire can see', async () => {
  const { task, preplan } = await incidentWithPreplan();

  await world.policeDispatch.patch(`/tasks/${task.id}`, { objectId: null });

  expect(await world.fireDispatch.get(`/tasks/${task.id}`)).toMatchObject({ objectId: preplan.id });
});

test('a deleted object leaves its incident and its task without the link', async () => {
  const { preplan } = await incidentWithPreplan();

  await world.fireDispatch.delete(`/objects/${preplan.id}`);

  expect(await copyOf(world.engine4, incidentRecords)).toMatchObject([{ objectIds: [] }]);
  expect(await copyOf(world.engine4, taskRecords)).toMatchObject([{ objectId: null }]);
});

test('undoing an object’s deletion gives its incident and its task the link back', async () => {
  const { preplan } = await incidentWithPreplan();
  await world.fireDispatch.delete(`/objects/${preplan.id}`);

  await world.fireDispatch.post(`/objects/${preplan.id}/restore`);

  expect(await copyOf(world.engine4, incidentRecords)).toMatchObject([{ objectIds: [preplan.id] }]);
  expect(await copyOf(world.engine4, taskRecords)).toMatchObject([{ objectId: preplan.id }]);
});

test('another jurisdiction cannot be brought in without an agreement', async () => {
  const { path } = await activeIncident(world);

  await expect(
    world.fireDispatch.put(`${path}/departments/${world.deputy3.departmentId}`),
  ).rejects.toMatchObject({ status: 400 });
});

test('an ended agreement takes the incident from the other jurisdiction', async () => {
  const { id, agreement } = await incidentWithDeputy();

  await world.fireAdmin.delete(`/agreements/${agreement.id}`);

  await expect(world.deputy3.get(`/incidents/${id}`)).rejects.toMatchObject({ status: 404 });
  expect(JSON.stringify(await world.deputy3.get('/changes'))).not.toContain(id);
});

test('an ended agreement returns the other jurisdiction’s tasks to the lead department', async () => {
  const { task, agreement } = await incidentWithDeputy();

  await world.sheriffAdmin.delete(`/agreements/${agreement.id}`);

  expect(await world.fireDispatch.get(`/tasks/${task.id}`)).toMatchObject({
    state: 'new',
    assigneeId: null,
    departmentId: world.fireDispatch.departmentId,
  });
});
