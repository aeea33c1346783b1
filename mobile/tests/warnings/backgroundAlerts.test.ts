import { waitFor } from '@testing-library/react-native';
import { reportWire } from '../../../dev/testing/residents';
import { addHydrant, setUpWorld } from '../support/world';
import { carryTo, passMinutes, phoneInPocket, soundsOf } from './support';

const world = setUpWorld();

test('without a gateway, an alert from the server becomes one local notification', async () => {
  const phone = await phoneInPocket(world, world.engine4);
  const task = await world.fireDispatch.post('/tasks', {
    title: 'Close the valve',
    assigneeId: world.engine4.id,
  });

  await carryTo(phone, 0);
  await phone.launchWithoutScreens();
  await phone.synced();

  expect(phone.device.notifications.shown).toMatchObject([{ data: { link: `/tasks/${task.id}` } }]);
});

test('the notification of an alert goes when the server withdraws the alert', async () => {
  const phone = await phoneInPocket(world, world.utilitiesDispatch);
  const { id } = await reportWire(world);
  await carryTo(phone, 5000);
  await waitFor(() => expect(phone.device.notifications.tray.size).toBe(1));

  await world.utilitiesAdmin.delete(`/objects/${id}`);
  passMinutes(1);
  await carryTo(phone, 5000);

  expect(phone.device.notifications.tray.size).toBe(0);
});

test('a follower who shares no position is told once of a new object nearby', async () => {
  await world.engine4.patch('/me', { followedTypeIds: [world.types.hydrant.id] });
  const phone = await phoneInPocket(world, world.engine4);
  await addHydrant(world);

  await carryTo(phone, 500);
  await carryTo(phone, 400);

  expect(soundsOf(phone)).toEqual(['New nearby: Hydrant H-1']);
});
