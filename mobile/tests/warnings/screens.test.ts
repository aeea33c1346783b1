import { metresBetween } from '@muster/domain/geometry/distance';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addObject } from '@/modules/objects/writes';
import { defineWarningTask } from '@/modules/warnings/backgroundTask';
import { assignTask } from '../../../dev/testing/incidents';
import { setUpAppState } from '../support/appState';
import { tap } from '../support/gestures';
import { newPhone, openApp } from '../support/phone';
import { addGasLeak, metresAway, pointAt, setUpWorld } from '../support/world';
import { carryTo, DANGER, NEARBY, passMinutes, soundsOf, walkTo, writesOf } from './support';

const world = setUpWorld();
const moveApp = setUpAppState();

async function sharePosition(caller, east) {
  await caller.patch('/me', { shareLocation: true });
  const recordedAt = new Date().toISOString();
  await caller.post('/positions', { ...metresAway(east), accuracyM: 5, recordedAt });
}

function expectReach(hazard, status) {
  return waitFor(async () => {
    const { items } = await world.fireDispatch.get(`/objects/${hazard.id}/reach`);
    expect(items).toMatchObject([{ status }]);
  });
}

describe('a warning', () => {
  test('says what, how far, which way and what to do, over any screen', async () => {
    await addGasLeak(world, { notes: 'No ignition sources.' });
    const phone = await openApp(world, world.patrol12, '/sync');

    await walkTo(phone, 200);

    for (const text of ['Gas main strike', '200 m', 'west', 'No ignition sources.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('that sounded in a pocket is measured from where the phone is taken out', async () => {
    await addGasLeak(world);
    const phone = await openApp(world, world.patrol12, '/sync');
    defineWarningTask(phone.services);
    await walkTo(phone, 5000);
    await moveApp('background');
    await carryTo(phone, 200);

    await moveApp('active');

    expect(screen.getByText('200 m')).toBeOnTheScreen();
  });

  test('from a poor fix says that it is approximate', async () => {
    await addGasLeak(world);
    const phone = await openApp(world, world.patrol12, '/sync');

    await walkTo(phone, 200, { accuracyM: 400 });

    expect(screen.getByText('Your position is approximate')).toBeOnTheScreen();
  });

  test('joins others in one list, nearest first, with one sound', async () => {
    await addGasLeak(world, { title: 'Far leak', geometry: pointAt(metresAway(900)) });
    await addGasLeak(world, { title: 'Near leak', geometry: pointAt(metresAway(500)) });
    const phone = await openApp(world, world.patrol12, '/sync');

    await walkTo(phone, 0);

    const titles = screen.getAllByText(/^\w+ leak$/).map(({ props }) => props.children);
    expect(titles).toEqual(['Near leak', 'Far leak']);
    expect(soundsOf(phone)).toEqual(['Hazard nearby: Near leak']);
  });

  test('is read aloud for a driver who asked', async () => {
    await addGasLeak(world, { notes: 'No ignition sources.' });
    const phone = await openApp(world, world.patrol12, '/warnings');
    await tap('Read warnings aloud');

    await walkTo(phone, 200);

    expect(phone.device.speech.said).toEqual([
      `${DANGER}. It is 200\u00a0m west. No ignition sources.`,
    ]);
  });

  test('is read aloud when notifications are denied', async () => {
    await addGasLeak(world, { notes: 'Keep away.' });
    const phone = await openApp(world, world.patrol12, '/sync');
    phone.device.notifications.permission = 'denied';

    await walkTo(phone, 200);

    expect(phone.device.speech.said).toEqual([`${DANGER}. It is 200\u00a0m west. Keep away.`]);
  });

  test('that only the server noticed sounds on a phone that has no fix', async () => {
    await sharePosition(world.patrol12, 200);
    const phone = await openApp(world, world.patrol12, '/sync');

    const hazard = await addGasLeak(world);

    await expectReach(hazard, 'delivered');
    expect(soundsOf(phone)).toEqual([DANGER]);
  });
});

describe('the author of a hazard', () => {
  async function addHazardFrom(east) {
    const faraway = await addGasLeak(world, { geometry: pointAt(metresAway(9000)) });
    const hazard = { ...faraway, id: randomUUID(), geometry: pointAt(metresAway(0)) };
    await sharePosition(world.engine4, east);
    const phone = await openApp(world, world.engine4, '/sync');
    await walkTo(phone, east);
    await act(() => phone.services.outbox.add(addObject(hazard)));
    await phone.synced();
    return { phone, hazard };
  }

  test('gets no alarm for adding it where they stand', async () => {
    const { phone } = await addHazardFrom(0);

    expect(soundsOf(phone)).toEqual([]);
    expect(screen.queryByText('You are in the danger zone')).toBeNull();
  });

  test('shows to dispatch as having acknowledged it', async () => {
    const { hazard } = await addHazardFrom(0);

    await expectReach(hazard, 'acknowledged');
  });

  test('is warned on entering its danger zone afterwards', async () => {
    const { phone } = await addHazardFrom(900);

    await walkTo(phone, 200);

    expect(soundsOf(phone)).toEqual([DANGER]);
  });
});

describe('an acknowledgement', () => {
  test('stays on the phone while sharing is off', async () => {
    await addGasLeak(world);
    const phone = await openApp(world, world.patrol12, '/sync');
    await walkTo(phone, 200);

    await tap('Acknowledge');
    await phone.synced();

    expect(screen.queryByText('You are in the danger zone')).toBeNull();
    expect(writesOf(phone)).toEqual([]);
  });

  test('made offline reaches dispatch after a restart', async () => {
    await world.patrol12.patch('/me', { shareLocation: true });
    const hazard = await addGasLeak(world);
    const phone = await openApp(world, world.patrol12, '/sync');
    await phone.goOffline();
    await walkTo(phone, 200);
    await tap('Acknowledge');

    await phone.kill();
    await phone.goOnline();
    await phone.launch('/sync');

    await expectReach(hazard, 'acknowledged');
    expect(soundsOf(phone)).toEqual([DANGER]);
  });

  test('at 900 m does not silence entering the danger zone an hour later', async () => {
    await addGasLeak(world);
    const phone = await openApp(world, world.patrol12, '/sync');
    await walkTo(phone, 900);
    await tap('Acknowledge');

    for (const east of [900, 900, 200]) {
      passMinutes(20);
      await walkTo(phone, east);
    }

    expect(soundsOf(phone)).toEqual([NEARBY, DANGER]);
  });
});

describe('the alerts feed', () => {
  async function openFeedWithWarning() {
    await addGasLeak(world, { geometry: pointAt(metresAway(3000)) });
    const phone = await openApp(world, world.patrol12);
    await walkTo(phone, 2100);
    await tap('Alerts, 1 unread');
    return phone;
  }

  test('centres the map on a tapped alert', async () => {
    const phone = await openFeedWithWarning();

    await tap(new RegExp(NEARBY));

    // The camera leaves room for the hazard's sheet.
    const offCentreM = () => metresBetween(phone.device.map.camera(), metresAway(3000));
    await waitFor(() => expect(offCentreM()).toBeLessThan(600));
  });

  test('opens the task that an alert tells of', async () => {
    await assignTask(world);
    await openApp(world, world.engine4, '/alerts');

    await tap(/New task/);

    expect(await screen.findByRole('heading', { name: 'Close Mill Street' })).toBeOnTheScreen();
  });

  test('filters out what has been read', async () => {
    await openFeedWithWarning();
    await tap('Mark all as read');

    await tap('Filter');
    await tap('Unread');
    await tap('Done');

    expect(await screen.findByText('No alerts match')).toBeOnTheScreen();
  });
});

test('a tapped notification opens its screen from a cold start', async () => {
  const phone = await newPhone(world, world.patrol12);
  phone.device.notifications.tap({ link: '/warnings', tag: 'any', urgent: false });

  await phone.launch();

  expect(await screen.findByText('Will I be warned?')).toBeOnTheScreen();
});

describe('a dispatcher', () => {
  test('sees who was not reached', async () => {
    const { id } = await addGasLeak(world);
    await sharePosition(world.patrol12, 200);
    await openApp(world, world.fireDispatch, `/objects/${id}`);

    await tap(/^1 person near the hazard/);

    const row = await screen.findByRole('button', { name: /Patrol 12/ });
    expect(within(row).getByText('Not reached')).toBeOnTheScreen();
  });

  test('clears a hazard', async () => {
    const { id } = await addGasLeak(world);
    const phone = await openApp(world, world.fireDispatch, `/objects/${id}`);

    await tap('Clear hazard');
    await tap('Send all-clear');
    await phone.synced();

    expect(await world.patrol12.get(`/objects/${id}`)).toMatchObject({ isHazard: false });
  });
});
