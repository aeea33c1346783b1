import { memberRecords } from '@muster/domain/accounts/user';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { agreementRecords } from '@muster/domain/organizations/agreement';
import { DAY_MS } from '@muster/domain/time';
import { createObject } from '@muster/server/modules/objects/service';
import { expect, test } from 'vitest';
import { agreeWithSheriff, proposeToSheriff } from '../../../dev/testing/agreements';
import { copyOf } from '../support/feed';
import { untilBlocked } from '../support/locks';
import { addHydrant, aHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

const shareWithSheriff = () => addHydrant(world, sharedWith(world.deputy3));
const end = ({ id }, admin = world.fireAdmin) => admin.delete(`/agreements/${id}`);
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

test('a proposal does not yet allow sharing', async () => {
  await proposeToSheriff(world);

  await expect(shareWithSheriff()).rejects.toMatchObject({ status: 400 });
});

test('an accepted agreement allows sharing', async () => {
  await agreeWithSheriff(world);

  const { id } = await shareWithSheriff();

  expect(await copyOf(world.deputy3, objectRecords)).toMatchObject([{ id }]);
});

test('an agreement does not extend to the organization’s other departments', async () => {
  await agreeWithSheriff(world);
  const { geometry } = await addHydrant(world);
  const roadblock = { typeId: world.types.roadblock.id, title: 'Closed', geometry };

  await expect(
    world.policeAdmin.post('/objects', { ...roadblock, ...sharedWith(world.deputy3) }),
  ).rejects.toMatchObject({ fields: { sharedWith: expect.any(String) } });
});

test.each([objectRecords, objectTypeRecords, memberRecords])(
  'an agreement reveals no $name by itself',
  async (kind) => {
    await addHydrant(world, sharedWith(world.patrol12));
    const before = await copyOf(world.sheriffAdmin, kind);

    await agreeWithSheriff(world);

    expect(await copyOf(world.sheriffAdmin, kind)).toEqual(before);
  },
);

test('only admins see a proposal', async () => {
  await proposeToSheriff(world);

  expect(await copyOf(world.sheriffAdmin, agreementRecords)).toHaveLength(1);
  expect(await copyOf(world.deputy3, agreementRecords)).toEqual([]);
});

test('the proposer cannot accept', async () => {
  const { id } = await proposeToSheriff(world);

  await expect(world.fireAdmin.post(`/agreements/${id}/accept`)).rejects.toMatchObject({
    status: 403,
  });
});

test('an agreement does not exist for a third department', async () => {
  const agreement = await agreeWithSheriff(world);

  await expect(end(agreement, world.policeAdmin)).rejects.toMatchObject({ status: 404 });
});

test('two departments have one agreement, whoever proposes', async () => {
  await proposeToSheriff(world);

  await expect(
    world.sheriffAdmin.post('/agreements', { partnerDeptId: world.fireAdmin.departmentId }),
  ).rejects.toMatchObject({ code: 'agreement_exists' });
});

test('an expiry in the past is refused', async () => {
  await expect(proposeToSheriff(world, { expiresAt: inDays(-1) })).rejects.toMatchObject({
    fields: { expiresAt: 'Choose a time in the future.' },
  });
});

test.each(['fireAdmin', 'sheriffAdmin'])('%s ends it, and objects and types go', async (admin) => {
  const agreement = await agreeWithSheriff(world);
  await shareWithSheriff();

  await end(agreement, world[admin]);

  expect(await copyOf(world.deputy3, objectRecords)).toEqual([]);
  expect(await copyOf(world.deputy3, objectTypeRecords)).toEqual([]);
});

test('ending it leaves an object’s other shares', async () => {
  const agreement = await agreeWithSheriff(world);
  const { id } = await addHydrant(world, sharedWith(world.deputy3, world.patrol12));

  await end(agreement);

  expect(await world.patrol12.get(`/objects/${id}`)).toMatchObject(sharedWith(world.patrol12));
});

test('shares made while it ends are refused or withdrawn', async () => {
  const agreement = await agreeWithSheriff(world);
  const shareSeveral = () => Array.from({ length: 15 }, shareWithSheriff);

  await Promise.allSettled([...shareSeveral(), end(agreement), ...shareSeveral()]);

  expect(await copyOf(world.deputy3, objectRecords)).toEqual([]);
});

test('ending waits for a share that is still being saved, and withdraws it', async () => {
  const { db } = world.server.context;
  const agreement = await agreeWithSheriff(world);

  const { ending } = await db.transaction(async (tx) => {
    await createObject(tx, world.fireDispatch, aHydrant(world, sharedWith(world.deputy3)));
    const ending = end(agreement);
    await untilBlocked(db);
    return { ending };
  });
  await ending;

  expect(await copyOf(world.deputy3, objectRecords)).toEqual([]);
});

test('shares last until the agreement expires', async () => {
  await agreeWithSheriff(world, { expiresAt: inDays(2) });
  await shareWithSheriff();

  await world.passTime(DAY_MS);
  expect(await copyOf(world.deputy3, objectRecords)).toHaveLength(1);

  await world.passTime(2 * DAY_MS);
  expect(await copyOf(world.deputy3, objectRecords)).toEqual([]);
});

test('a deleted object that is restored after the end is no longer shared', async () => {
  const agreement = await agreeWithSheriff(world);
  const { id } = await shareWithSheriff();
  await world.fireDispatch.delete(`/objects/${id}`);
  await end(agreement);

  await world.fireDispatch.post(`/objects/${id}/restore`);

  expect(await world.engine4.get(`/objects/${id}`)).toMatchObject({
    visibility: 'department',
    sharedWith: [],
  });
});

test('the other side’s admin is notified of a proposal', async () => {
  await proposeToSheriff(world);

  expect((await world.recordings()).pushes).toMatchObject([
    { userId: world.sheriffAdmin.id, body: 'With Fire (Cedar Bend).' },
  ]);
});
