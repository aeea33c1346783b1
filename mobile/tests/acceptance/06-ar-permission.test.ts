import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { tap } from '../support/gestures';
import { newPhone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function openArWithoutLocation() {
  const phone = await newPhone(world, world.engine4);
  phone.device.location.access = { permission: 'denied', isPrecise: true };
  await phone.launch();
  await tap('AR view');
  return phone;
}

test('with location denied, AR shows a permission message and leaves the camera alone', async () => {
  const { device } = await openArWithoutLocation();

  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  expect(device.camera.isOpen()).toBe(false);
});

test('the message leads to the system’s Settings', async () => {
  await openArWithoutLocation();

  await tap('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
