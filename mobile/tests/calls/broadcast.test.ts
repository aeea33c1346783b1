import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { setUpWorld } from '../support/world';
import { dialFrom } from './support';

const world = setUpWorld();

async function frame() {
  const phone = await openApp(world, world.fireDispatch, '/more');
  await tap(/^Broadcast/);
  await screen.findByTestId('back viewfinder');
  return phone;
}

async function goLive() {
  const { device } = await frame();
  await tap(/^Group/);
  await tap('Fire');
  await tap('Go live');
  await screen.findByText('0 watching');
  return device;
}

test('a responder has no Broadcast tile', async () => {
  await openApp(world, world.engine4, '/more');

  await screen.findByText('Boards');
  expect(screen.queryByText('Broadcast')).toBeNull();
});

test('a denied camera leads to Settings', async () => {
  const { device } = await openApp(world, world.fireDispatch, '/more');
  device.camera.answer = 'denied';

  await tap(/^Broadcast/);
  await tap('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('offline, going live is unavailable and says so', async () => {
  const phone = await frame();

  await phone.goOffline();

  expect(await screen.findByText('Broadcasts are unavailable offline.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go live' })).toBeDisabled();
});

test('leaving the framing step releases the camera', async () => {
  const { device } = await frame();

  await tap('Back');

  expect(device.camera.isOpen()).toBe(false);
});

test('going live hands the camera to WebRTC', async () => {
  const { camera, webrtc } = await goLive();

  expect(camera.isOpen()).toBe(false);
  expect(webrtc.capturing()).toEqual(['audio', 'video']);
});

test('going live keeps the screen awake', async () => {
  const { keepAwake } = await goLive();

  expect(keepAwake.isAwake()).toBe(true);
});

test.each(['End', 'Back'])(
  '"%s" asks, then releases the camera, microphone and screen',
  async (way) => {
    const { camera, webrtc, keepAwake } = await goLive();

    await tap(way);
    await tap('End broadcast');

    await waitFor(() => expect(webrtc.capturing()).toEqual([]));
    expect(camera.isOpen()).toBe(false);
    expect(keepAwake.isAwake()).toBe(false);
  },
);

test('on another screen, a bar says that I am live and leads back', async () => {
  await goLive();
  await act(async () => router.push('/alerts'));

  await tap('You are live · Fire');

  expect(await screen.findByText('0 watching')).toBeOnTheScreen();
});

test('a late viewer joins from the alert, and is counted', async () => {
  await dialFrom(world, world.fireDispatch, { kind: 'broadcast' });
  const { device } = await openApp(world, world.engine4, '/alerts');

  await tap(/Fire dispatch started a broadcast/);

  expect(await screen.findByLabelText('Video of Fire dispatch')).toBeOnTheScreen();
  expect(await screen.findByText('1 watching')).toBeOnTheScreen();
  expect(device.webrtc.capturing()).toEqual([]);
});

test('a viewer is told when the broadcast ends', async () => {
  const host = await dialFrom(world, world.fireDispatch, { kind: 'broadcast' });
  await openApp(world, world.engine4, `/chat/${world.engine4.departmentId}`);
  await tap('Watch');
  await screen.findByLabelText('Video of Fire dispatch');

  await act(async () => host.call.end());

  await screen.findByRole('button', { name: 'Close' });
  expect(screen.getByText('Broadcast ended')).toBeOnTheScreen();
});
