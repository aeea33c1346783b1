import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addPost } from '../../../dev/testing/conversations';
import { formWith, tinyJpeg } from '../../../dev/testing/uploads';
import { addGasLeak, aHydrant, metresAway, setUpWorld } from '../support/world';
import { alertsOf, beAt } from '../warnings/support';

const world = setUpWorld();

function addType(admin, id?) {
  return admin.post('/object-types', { id, name: 'Cistern', iconKey: 'drop', color: '#2F6FED' });
}

async function addObject(admin, id?) {
  return admin.post('/objects', aHydrant(world, { id, typeId: (await addType(admin)).id }));
}

const objectPath = async (admin) => `/objects/${(await addObject(admin)).id}`;

// Each of these makes a record in the admin's own department, under an id that the phone chose.
const CREATES = {
  'object type': addType,
  object: addObject,
  'field note': async (admin, id) =>
    admin.post(`${await objectPath(admin)}/field-notes`, { id, text: 'Stiff cap.' }),
  photo: async (admin, id) =>
    admin.post(`${await objectPath(admin)}/photos/${id}`, formWith(tinyJpeg)),
  'join code': (admin, id) => admin.post('/join-codes', { id, role: 'responder' }),
  incident: (admin, id) =>
    admin.post('/incidents', { id, title: 'Leak', severity: 1, ...metresAway(0) }),
  task: (admin, id) => admin.post('/tasks', { id, title: 'Vent the roof' }),
  channel: (admin, id) => admin.post('/channels', { id, name: 'Drill', scope: 'department' }),
  message: (admin, id) =>
    admin.post('/messages', { id, channelId: admin.departmentId, text: 'Water on' }),
  'chat photo': (admin, id) =>
    admin.post(`/channels/${admin.departmentId}/photos/${id}`, formWith(tinyJpeg)),
  post: (admin, id) => addPost(admin, { id }),
  reply: async (admin, id) =>
    admin.post(`/posts/${(await addPost(admin)).id}/replies`, { id, body: 'Noted.' }),
};

test.each(Object.entries(CREATES))(
  'another organization cannot read or replace our %s by creating one with its id',
  async (_kind, create) => {
    const id = randomUUID();
    await create(world.fireAdmin, id);

    await expect(create(world.sheriffAdmin, id)).rejects.toMatchObject({ code: 'id_taken' });
  },
);

test('an incident cannot take over a department’s channel through its id', async () => {
  const opening = CREATES.incident(world.sheriffAdmin, world.fireAdmin.departmentId);

  await expect(opening).rejects.toMatchObject({ code: 'id_taken' });
});

test('an incident with a hazard’s id cannot withdraw that hazard’s warnings', async () => {
  const { id } = await addGasLeak(world);
  await beAt(world.engine4, 0);
  await CREATES.incident(world.policeAdmin, id);

  await world.policeAdmin.put(`/incidents/${id}/departments/${world.worksAdmin.departmentId}`);

  expect(await alertsOf(world.engine4)).toMatchObject([{ kind: 'proximity', refId: id }]);
});
