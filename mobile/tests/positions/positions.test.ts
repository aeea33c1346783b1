import { MINUTE_MS, SECOND_MS } from '@muster/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { layersStore } from '@/modules/map/stores';
import { fixAt, sharePosition } from '../../../dev/testing/positions';
import { lookAt } from '../map/support';
import { setUpAppState } from '../support/appState';
import { tap } from '../support/gestures';
import { newPhone, openApp } from '../support/phone';
import { addHydrant, metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();
const moveApp = setUpAppState();

const reportsOf = ({ link }) => link.requests.filter((request) => request === 'POST /positions');
const positionsOnServer = async () => (await world.fireDispatch.get('/positions')).items;
const markersOn = ({ device }) => device.map.markers().filter(({ icon }) => icon === 'person');

function move({ device }, east, seconds = 0) {
  return act(async () => device.location.moveTo(fixAt(metresAway(east), seconds * SECOND_MS)));
}

function expectOnServer(place) {
  return waitFor(async () => expect(await positionsOnServer()).toMatchObject([place]));
}

async function sharingPhone() {
  const phone = await openApp(world, world.engine4, '/settings');
  await move(phone, 0);
  await tap('Share my location');
  await expectOnServer(metresAway(0));
  await phone.synced();
  return phone;
}

async function mapShowingEngine4(fix = fixAt(metresAway(100))) {
  await sharePosition(world.engine4, fix);
  const phone = await openApp(world, world.fireDispatch);
  await phone.device.map.moveCamera({ ...metresAway(0), zoom: 15 });
  await waitFor(() => expect(markersOn(phone)).toHaveLength(1));
  return phone;
}

describe('sending', () => {
  test('with sharing off the phone sends no Position', async () => {
    const phone = await openApp(world, world.engine4);

    await move(phone, 100);
    await phone.synced();

    expect(reportsOf(phone)).toEqual([]);
  });

  test('a moving phone skips the fixes within 5 seconds of the last that it sent', async () => {
    const phone = await sharingPhone();
    const [{ recordedAt }] = await positionsOnServer();
    const after = (seconds) => new Date(Date.parse(recordedAt) + seconds * SECOND_MS).toISOString();

    await act(async () =>
      phone.device.location.moveTo({ ...metresAway(50), recordedAt: after(4) }),
    );
    await act(async () =>
      phone.device.location.moveTo({ ...metresAway(90), recordedAt: after(5) }),
    );

    await expectOnServer(metresAway(90));
    expect(reportsOf(phone)).toHaveLength(2);
  });

  test('after an outage only the newest fix is sent', async () => {
    const phone = await sharingPhone();
    await phone.goOffline();
    await move(phone, 100, 10);
    await move(phone, 200, 20);

    await phone.goOnline();

    await expectOnServer(metresAway(200));
    expect(reportsOf(phone)).toHaveLength(2);
  });

  test('switching sharing off holds before the server has heard of it', async () => {
    const phone = await sharingPhone();
    phone.link.failRequests('PATCH /me');
    await tap('Share my location');

    await move(phone, 100, 10);
    await act(() => phone.services.sync.catchUp());

    expect(reportsOf(phone)).toHaveLength(1);
  });
});

describe('the map', () => {
  test('a colleague shows with their label and heading', async () => {
    const phone = await mapShowingEngine4({ ...fixAt(metresAway(100)), heading: 90 });

    expect(markersOn(phone)).toMatchObject([{ label: 'Engine 4', heading: 90 }]);
  });

  test('a marker fades and shows its age after 5 minutes with no event', async () => {
    const phone = await mapShowingEngine4();
    await phone.goOffline();

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 7.2 * MINUTE_MS);
    await moveApp('active');
    clock.mockRestore();

    expect(markersOn(phone)).toMatchObject([{ label: 'Engine 4 · 7\u00a0min ago', isFaded: true }]);
  });

  test('a marker goes when its user stops sharing', async () => {
    const phone = await mapShowingEngine4();

    await world.engine4.patch('/me', { shareLocation: false });

    await waitFor(() => expect(markersOn(phone)).toEqual([]));
  });

  test('hiding the People layer hides the marker', async () => {
    const phone = await mapShowingEngine4();

    await act(async () => phone.services.stores.get(layersStore).setState({ hidden: ['people'] }));

    expect(markersOn(phone)).toEqual([]);
  });

  test('tapping a marker tells who it is and how exact', async () => {
    const phone = await mapShowingEngine4();

    await phone.device.map.tapMarker('Engine 4');

    expect(await screen.findByText('Person · Fire')).toBeOnTheScreen();
    expect(screen.getByText('within 5 m')).toBeOnTheScreen();
  });

  test('a move redraws only the positions source', async () => {
    await addHydrant(world);
    await sharePosition(world.engine4);
    const phone = await newPhone(world, world.fireDispatch);
    const drawing = jest.spyOn(phone.device.map, 'Source');
    await phone.launch();
    await phone.synced();
    await lookAt(phone, { ...metresAway(0), zoom: 15 });
    await waitFor(() => expect(markersOn(phone)).toHaveLength(1));
    drawing.mockClear();

    await world.engine4.post('/positions', { ...fixAt(metresAway(30)), heading: 45 });
    await waitFor(() => expect(markersOn(phone)).toMatchObject([{ heading: 45 }]));

    const redrawn = new Set(drawing.mock.calls.map(([{ id }]) => id));
    expect(redrawn).toEqual(new Set(['positions', 'positions-text']));
  });
});
