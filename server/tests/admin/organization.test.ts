import { organizationRecords } from '@muster/domain/organizations/organization';
import { expect, test } from 'vitest';
import { copyOf } from '../support/feed';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const baseMap = {
  kind: 'xyz',
  url: 'https://gis.cedarbend.test/{z}/{x}/{y}.png?key=secret',
  tileSize: 256,
  attribution: 'Cedar Bend GIS',
};
const change = (body, caller = world.fireAdmin) => caller.patch('/organization', body);
const cityAsSeenBy = async (caller) =>
  (await copyOf(caller, organizationRecords)).find(({ id }) => id === world.fireAdmin.orgId);

test('the base map reaches all of the organization’s staff', async () => {
  await change({ baseMap });

  expect(await cityAsSeenBy(world.patrol12)).toMatchObject({ baseMap });
});

test('residents get the emergency number but not the base map’s address', async () => {
  await change({ baseMap, emergencyNumber: '112' });

  expect(await cityAsSeenBy(world.resident)).toMatchObject({
    emergencyNumber: '112',
    baseMap: null,
  });
});

test('changing one setting leaves the others', async () => {
  const homeView = { lat: 40.8, lng: -96.7, zoom: 13 };
  await change({ homeView, baseMap });

  expect(await change({ baseMap: null })).toMatchObject({ homeView, baseMap: null });
});

test.each([
  ['xyz', 'https://gis.cedarbend.test/tiles'],
  ['xyz', 'http://gis.cedarbend.test/{z}/{x}/{y}.png'],
  ['arcgis', 'https://gis.cedarbend.test/rest/services/Hydrants/FeatureServer/0'],
])('an %s base map at %s is refused', async (kind, url) => {
  await expect(change({ baseMap: { ...baseMap, kind, url } })).rejects.toMatchObject({
    fields: { 'baseMap.url': expect.any(String) },
  });
});

test('a dispatcher cannot change the organization', async () => {
  await expect(change({ emergencyNumber: '112' }, world.fireDispatch)).rejects.toMatchObject({
    status: 403,
  });
});
