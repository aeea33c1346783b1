import { SEAT_GRACE_MS } from '@muster/domain/calls/signalling';
import { act, screen, waitFor } from '@testing-library/react-native';
import { REDIAL_AFTER_MS } from '@/modules/calls/peers/link';
import { disconnectedEvent } from '@/services/socket';
import { openGroup } from '../../../dev/testing/conversations';
import { tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { holdTimer } from '../support/timers';
import { addGasLeak, setUpWorld } from '../support/world';
import { walkTo } from '../warnings/support';
import { dialFrom, inVideoCall } from './support';

const world = setUpWorld();

const openFireChat = () => openApp(world, world.engine4, `/chat/${world.engine4.departmentId}`);

test('a declined call stops ringing', async () => {
  const { device } = await openFireChat();
  await dialFrom(world, world.ladder2);
  await screen.findByText('Video call from Ladder 2');
  expect([...device.webrtc.tones]).toEqual(['ringtone']);

  await tap('Decline');
  expect([...device.webrtc.tones]).toEqual([]);
});

test('a declined call can still be joined from the channel', async () => {
  await openFireChat();
  await dialFrom(world, world.ladder2);
  await tap('Decline');

  await tap('Join');

  expect(await screen.findByLabelText('Video of Ladder 2')).toBeOnTheScreen();
});

test('a call that the caller gives up shows as missed', async () => {
  await openFireChat();
  const ladder = await dialFrom(world, world.ladder2, { kind: 'audio' });
  await screen.findByText('Audio call from Ladder 2');

  await act(async () => ladder.call.end());

  expect(await screen.findByText('Missed audio call')).toBeOnTheScreen();
  expect(screen.queryByText('Accept')).toBeNull();
});

test('offline, a call button says why it cannot call', async () => {
  const phone = await openFireChat();
  await phone.goOffline();

  await tap('Audio call');

  expect(await screen.findByText('Calls are unavailable offline.')).toBeOnTheScreen();
  expect(phone.device.webrtc.capturing()).toEqual([]);
});

test('a denied microphone leads to Settings', async () => {
  const { device } = await openFireChat();
  device.camera.permissions.microphone = 'denied';

  await tap('Audio call');

  expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
});

test('with the camera denied, a video call is joined with sound alone', async () => {
  const { device } = await openFireChat();
  device.camera.permissions.camera = 'denied';
  const ladder = await dialFrom(world, world.ladder2);

  await tap('Accept');

  expect(await screen.findByLabelText('Video of Ladder 2')).toBeOnTheScreen();
  await waitFor(() => expect(ladder.webrtc.receiving()).toEqual(['audio']));
});

test.each([
  ['Mute', ['video']],
  ['Camera', ['audio']],
])('"%s" leaves the other side only %s', async (control, kinds) => {
  const { ladder } = await inVideoCall(world);

  await tap(control);

  await waitFor(() => expect(ladder.webrtc.receiving()).toEqual(kinds));
});

test('a peer who mutes is marked', async () => {
  const { ladder } = await inVideoCall(world);

  await act(async () => ladder.call.send({ isMuted: true }));

  expect(await screen.findByLabelText('Ladder 2 is muted')).toBeOnTheScreen();
});

test('Flip turns to the back camera', async () => {
  const { webrtc } = await inVideoCall(world);

  await tap('Flip');

  expect(webrtc.facingMode).toBe('environment');
});

test('switching the speaker off moves the sound to the ear', async () => {
  const { webrtc } = await inVideoCall(world);

  await tap('Speaker');

  expect(webrtc.output).toBe('earpiece');
});

test('a bar on the map returns to the call', async () => {
  await inVideoCall(world, '/');
  await tap('Back');
  expect(screen.queryByLabelText('Video of Ladder 2')).toBeNull();

  await tap('Return to call · Fire');

  expect(await screen.findByLabelText('Video of Ladder 2')).toBeOnTheScreen();
});

test('a hazard warning shows during a call', async () => {
  await addGasLeak(world);
  const { phone } = await inVideoCall(world);

  await walkTo(phone, 200);

  expect(await screen.findByText('You are in the danger zone')).toBeOnTheScreen();
});

test('a connection that fails is replaced', async () => {
  const { webrtc, ladder } = await inVideoCall(world);
  const connections = [...webrtc.openConnections(), ...ladder.webrtc.openConnections()];

  const redial = await holdTimer(REDIAL_AFTER_MS, () =>
    act(async () => connections.forEach((connection) => connection.become('failed'))),
  );
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  await redial();

  expect(await screen.findByLabelText('Video of Ladder 2')).toBeOnTheScreen();
});

describe('the camera and the microphone are released', () => {
  async function expectReleased(webrtc) {
    await waitFor(() => expect(webrtc.capturing()).toEqual([]));
    expect(webrtc.openConnections()).toEqual([]);
    expect(webrtc.output).toBeNull();
  }

  test.each([
    ['I hang up', () => tap('Hang up')],
    ['the other hangs up', ({ ladder }) => act(async () => ladder.call.end())],
    ['I sign out', ({ phone }) => act(() => phone.services.account.signOut())],
    [
      'I am deactivated',
      () => world.fireAdmin.patch(`/members/${world.engine4.id}`, { active: false }),
    ],
    ['I join on another phone', () => dialFrom(world, world.engine4)],
    ['the app closes', ({ phone }) => phone.kill()],
  ])('when %s', async (_way, leave) => {
    const call = await inVideoCall(world);
    expect(call.webrtc.capturing()).toEqual(['audio', 'video']);

    await leave(call);

    await expectReleased(call.webrtc);
  });

  test('when the network stays away', async () => {
    const { phone, webrtc } = await inVideoCall(world);
    const disconnected = new Promise((resolve) =>
      phone.services.socket.on(disconnectedEvent, resolve),
    );
    const endGrace = await holdTimer(SEAT_GRACE_MS, () => {
      phone.link.cut();
      return disconnected;
    });

    await endGrace();

    expect(await screen.findByText('Connection lost')).toBeOnTheScreen();
    await expectReleased(webrtc);
  });

  test('when the call is full', async () => {
    const { id } = await openGroup(world);
    const { device } = await openApp(world, world.engine4, `/chat/${id}`);
    for (const caller of [world.ladder2, world.fireDispatch, world.patrol12, world.patrol7]) {
      await dialFrom(world, caller, { channelId: id });
    }
    await screen.findByText('Video call · 4 in the call');

    await tap('Join');

    expect(
      await screen.findByText('This call is full. A video call holds 4 people.'),
    ).toBeOnTheScreen();
    await expectReleased(device.webrtc);
  });

  test('when I hang up while the camera is still opening', async () => {
    const { webrtc } = (await openFireChat()).device;
    const capture = await webrtc.capture(false);
    let finishOpening;
    webrtc.capture = () => new Promise((resolve) => (finishOpening = resolve));
    await tap('Video call');
    await tap('Hang up');

    await act(async () => finishOpening(capture));

    await expectReleased(webrtc);
  });
});
