import { objectRecords } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { DAY_MS } from '@muster/domain/time';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { changeUser } from '../../src/modules/accounts/service';
import { pruneFeed } from '../../src/modules/feed/queries';
import { createObject } from '../../src/modules/objects/service';
import { copyOf, followFeed } from '../support/feed';
import { addManyHydrants } from './manyHydrants';
import { addGasLeak, addHydrant, aHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

const pageAfter = (caller, { cursor }) => caller.get(`/changes?cursor=${cursor}`);
const objectIdsIn = ({ changes }) =>
  changes.filter(({ kind }) => kind === 'object').map(({ id }) => id);

test('unsharing sends a removal to the department that lost the object', async () => {
  const { id } = await addHydrant(world, sharedWith(world.patrol12));
  const { changes } = await followFeed(world, world.patrol12);

  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });

  await expect.poll(() => changes).toEqual([{ kind: 'object', id, record: null }]);
});

test('a department that lost an object hears nothing of its later edits', async () => {
  const { id } = await addHydrant(world, sharedWith(world.patrol12));
  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });
  const start = await world.patrol12.get('/changes');

  await world.fireDispatch.patch(`/objects/${id}`, { title: 'Renamed' });

  expect((await pageAfter(world.patrol12, start)).changes).toEqual([]);
});

test('another department learns of a type only with one of its objects', async () => {
  await addHydrant(world, sharedWith(world.patrol12));

  const types = await copyOf(world.patrol12, objectTypeRecords);

  expect(types.filter((type) => type.departmentId === world.fireAdmin.departmentId)).toEqual([
    world.types.hydrant,
  ]);
});

test('a write that commits after a later one is not skipped', async () => {
  await addHydrant(world);
  const { slow, page } = await world.server.context.db.transaction(async (tx) => {
    const uncommitted = await createObject(tx, world.engine4, aHydrant(world));
    await addHydrant(world);
    return { slow: uncommitted, page: await world.engine4.get('/changes') };
  });

  expect(objectIdsIn(await pageAfter(world.engine4, page))).toEqual([slow.id]);
});

test('a copy of several pages holds every object', async () => {
  await addManyHydrants(world, 4500);

  expect(await copyOf(world.engine4, objectRecords)).toHaveLength(4500);
});

test('the first page of a long copy holds the hazards', async () => {
  await addManyHydrants(world, 2500);
  const { id } = await addGasLeak(world, { id: 'ffffffff-ffff-4fff-bfff-ffffffffffff' });

  expect(objectIdsIn(await world.engine4.get('/changes'))).toContain(id);
});

test('a change of rights starts a fresh copy', async () => {
  const start = await world.engine4.get('/changes');

  await world.server.context.db.transaction((tx) =>
    changeUser(tx, world.engine4.id, { role: 'dispatcher' }),
  );

  expect(await pageAfter(world.engine4, start)).toMatchObject({ fresh: true });
});

test('a cursor older than the log starts a fresh copy', async () => {
  const start = await world.engine4.get('/changes');
  await addHydrant(world);

  await pruneFeed(world.server.context.db, new Date(Date.now() + 31 * DAY_MS));

  expect(await pageAfter(world.engine4, start)).toMatchObject({ fresh: true });
});

test('a cursor whose number was reused after a restore starts a fresh copy', async () => {
  const start = await world.engine4.get('/changes');

  await world.server.context.db.run(sql`update changes set stamp = gen_random_uuid()`);

  expect(await pageAfter(world.engine4, start)).toMatchObject({ fresh: true });
});
