import { act, screen, waitFor } from '@testing-library/react-native';
import { fillIn, tap } from '../support/gestures';
import { newPhone, openApp } from '../support/phone';
import { addGasLeak, addHydrant, metresAway, pointAt, setUpWorld } from '../support/world';
import { lookAt, openMap } from './support';

const world = setUpWorld();

describe('a first look', () => {
  test('a new organization is told how to add an object', async () => {
    await openApp(world, world.fireAdmin);

    expect(await screen.findByText('No objects yet — tap + to add one.')).toBeVisible();
  });

  test('a resident is not offered to add an object', async () => {
    await openApp(world, world.resident);

    expect(screen.queryByRole('button', { name: 'Add object' })).toBeNull();
  });

  test('with no home view, the map starts on the organization’s objects', async () => {
    await addHydrant(world, { geometry: pointAt({ lat: 41.5, lng: -93.6 }) });

    const { map } = (await openApp(world, world.engine4)).device;

    expect(map.camera()).toMatchObject({ lat: expect.closeTo(41.5), lng: expect.closeTo(-93.6) });
  });

  test('location is explained before it is asked for, and the banner then goes', async () => {
    const phone = await newPhone(world, world.resident);
    phone.device.location.access = { permission: 'askable', isPrecise: false };
    await phone.launch();

    await tap('Turn on');
    await screen.findByText('Use your location');
    await tap('Continue');

    await waitFor(() => expect(screen.queryByText(/^Location is off/)).toBeNull());
  });

  async function launchWithoutToken() {
    const phone = await newPhone(world, world.engine4);
    phone.device.map.isAvailable = false;
    await phone.launch();
  }

  test('without a Mapbox token the app says so', async () => {
    await launchWithoutToken();

    expect(await screen.findByText(/built without a Mapbox token/)).toBeVisible();
  });

  test('without a Mapbox token search still opens the sheet', async () => {
    await addHydrant(world);
    await launchWithoutToken();

    await tap('Search the map');
    await fillIn('Search the map', 'h-1');
    await tap(/Hydrant H-1/);

    expect(screen.getByRole('heading', { name: 'Hydrant H-1' })).toBeVisible();
  });

  test('when the style fails to load, objects are drawn on a plain ground', async () => {
    await addHydrant(world);
    const { map } = await openMap(world);

    await map.failStyle();

    expect(map.baseStyle()).toMatchObject({ layers: [{ type: 'background' }] });
    expect(map.titles()).toEqual(['Hydrant H-1']);
  });

  test('a style that failed offline is loaded again on reconnecting', async () => {
    const { phone, map } = await openMap(world);
    await phone.goOffline();
    await map.failStyle();

    await phone.goOnline();

    await waitFor(() => expect(map.baseStyle()).toBe('street'));
  });
});

describe('layers', () => {
  beforeEach(() => Promise.all([addHydrant(world), addGasLeak(world)]));

  test.each([
    ['Hydrant', ['Gas main strike']],
    ['Hazards', ['Hydrant H-1']],
    ['Fire', []],
  ])('switching off %s leaves %j', async (layer, titles) => {
    const { map } = await openMap(world);

    await tap('Layers');
    await tap(layer);

    expect(map.titles()).toEqual(titles);
  });

  test('the map says when a layer hides a hazard, and offers to show it', async () => {
    const { map } = await openMap(world);
    for (const control of ['Layers', 'Hydrant', 'Gas leak', 'Close']) await tap(control);
    await screen.findByText('1 hazard is hidden by your layers.');

    await tap('Show');

    expect(map.titles()).toEqual(['Gas main strike']);
  });

  test('choices and the camera survive a restart', async () => {
    const camera = { ...metresAway(30, 40), zoom: 16.5 };
    const { phone, map } = await openMap(world);
    await lookAt(phone, camera);
    for (const control of ['Layers', 'Satellite', 'Hydrant']) await tap(control);

    await phone.kill();
    await phone.launch();
    await phone.synced();

    expect(map.camera()).toEqual(camera);
    expect(map.baseStyle()).toBe('satellite');
    expect(map.titles()).toEqual(['Gas main strike']);
  });
});

describe('search', () => {
  test('offline, a field’s value finds its object and the map goes there', async () => {
    await addHydrant(world, { geometry: pointAt(metresAway(5000)), props: { flow: 1060 } });
    const { phone, map } = await openMap(world);
    await phone.goOffline();

    await tap('Search the map');
    await fillIn('Search the map', '1060');
    await tap(/Hydrant H-1/);

    expect(map.camera().lng).toBeCloseTo(metresAway(5000).lng, 2);
    expect(map.markers()).toMatchObject([{ title: 'Hydrant H-1', isSelected: true }]);
  });

  test('typed coordinates drop a pin', async () => {
    const { map } = await openMap(world);

    await tap('Search the map');
    await fillIn('Search the map', '40.9, -96.5');
    await tap(/Go to these coordinates/);

    expect(map.markers()).toMatchObject([{ title: 'Dropped pin', lat: 40.9, lng: -96.5 }]);
  });
});

test('a long press starts an object at that place', async () => {
  const { map } = await openMap(world);

  await map.longPress({ lat: 40.81, lng: -96.7 });
  await tap('Add object');

  expect(screen).toHavePathnameWithParams('/objects/new?lat=40.81&lng=-96.7');
});

test('the map goes to my position when asked', async () => {
  const { phone, map } = await openMap(world);
  await act(async () => phone.device.location.moveTo(metresAway(3000)));

  await tap('Go to my position');

  expect(map.camera()).toMatchObject(metresAway(3000));
});

describe('Nearby', () => {
  const listed = () => screen.getAllByText(/ · Fire · /).map(({ props }) => props.children);
  const LEAK = 'Gas leak · Fire · 800\u00a0m north';
  const HYDRANT = 'Hydrant · Fire · 140\u00a0m west';

  beforeEach(async () => {
    await addGasLeak(world, { geometry: pointAt(metresAway(0, 800)) });
    await addHydrant(world, { geometry: pointAt(metresAway(-140)) });
    await addHydrant(world, { geometry: pointAt(metresAway(3000)) });
    const phone = await openApp(world, world.engine4, '/nearby');
    await act(async () => phone.device.location.moveTo(metresAway(0)));
  });

  test('hazards come first, and each row gives distance and direction', () => {
    expect(listed()).toEqual([LEAK, HYDRANT]);
  });

  test('a filter keeps one category', async () => {
    for (const control of ['Filter', 'Assets', 'Done']) await tap(control);

    expect(listed()).toEqual([HYDRANT]);
  });

  test('a longer distance brings more', async () => {
    await tap('5 km');

    expect(listed()).toContain('Hydrant · Fire · 3.00\u00a0km east');
  });
});
