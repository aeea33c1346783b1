import { emergencyRecords } from '@muster/domain/emergencies/emergency';
import { SECOND_MS } from '@muster/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { changeProfile } from '@/services/profile';
import { fixAt, raiseEmergency } from '../../../dev/testing/positions';
import { copyOf } from '../../../server/tests/support/feed';
import { tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();

async function holdSos() {
  const button = await screen.findByRole('button', { name: 'Emergency' });
  await act(async () => fireEvent(button, 'longPress'));
}

function move({ device }, east, seconds = 0) {
  return act(async () => device.location.moveTo(fixAt(metresAway(east), seconds * SECOND_MS)));
}

function expectAtDispatch(emergencies) {
  return waitFor(async () =>
    expect(await copyOf(world.policeDispatch, emergencyRecords)).toMatchObject(emergencies),
  );
}

async function phoneInEmergency() {
  const phone = await openApp(world, world.patrol12);
  await move(phone, 100);
  await holdSos();
  await screen.findByText('Emergency sent');
  return phone;
}

describe('calling', () => {
  test('holding SOS alerts dispatch with my position', async () => {
    await phoneInEmergency();

    await expectAtDispatch([{ displayName: 'Patrol 12', fix: metresAway(100) }]);
  });

  test('a tap, as from a screen reader, sends it after one question', async () => {
    await openApp(world, world.patrol12);

    await tap('Emergency');
    await tap('Send alert');

    await expectAtDispatch([{ displayName: 'Patrol 12' }]);
  });

  test('without a fix it is sent at once, and the position follows', async () => {
    const phone = await openApp(world, world.patrol12);
    await holdSos();
    await expectAtDispatch([{ fix: null }]);

    await move(phone, 100);

    await expectAtDispatch([{ fix: metresAway(100) }]);
  });

  test('it goes ahead of a write that is stuck in the outbox', async () => {
    const { link, services } = await openApp(world, world.patrol12);
    link.failRequests('PATCH /me');
    await act(() => services.outbox.add(changeProfile(world.patrol12, { alertRadiusM: 500 })));

    await holdSos();

    await screen.findByText('Emergency sent');
    expect(await world.patrol12.get('/me')).toMatchObject({ alertRadiusM: 1000 });
  });

  test('offline, it says plainly that it was not sent', async () => {
    const phone = await openApp(world, world.patrol12);
    await phone.goOffline();

    await holdSos();

    expect(await screen.findByText('Emergency NOT sent')).toBeOnTheScreen();
  });

  test('an unsent one survives a kill, and is sent once the network is back', async () => {
    const phone = await openApp(world, world.patrol12);
    await phone.goOffline();
    await holdSos();
    await screen.findByText('Emergency NOT sent');
    await phone.kill();
    await phone.launch();

    await phone.goOnline();

    await expectAtDispatch([{ displayName: 'Patrol 12' }]);
  });

  test('with sharing on it follows me', async () => {
    await world.patrol12.patch('/me', { shareLocation: true });
    const phone = await phoneInEmergency();

    await move(phone, 300, 10);

    await expectAtDispatch([{ fix: metresAway(300) }]);
  });

  test('with sharing off it moves only on my tap', async () => {
    const phone = await phoneInEmergency();
    await move(phone, 300, 10);
    await phone.synced();
    await expectAtDispatch([{ fix: metresAway(100) }]);

    await tap('Send where I am now');

    await expectAtDispatch([{ fix: metresAway(300) }]);
  });

  test('saying that I am safe ends it', async () => {
    await phoneInEmergency();

    await tap('I am safe');
    await tap('Yes, cancel it');

    await expectAtDispatch([]);
  });

  test('when dispatch ends it, I can call again', async () => {
    const phone = await phoneInEmergency();
    await phone.synced();
    const [{ id }] = await copyOf(world.policeDispatch, emergencyRecords);

    await world.policeDispatch.delete(`/emergencies/${id}`);

    expect(await screen.findByRole('button', { name: 'Emergency' })).toBeOnTheScreen();
  });

  test('a resident has no SOS button', async () => {
    await openApp(world, world.resident);

    expect(screen.queryByRole('button', { name: 'Emergency' })).toBeNull();
  });
});

describe('receiving', () => {
  test('it shows over any screen, and acknowledging it tells the caller', async () => {
    await openApp(world, world.policeDispatch, '/settings');
    await raiseEmergency(world.patrol12);

    await screen.findByText('Patrol 12 needs help');
    await tap('Acknowledge');

    await expectAtDispatch([{ acknowledgedBy: [{ displayName: 'Police dispatch' }] }]);
  });

  test('it is on the map', async () => {
    await raiseEmergency(world.patrol12);

    const { device } = await openApp(world, world.policeDispatch);

    expect(device.map.titles()).toContain('Patrol 12 needs help');
  });

  test('a dispatcher ends it from its screen', async () => {
    await raiseEmergency(world.patrol12);
    await openApp(world, world.policeDispatch);

    await tap('See where');
    await tap('End emergency');
    await screen.findByText('End the emergency of Patrol 12?');
    await tap('End emergency');

    await expectAtDispatch([]);
  });
});
