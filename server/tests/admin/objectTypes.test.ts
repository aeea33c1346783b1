import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { expect, test } from 'vitest';
import { copyOf } from '../support/feed';
import { addHydrant, setUpWorld } from '../support/world';

const world = setUpWorld();

const pathOf = (key) => `/object-types/${world.types[key].id}`;
const namesSeenBy = async (caller) =>
  (await copyOf(caller, objectTypeRecords)).map(({ name }) => name).sort();

test('a change to a type reaches its department’s phones', async () => {
  await world.fireAdmin.patch(pathOf('hydrant'), { name: 'Fire plug' });

  expect(await copyOf(world.engine4, objectTypeRecords)).toContainEqual({
    ...world.types.hydrant,
    name: 'Fire plug',
  });
});

test('another department’s admin cannot change a type', async () => {
  await expect(world.policeAdmin.patch(pathOf('hydrant'), { name: 'Ours' })).rejects.toMatchObject({
    status: 404,
  });
});

test('an unused type can be deleted', async () => {
  await world.fireAdmin.delete(pathOf('hydrant'));

  expect(await namesSeenBy(world.engine4)).not.toContain('Hydrant');
});

test('a type in use cannot be deleted', async () => {
  await addHydrant(world);

  await expect(world.fireAdmin.delete(pathOf('hydrant'))).rejects.toMatchObject({
    code: 'type_in_use',
  });
});

test('an object stays editable, with its values, after its type’s fields change', async () => {
  const { id } = await addHydrant(world, { props: { flow: 900 } });
  const fields = { properties: { cap: { type: 'string' } }, required: ['cap'] };
  await world.fireAdmin.patch(pathOf('hydrant'), { fields });

  const edited = await world.fireDispatch.patch(`/objects/${id}`, { title: 'H-2' });

  expect(edited.props).toEqual({ flow: 900 });
});

test('a removed field keeps its title and unit for older objects', async () => {
  const { fields } = await world.fireAdmin.patch(pathOf('hydrant'), { fields: {} });

  expect(fields.retired.flow).toMatchObject({ title: 'Flow', unit: 'gpm' });
});

test('the city’s residents see the types that they may report', async () => {
  expect(await namesSeenBy(world.resident)).toEqual(['Downed wire', 'Fallen tree', 'Pothole']);
});

test('residents of another place do not see them', async () => {
  await world.resident.patch('/me', { orgId: world.sheriffAdmin.orgId });

  expect(await namesSeenBy(world.resident)).toEqual([]);
});

test('an archived type is no longer offered to residents', async () => {
  await world.worksAdmin.patch(pathOf('pothole'), { archived: true });

  expect(await namesSeenBy(world.resident)).not.toContain('Pothole');
});

test('taking the starter set twice at once adds each type once', async () => {
  const take = () => world.sheriffAdmin.post('/object-types/starter-set');

  await Promise.all([take(), take()]);

  expect(await namesSeenBy(world.deputy3)).toEqual([
    'Active threat',
    'Public event',
    'Roadblock',
    'Staging area',
  ]);
});
