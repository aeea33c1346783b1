import { act, screen, waitFor } from '@testing-library/react-native';
import { fillIn, tap } from '../support/gestures';
import { newPhone, openApp } from '../support/phone';
import { addGasLeak, setUpWorld } from '../support/world';
import { passMinutes, walkTo } from './support';

const world = setUpWorld();

describe('“Will I be warned?”', () => {
  test('opens from the map’s chip, and says that push is off', async () => {
    await walkTo(await openApp(world, world.patrol12), 0);

    await tap('Warnings on');

    expect(await screen.findByText(/^Push is off on this server/)).toBeOnTheScreen();
  });

  test('says no without location, and offers to allow it', async () => {
    const phone = await newPhone(world, world.patrol12);
    phone.device.location.access = { permission: 'askable', isPrecise: true };
    await phone.launch('/warnings');
    await screen.findByText('No. Muster cannot tell where you are.');

    await tap('Allow location');

    await waitFor(() => expect(phone.device.tracking.isRunning).toBe(true));
  });

  test('starts tracking at the first fix after location is switched on', async () => {
    const phone = await newPhone(world, world.patrol12);
    const start = jest.spyOn(phone.device.tracking, 'start').mockRejectedValue(new Error('Off'));
    await phone.launch('/warnings');
    await screen.findByText(/^It could not start/);

    start.mockRestore();
    await walkTo(phone, 0);

    await waitFor(() => expect(phone.device.tracking.isRunning).toBe(true));
  });

  test('says for how long tracking lapsed', async () => {
    const phone = await openApp(world, world.patrol12, '/warnings');
    await walkTo(phone, 0);

    passMinutes(45);
    await walkTo(phone, 0);

    expect(await screen.findByText(/warnings stopped for 45 min/)).toBeOnTheScreen();
  });
});

describe('the switch for the end of a shift', () => {
  const isSharing = async () => (await world.patrol12.get('/me')).shareLocation;

  async function flip(phone) {
    await tap('Warn me in the background');
    await phone.synced();
  }

  async function phoneOffShift({ shareLocation }) {
    await world.patrol12.patch('/me', { shareLocation });
    const phone = await openApp(world, world.patrol12, '/warnings');
    await waitFor(() => expect(phone.device.tracking.isRunning).toBe(true));
    await walkTo(phone, 0);
    await flip(phone);
    return phone;
  }

  test('stops tracking, with no notice of a lapse to follow', async () => {
    const { device } = await phoneOffShift({ shareLocation: false });

    expect(device.tracking.isRunning).toBe(false);
    expect(device.notifications.scheduled.size).toBe(0);
  });

  test('keeps an open app off the dispatcher’s map', async () => {
    const phone = await phoneOffShift({ shareLocation: true });

    passMinutes(2);
    await walkTo(phone, 500);
    await phone.synced();

    expect((await world.policeDispatch.get('/positions')).items).toEqual([]);
  });

  test.each([true, false])('leaves sharing as it was (%s) for the next shift', async (wasOn) => {
    await flip(await phoneOffShift({ shareLocation: wasOn }));

    expect(await isSharing()).toBe(wasOn);
  });
});

test('a first sign-in offers warnings and sharing, and asks for nothing unexplained', async () => {
  const phone = await newPhone(world);
  const { location, notifications, tracking } = phone.device;
  location.access = { permission: 'askable', isPrecise: true };
  notifications.permission = 'askable';
  await phone.launch();
  await fillIn('Email', world.engine4.email);
  await tap('Email me a code');
  await screen.findByText('Check your email');
  await fillIn('Code', await world.mailedCode(world.engine4.email));

  await screen.findByText('Be warned near a hazard');
  expect([location.access.permission, notifications.permission]).toEqual(['askable', 'askable']);
  for (const answer of ['Warn me', 'Notify me', 'Share location']) await tap(answer);
  await phone.synced();

  expect([tracking.isRunning, notifications.permission]).toEqual([true, 'granted']);
  expect(await world.engine4.get('/me')).toMatchObject({ shareLocation: true });
});

test('signing out stops tracking', async () => {
  const { device, services } = await openApp(world, world.patrol12, '/sync');
  await waitFor(() => expect(device.tracking.isRunning).toBe(true));

  await act(() => services.account.signOut());

  expect(device.tracking.isRunning).toBe(false);
});

test('signing out empties the tray', async () => {
  await addGasLeak(world);
  const phone = await openApp(world, world.patrol12, '/sync');
  await walkTo(phone, 200);

  await act(() => phone.services.account.signOut());

  expect(phone.device.notifications.tray.size).toBe(0);
});
