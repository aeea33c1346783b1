import { addObjects } from '@muster/server/modules/objects/store';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { agreeWithSheriff } from '../../../dev/testing/agreements';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

const logOf = async (topic, admin = world.fireAdmin) =>
  (await admin.get(`/audit?topic=${topic}`)).items;

test('a sign-in is logged', async () => {
  await world.signIn(world.engine4.email);

  expect(await logOf('sign_ins')).toMatchObject([{ action: 'signed_in', actorName: 'Engine 4' }]);
});

test('a role change names who made it', async () => {
  await world.fireAdmin.patch(`/members/${world.engine4.id}`, { role: 'dispatcher' });

  expect((await logOf('members'))[0]).toMatchObject({
    action: 'role_changed',
    actorName: 'Fire admin',
    memberName: 'Engine 4',
    role: 'dispatcher',
  });
});

test('a share names the object and the departments', async () => {
  await addHydrant(world, sharedWith(world.patrol12));

  expect(await logOf('shares')).toMatchObject([
    { action: 'shared', subject: 'Hydrant H-1', departmentIds: [world.patrol12.departmentId] },
  ]);
});

test('an edit that leaves the sharing alone is not a share', async () => {
  const { id } = await addHydrant(world, sharedWith(world.patrol12));

  await world.fireDispatch.patch(`/objects/${id}`, { title: 'H-2' });

  expect(await logOf('shares')).toHaveLength(1);
});

test('a deletion is logged for the owner alone', async () => {
  const { id } = await addHydrant(world, sharedWith(world.patrol12));

  await world.fireDispatch.delete(`/objects/${id}`);

  expect(await logOf('deletions')).toMatchObject([{ action: 'deleted', subject: 'Hydrant H-1' }]);
  expect(await logOf('deletions', world.policeAdmin)).toEqual([]);
});

test('thousands of objects made public in chunks are one entry', async () => {
  const model = { ...(await addHydrant(world)), visibility: 'public' };
  const chunk = () => Array.from({ length: 1000 }, () => ({ ...model, id: randomUUID() }));

  for (const objects of [chunk(), chunk()]) {
    await world.server.context.db.transaction((tx) => addObjects(tx, world.fireAdmin, objects));
  }

  expect(await logOf('shares')).toMatchObject([{ action: 'made_public', count: 2000 }]);
});

test('an agreement’s entries do not name the other side’s people', async () => {
  await agreeWithSheriff(world);

  expect(await logOf('shares')).toMatchObject([
    { action: 'agreement_accepted', actorName: null },
    { action: 'agreement_proposed', actorName: 'Fire admin' },
  ]);
});

test('pages give each entry once, in order', async () => {
  const whole = await world.fireAdmin.get('/audit');

  const first = await world.fireAdmin.get('/audit?limit=3');
  const rest = await world.fireAdmin.get(`/audit?cursor=${first.nextCursor}`);

  expect([...first.items, ...rest.items]).toEqual(whole.items);
});

test('a dispatcher cannot read the log', async () => {
  await expect(world.fireDispatch.get('/audit')).rejects.toMatchObject({ status: 403 });
});
