import { expect, test } from 'vitest';
import { addHydrant, pointAt, setUpWorld } from '../support/world';

const world = setUpWorld();

const TOWN = 'bbox=-97,40,-96,41';
const FAR_AWAY = 'bbox=10,10,11,11';

const listed = async (query) => (await world.fireAdmin.get(`/objects?${query}`)).items;

test('a box leaves out what lies beyond it', async () => {
  await addHydrant(world);

  expect(await listed(FAR_AWAY)).toEqual([]);
});

test('a box of no size finds the object at that spot', async () => {
  await addHydrant(world, { geometry: pointAt({ lat: 52, lng: 10 }) });

  expect(await listed('bbox=10,52,10,52')).toHaveLength(1);
});

test('a box across the antimeridian finds objects on both sides', async () => {
  await addHydrant(world, { geometry: pointAt({ lat: 52, lng: 179.5 }) });
  await addHydrant(world, { geometry: pointAt({ lat: 52, lng: -179.5 }) });

  expect(await listed('bbox=179,51,-179,53')).toHaveLength(2);
});

test('a box finds an object that was moved into it', async () => {
  const { id } = await addHydrant(world);

  await world.fireDispatch.patch(`/objects/${id}`, { geometry: pointAt({ lat: 10.5, lng: 10.5 }) });

  expect(await listed(FAR_AWAY)).toMatchObject([{ id }]);
});

test('a box still finds an object whose author has deleted their account', async () => {
  await addHydrant(world);

  await world.fireDispatch.delete('/me');

  expect(await listed(TOWN)).toMatchObject([{ createdByName: 'Deleted account' }]);
});

test.each([
  ['all objects', 'limit=2'],
  ['a box', `limit=2&${TOWN}`],
])('the pages of %s give each object once', async (_what, query) => {
  const added = await Promise.all([addHydrant(world), addHydrant(world), addHydrant(world)]);

  const first = await world.fireAdmin.get(`/objects?${query}`);
  const rest = await listed(`${query}&cursor=${first.nextCursor}`);

  expect([...first.items, ...rest].map(({ id }) => id)).toEqual(added.map(({ id }) => id).sort());
});
