import { publicAlertRecords } from '@muster/domain/alerts/publicAlert';
import { HOUR_MS } from '@muster/domain/time';
import { expect, test } from 'vitest';
import { alertResidents } from '../../../dev/testing/residents';
import { copyOf } from '../support/feed';
import { metresAway, pointAt, setUpWorld } from '../support/world';

const world = setUpWorld();

async function pushesTo({ id }) {
  const { pushes } = await world.recordings();
  return pushes.filter(({ userId }) => userId === id).map(({ title }) => title);
}

test('the city’s residents get one push, even if it is sent twice', async () => {
  const { id } = await alertResidents(world);
  await alertResidents(world, { id });

  expect(await pushesTo(world.resident)).toEqual(['Public alert: Boil tap water']);
});

test('it does not exist for another organization', async () => {
  const { id } = await alertResidents(world);

  expect(await copyOf(world.sheriffAdmin, publicAlertRecords)).toEqual([]);
  await expect(world.sheriffAdmin.delete(`/public-alerts/${id}`)).rejects.toMatchObject({
    status: 404,
  });
});

test('a responder cannot send one', async () => {
  const { id: _taken, ...alert } = await alertResidents(world);

  await expect(world.engine4.post('/public-alerts', alert)).rejects.toMatchObject({ status: 403 });
});

test('a resident cannot withdraw one', async () => {
  const { id } = await alertResidents(world);

  await expect(world.resident.delete(`/public-alerts/${id}`)).rejects.toMatchObject({
    status: 403,
  });
});

test.each([
  ['expiresAt', '2020-01-01T00:00:00Z'],
  ['expiresAt', '2999-01-01T00:00:00Z'],
  ['area', pointAt(metresAway(0))],
])('a bad %s is refused by name', async (field, value) => {
  await expect(alertResidents(world, { [field]: value })).rejects.toMatchObject({
    fields: { [field]: expect.any(String) },
  });
});

test('it leaves phones when it expires', async () => {
  await alertResidents(world);

  await world.passTime(HOUR_MS);

  expect(await copyOf(world.resident, publicAlertRecords)).toEqual([]);
});

test('withdrawing it replaces the alert with word of that', async () => {
  const { id } = await alertResidents(world);

  await world.fireDispatch.delete(`/public-alerts/${id}`);

  expect((await world.resident.get('/alerts')).items).toMatchObject([
    { title: 'Withdrawn: Boil tap water' },
  ]);
});
