import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addHydrant, aHydrant, pointAt, setUpWorld } from '../support/world';

const world = setUpWorld();

const listed = async (query = '') => (await world.engine4.get(`/objects?${query}`)).items;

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

test('a box leaves out what lies beyond it', async () => {
  await addHydrant(world);

  expect(await listed('bbox=10,10,11,11')).toEqual([]);
});

test('a box across the antimeridian finds objects on both sides', async () => {
  await addHydrant(world, { geometry: pointAt({ lat: 52, lng: 179.5 }) });
  await addHydrant(world, { geometry: pointAt({ lat: 52, lng: -179.5 }) });

  expect(await listed('bbox=179,51,-179,53')).toHaveLength(2);
});

test('pages give each object once', async () => {
  const added = await Promise.all([addHydrant(world), addHydrant(world), addHydrant(world)]);

  const first = await world.engine4.get('/objects?limit=2');
  const rest = await listed(`limit=2&cursor=${first.nextCursor}`);

  expect([...first.items, ...rest].map(({ id }) => id)).toEqual(added.map(({ id }) => id).sort());
});

test('a new object of an archived type is refused', async () => {
  await world.fireAdmin.patch(`/object-types/${world.types.hydrant.id}`, { archived: true });

  await expect(addHydrant(world)).rejects.toHaveProperty('fields.typeId');
});
