import { act, screen, waitFor } from '@testing-library/react-native';
import { pointsBetween } from '@muster/domain/map/viewport';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { BackHandler } from 'react-native';
import { effect } from '@/store/outbox/write';
import { openIncident } from '../../../dev/testing/incidents';
import { area, line } from '../../../dev/town/shapes';
import { tap } from '../support/gestures';
import {
  addGasLeak,
  addHydrant,
  metresAway,
  pointAt,
  setUpWorld,
  sharedWith,
} from '../support/world';
import { addHydrants, lookAt, openMap } from './support';

const world = setUpWorld();

const sheetOf = (name) => screen.queryByRole('heading', { name });

test('a tapped marker is drawn selected and opens its sheet', async () => {
  await addHydrant(world);
  const { map } = await openMap(world);

  await map.tapMarker('Hydrant H-1');

  expect(map.markers()).toMatchObject([{ icon: 'drop', isSelected: true }]);
  expect(sheetOf('Hydrant H-1')).toBeVisible();
});

test.each([
  ['tree-evergreen', 'tree'],
  ['hazard', 'map-pin'],
])('a type whose icon is called %s draws as %s', async (iconKey, icon) => {
  await world.fireAdmin.patch(`/object-types/${world.types.hydrant.id}`, { iconKey });
  await addHydrant(world);

  const { map } = await openMap(world);

  expect(map.markers()).toMatchObject([{ icon }]);
});

test('an incident on a hazard’s spot is drawn beside the hazard', async () => {
  await addGasLeak(world, { geometry: pointAt(metresAway(0)) });
  await openIncident(world, metresAway(0));

  const { map } = await openMap(world, world.engine4, 10);

  const [hazard, incident] = map.markers();
  expect(pointsBetween(hazard, incident, 10)).toBeCloseTo(42, 0);
});

test('Android’s Back closes the sheet', async () => {
  await addHydrant(world);
  const { map } = await openMap(world);
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await map.tapMarker('Hydrant H-1');
  const [, pressBack] = listen.mock.lastCall;

  await act(async () => pressBack());

  expect(sheetOf('Hydrant H-1')).toBeNull();
});

test('an object that is unshared leaves the map, and its sheet closes', async () => {
  const { id } = await addHydrant(world, sharedWith(world.policeAdmin));
  const { map } = await openMap(world, world.patrol12);
  await map.tapMarker('Hydrant H-1');

  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });

  await waitFor(() => expect(map.titles()).toEqual([]));
  expect(sheetOf('Hydrant H-1')).toBeNull();
});

test('markers on one spot open a list to choose from', async () => {
  await Promise.all([addHydrant(world), addGasLeak(world)]);
  const { map } = await openMap(world);

  await map.tapMarker('Gas main strike');
  await tap('Hydrant H-1');

  expect(sheetOf('Hydrant H-1')).toBeVisible();
});

test('a crowd is clustered, but not a hazard or the selection in it', async () => {
  await Promise.all([addHydrants(world, 210), addGasLeak(world)]);
  const { phone, map } = await openMap(world, world.engine4, 17);
  await map.tapMarker('H-1');

  await lookAt(phone, { zoom: 8 });

  expect(map.clusters().reduce((sum, { count }) => sum + count, 0)).toBe(209);
  expect(map.titles()).toEqual(['Gas main strike', 'H-1']);
});

test('a tapped cluster opens into smaller ones', async () => {
  await addHydrants(world, 210);
  const { map } = await openMap(world, world.engine4, 8);

  await map.tapFeature(({ properties }) => properties.count === 210);

  await waitFor(() => expect(map.clusters().length).toBeGreaterThan(4));
});

test('a cluster that no zoom would separate opens as a list', async () => {
  await addHydrants(world, 201, 0);
  const { map } = await openMap(world);

  await map.tapFeature(({ properties }) => properties.count === 201);

  expect(screen.getByText('201 on this spot')).toBeVisible();
});

test('an area is drawn with its hole, and opens when tapped', async () => {
  const coordinates = [...area(0, 0, 3, 3).coordinates, ...area(1, 1, 2, 2).coordinates];
  await addHydrant(world, { title: 'Depot', geometry: { type: 'Polygon', coordinates } });
  const { map } = await openMap(world);

  await map.tapFeature(
    ({ geometry }) => geometry.type === 'Polygon' && geometry.coordinates.length === 2,
  );

  expect(sheetOf('Depot')).toBeVisible();
});

test('a hazard along a line has a diamond and a zone around it', async () => {
  await addGasLeak(world, { geometry: line([0, 0], [2, 0]) });

  const { map } = await openMap(world);

  expect(map.markers()).toMatchObject([{ icon: 'hazard', label: 'Gas main strike' }]);
  expect(map.features('hazards-zones')).toMatchObject([{ geometry: { type: 'Polygon' } }]);
});

async function changeOffline(phone, { id }, body) {
  await phone.goOffline();
  const request = { via: 'http', method: 'PATCH', path: `/objects/${id}`, body };
  const effects = [effect.change(objectRecords, id, body)];
  await act(() => phone.services.outbox.add({ label: 'Edit', subjectId: id, request, effects }));
}

test('an expired hazard loses its zone without word from the server', async () => {
  const leak = await addGasLeak(world);
  const { phone, map } = await openMap(world, world.fireDispatch);

  await changeOffline(phone, leak, { hazardExpiresAt: '2020-01-01T00:00:00.000Z' });

  expect(map.titles()).toEqual(['Gas main strike']);
  expect(map.features('hazards-zones')).toEqual([]);
});

test('an unsent change is ringed and counted', async () => {
  const hydrant = await addHydrant(world);
  const { phone, map } = await openMap(world, world.fireDispatch);

  await changeOffline(phone, hydrant, { geometry: pointAt(metresAway(40)) });

  expect(map.markers()).toMatchObject([{ ...metresAway(40), isUnsent: true }]);
  expect(screen.getByRole('button', { name: '1 unsent' })).toBeVisible();
});

test('my moving redraws my position and no objects', async () => {
  await addHydrant(world);
  const { phone, map } = await openMap(world);
  const [drawnBefore] = map.features('objects');

  await act(async () => phone.device.location.moveTo(metresAway(70)));

  expect(map.features('me').at(-1).geometry).toEqual(pointAt(metresAway(70)));
  expect(map.features('objects')[0]).toBe(drawnBefore);
});
