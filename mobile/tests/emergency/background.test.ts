import { emergencyRecords } from '@muster/domain/emergencies/emergency';
import { waitFor } from '@testing-library/react-native';
import { pushStore } from '@/modules/alerts/push';
import { emergencyCaller } from '@/modules/emergency/caller';
import { raiseEmergency } from '../../../dev/testing/positions';
import { copyOf } from '../../../server/tests/support/feed';
import { setUpAppState } from '../support/appState';
import { runApp } from '../support/phone';
import { setUpWorld } from '../support/world';
import { carryTo, pocket, soundsOf } from '../warnings/support';

const world = setUpWorld();
const moveApp = setUpAppState();

const emergenciesAtDispatch = () => copyOf(world.policeDispatch, emergencyRecords);

/** The call failed, the app has ended, and the network is back. */
async function pocketUnsentEmergency() {
  const phone = await runApp(world, world.patrol12);
  await phone.goOffline();
  emergencyCaller(phone.services).raise();
  await waitFor(() => expect(soundsOf(phone)).toEqual(['Emergency NOT sent']));
  await pocket(phone);
  await phone.goOnline();
  return phone;
}

describe('an unsent emergency', () => {
  test('is sent by the background task', async () => {
    await carryTo(await pocketUnsentEmergency(), 100);

    expect(await emergenciesAtDispatch()).toMatchObject([{ displayName: 'Patrol 12' }]);
  });

  test('is sent even by a run of the task that has no fix', async () => {
    const phone = await pocketUnsentEmergency();

    await phone.device.tracking.deliver();

    expect(await emergenciesAtDispatch()).toMatchObject([{ displayName: 'Patrol 12' }]);
  });

  test('says so in the tray until it is sent', async () => {
    const phone = await pocketUnsentEmergency();
    expect(phone.device.notifications.tray.size).toBe(1);

    await carryTo(phone, 100);

    expect(phone.device.notifications.tray.size).toBe(0);
  });
});

test('an emergency sounds in a dispatcher’s pocket though its push never comes', async () => {
  const phone = await runApp(world, world.policeDispatch);
  phone.services.stores.get(pushStore).setState({ push: 'on' });
  await moveApp('background');
  await pocket(phone);
  await raiseEmergency(world.patrol12);

  await carryTo(phone, 0);

  await waitFor(() => expect(soundsOf(phone)).toEqual(['Emergency: Patrol 12']));
});
