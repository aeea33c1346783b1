import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addHydrant, aHydrant, setUpWorld } from '../support/world';

const world = setUpWorld();

const listed = async () => (await world.engine4.get('/objects')).items;

test('a create that is sent again with its id adds one object', async () => {
  const id = randomUUID();

  await Promise.all([addHydrant(world, { id }), addHydrant(world, { id })]);

  expect(await listed()).toHaveLength(1);
});

test('reusing the id of a hidden object does not reveal that object', async () => {
  const { id } = await addHydrant(world);
  const roadblock = aHydrant(world, { id, typeId: world.types.roadblock.id });

  await expect(world.patrol12.post('/objects', roadblock)).rejects.toMatchObject({
    code: 'id_taken',
  });
});

test('a replayed edit does not undo a later one', async () => {
  const { id } = await addHydrant(world);
  const headers = { 'Idempotency-Key': randomUUID() };
  await world.fireDispatch.patch(`/objects/${id}`, { title: 'First' }, headers);
  await world.fireAdmin.patch(`/objects/${id}`, { title: 'Second' });

  await world.fireDispatch.patch(`/objects/${id}`, { title: 'First' }, headers);

  expect(await listed()).toMatchObject([{ title: 'Second' }]);
});

test('an edit of one field leaves the others', async () => {
  const { id } = await addHydrant(world, { props: { flow: 900, main: 8 } });

  await world.fireDispatch.patch(`/objects/${id}`, { props: { flow: 950 } });

  expect((await listed())[0].props).toEqual({ flow: 950, main: 8 });
});

test('a new object of an archived type is refused', async () => {
  await world.fireAdmin.patch(`/object-types/${world.types.hydrant.id}`, { archived: true });

  await expect(addHydrant(world)).rejects.toHaveProperty('fields.typeId');
});

test('a type that an object was changed to cannot be deleted', async () => {
  const { id } = await addHydrant(world);
  const typeId = world.types.gasLeak.id;
  await world.fireDispatch.patch(`/objects/${id}`, { typeId });

  await expect(world.fireAdmin.delete(`/object-types/${typeId}`)).rejects.toMatchObject({
    code: 'type_in_use',
  });
});
