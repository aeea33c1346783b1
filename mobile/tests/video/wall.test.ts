import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { REFRESH_MS } from '@/modules/video/components/Stills';
import { startFeedServer } from '../../../dev/testing/feedServer';
import { dialFrom, inVideoCall } from '../calls/support';
import { setUpAppState } from '../support/appState';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { holdTimer } from '../support/timers';
import { metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();
const moveApp = setUpAppState();

const streamOf = (id) => `https://video.test/${id}.m3u8`;
const STILL = 'https://video.test/still.jpg';
const aCamera = (id, changes = {}) => ({
  id,
  name: `Camera ${id}`,
  stream_url: streamOf(id),
  in_service: true,
  ...metresAway(id * 100),
  ...changes,
});
const SIX = [aCamera(1, { in_service: false }), ...[2, 3, 4, 5, 6].map((id) => aCamera(id))];

async function connect(cameras) {
  const feed = await startFeedServer(cameras);
  await world.fireAdmin.post('/connectors', {
    name: 'Traffic cameras',
    kind: 'camera',
    format: 'json',
    endpoint: feed.url,
    pollSec: 3600,
    typeId: world.types.hydrant.id,
    visibility: 'public',
    fieldMap: { publicFields: ['name'] },
  });
  await world.passTime(0);
  await feed.close();
}

async function openWall(cameras) {
  await connect(cameras);
  return openApp(world, world.engine4, '/video');
}

function expectPlaying({ device }, ids) {
  return waitFor(() => expect(device.video.playing()).toEqual(ids.map(streamOf)));
}

test('the More tile counts what is live', async () => {
  await connect(SIX);
  await openApp(world, world.engine4, '/more');
  expect(await screen.findByText('5 of 6 live')).toBeOnTheScreen();
});

test('a resident has no wall, even by its link', async () => {
  await connect(SIX);
  await openApp(world, world.resident, '/video');
  expect(await screen.findByRole('button', { name: /map/i })).toBeOnTheScreen();
  expect(screen.queryByText(/Video wall|Camera/)).toBeNull();
});

describe('what plays', () => {
  test('is the first four that are in service', async () => {
    await expectPlaying(await openWall(SIX), [2, 3, 4, 5]);
  });

  test('takes in a paused tile that is tapped, in place of another', async () => {
    const phone = await openWall(SIX);
    await tap('Play Camera 6');
    await expectPlaying(phone, [2, 3, 4, 6]);
  });

  test('follows a search', async () => {
    const phone = await openWall(SIX);
    await fillIn('Search by name', '6');
    await expectPlaying(phone, [6]);
  });

  test('is one alone in full screen', async () => {
    const phone = await openWall(SIX);
    await tap('Watch Camera 3 full screen');
    await expectPlaying(phone, [3]);
  });

  test('is nothing while the app is in the background', async () => {
    const phone = await openWall([aCamera(1)]);
    await expectPlaying(phone, [1]);
    await moveApp('background');
    await expectPlaying(phone, []);
  });
});

test('showing a camera on the map plays it in its sheet', async () => {
  const phone = await openWall(SIX);
  await tap('Show Camera 6 on the map');

  expect(await screen.findByRole('heading', { name: 'Camera 6' })).toBeOnTheScreen();
  await expectPlaying(phone, [6]);
});

describe('a tile without a picture', () => {
  test('says when its stream has died', async () => {
    const phone = await openWall([aCamera(1)]);
    await screen.findByText('Live');
    act(() => phone.device.video.cut(streamOf(1)));
    expect(screen.getByText('No signal')).toBeOnTheScreen();
  });

  test('says when the phone is offline', async () => {
    const phone = await openWall([aCamera(1)]);
    await phone.goOffline();
    expect(await screen.findByText('Plays when you reconnect')).toBeOnTheScreen();
  });

  test.each([
    ['Out of service', { in_service: false }],
    ['Cannot be played', { stream_url: 'rtsp://video.test/1' }],
  ])('says “%s”', async (message, changes) => {
    await openWall([aCamera(1, changes)]);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('stills', () => {
  const still = () => screen.getByTestId('still');
  const address = () => still().props.source[0].uri;

  async function showUntilDue() {
    const refresh = await holdTimer(REFRESH_MS, () =>
      fireEvent(still(), 'load', { nativeEvent: {} }),
    );
    await refresh();
  }

  test('take over from a stream that dies', async () => {
    const phone = await openWall([aCamera(1, { image_url: STILL })]);
    await screen.findByText('Live');
    act(() => phone.device.video.cut(streamOf(1)));
    expect(address()).toContain(STILL);
  });

  test('are fetched afresh once one has arrived', async () => {
    await openWall([aCamera(1, { stream_url: undefined, image_url: STILL })]);
    await screen.findByText('Connecting');
    const first = address();

    await showUntilDue();

    expect(address()).not.toBe(first);
  });

  test('at a signed address are fetched afresh without changing it', async () => {
    const signed = `${STILL}?expires=1900000000&signature=abc`;
    await openWall([aCamera(1, { stream_url: undefined, image_url: signed })]);
    await screen.findByText('Connecting');
    const first = still().props.source;

    await showUntilDue();

    expect(still().props.source).not.toEqual(first);
    expect(address()).toBe(signed);
  });
});

test('a broadcast joins the wall as one of the four', async () => {
  const phone = await openWall(SIX);

  await dialFrom(world, world.fireDispatch, { kind: 'broadcast' });

  expect(await screen.findByLabelText('Video of Fire dispatch')).toBeOnTheScreen();
  await expectPlaying(phone, [2, 3, 4]);
});

test('closing a camera during a video call leaves the screen awake', async () => {
  await connect([aCamera(1)]);
  const { phone } = await inVideoCall(world, '/video');
  await tap('Back');
  await tap('Watch Camera 1 full screen');

  await tap('Close');

  expect(phone.device.keepAwake.isAwake()).toBe(true);
});

test('no player starts during a call', async () => {
  await connect([aCamera(1)]);
  const { phone } = await inVideoCall(world);

  act(() => router.push('/video'));

  expect(await screen.findByText('Plays after your call')).toBeOnTheScreen();
  await expectPlaying(phone, []);
});
