import { messageRecords } from '@muster/domain/chat/message';
import sql, { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { addPost, say } from '../../../dev/testing/conversations';
import { assignTask, openIncident, timelineOf } from '../../../dev/testing/incidents';
import { raiseEmergency } from '../../../dev/testing/positions';
import { reportWire } from '../../../dev/testing/residents';
import { copyOf } from '../support/feed';
import { aHydrant, setUpWorld } from '../support/world';

const world = setUpWorld();

async function tablesHolding(text) {
  const { db } = world.server.context;
  const tables = await db.all(sql`select tablename from pg_tables where schemaname = 'public'`);
  const holding = [];
  for (const { tablename } of tables) {
    const query = sql`select 1 from ${raw(tablename)} as row where strpos(row::text, ${text}) > 0`;
    if (await db.first(query)) holding.push(tablename);
  }
  return holding;
}

async function doADaysWork(member) {
  const hydrant = await member.post('/objects', aHydrant(world));
  await member.post(`/objects/${hydrant.id}/field-notes`, { text: 'Behind the hedge.' });
  await say(member, member.departmentId, 'On our way.');
  await addPost(member);
  const { id: incidentId } = await openIncident(world);
  const task = await assignTask(world, { incidentId, assigneeId: member.id });
  await member.patch(`/tasks/${task.id}`, { state: 'in_progress' });
  await member.patch(`/tasks/${task.id}`, { state: 'done' });
  await member.post(`${(await raiseEmergency(world.fireDispatch)).path}/acknowledgements`);
  await world.fireDispatch.post(`/incidents/${incidentId}/roll-calls`, {});
}

test('a member’s name and address are left in no table', async () => {
  await doADaysWork(world.engine4);

  await world.engine4.delete('/me');

  expect(await tablesHolding(world.engine4.displayName)).toEqual([]);
  expect(await tablesHolding(world.engine4.email)).toEqual([]);
});

test('a name that the member used earlier is left in no table either', async () => {
  await doADaysWork(world.engine4);
  await world.engine4.patch('/me', { displayName: 'Engine 9' });

  await world.engine4.delete('/me');

  expect(await tablesHolding(world.engine4.displayName)).toEqual([]);
});

test('a colleague of the same name stays on a timeline', async () => {
  const { id: incidentId } = await openIncident(world);
  await assignTask(world, { incidentId });
  await world.ladder2.patch('/me', { displayName: world.engine4.displayName });

  await world.ladder2.delete('/me');

  expect(await timelineOf(world.fireDispatch, incidentId)).toContainEqual(
    expect.objectContaining({ kind: 'task_assigned', value: world.engine4.displayName }),
  );
});

test('colleagues keep what the member wrote, without the name', async () => {
  await say(world.engine4, world.engine4.departmentId, 'On our way.');

  await world.engine4.delete('/me');

  expect(await copyOf(world.ladder2, messageRecords)).toMatchObject([
    { text: 'On our way.', authorName: 'Deleted account' },
  ]);
});

test('the session ends, which tells a phone to wipe its copy', async () => {
  await world.resident.delete('/me');

  await expect(world.resident.get('/me')).rejects.toMatchObject({ code: 'session_ended' });
});

test('the same address starts anew, with no reports', async () => {
  await reportWire(world);
  await world.resident.delete('/me');

  const returned = await world.signIn(world.resident.email);

  expect((await returned.get('/reports')).items).toEqual([]);
});

test('a deactivated member deletes their account with a mailed code', async () => {
  const { id, email } = world.engine4;
  await world.fireAdmin.patch(`/members/${id}`, { active: false });
  await world.anonymous.post('/auth/request', { email });

  await world.anonymous.post('/auth/delete-account', {
    email,
    code: await world.mailedCode(email),
  });

  expect(await tablesHolding(email)).toEqual([]);
});

test('the last admin is refused', async () => {
  await expect(world.fireAdmin.delete('/me')).rejects.toMatchObject({ code: 'last_admin' });
});

test('a member whose call for help is open is refused', async () => {
  await raiseEmergency(world.engine4);

  await expect(world.engine4.delete('/me')).rejects.toMatchObject({ code: 'in_emergency' });
});
