import { watchHeadingAsync } from 'expo-location';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { nativeCompass } from '@/device/compass/native';

jest.mock('expo-location', () => ({
  watchHeadingAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));
jest.mock('expo-sensors', () => {
  const sensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { DeviceMotion: sensor(), Magnetometer: sensor() };
});

const UPRIGHT = {
  accelerationIncludingGravity: { x: 0, y: -9.8, z: 0 },
  acceleration: { x: 0, y: 0, z: 0 },
};
const FACING_EAST = { x: -20, y: -45, z: 0 };
const send = (subscribe, event) => subscribe.mock.lastCall[0](event);

function readingFrom({ heading = {}, field = FACING_EAST, motion = UPRIGHT }) {
  const listener = jest.fn();
  nativeCompass.watch(listener);
  send(watchHeadingAsync, { magHeading: 5, trueHeading: 5, accuracy: 3, ...heading });
  send(Magnetometer.addListener, field);
  send(DeviceMotion.addListener, motion);
  return listener.mock.lastCall?.[0];
}

test('the bearing takes the system’s declination, also from Android’s negative true heading', () => {
  expect(readingFrom({ heading: { trueHeading: -8 } })).toMatchObject({
    pose: { bearing: expect.closeTo(77) },
    isReliable: true,
  });
});

test('a jolt does not move the bearing', () => {
  const motion = {
    accelerationIncludingGravity: { x: 0, y: -9.8, z: 3 },
    acceleration: { x: 0, y: 0, z: 3 },
  };
  expect(readingFrom({ motion }).pose.bearing).toBeCloseTo(90);
});

test('a motion event without its fields gives no reading', () => {
  expect(readingFrom({ motion: {} })).toBeUndefined();
});

test.each([
  ['its accuracy is low', { heading: { accuracy: 1 } }],
  ['true north is unknown', { heading: { trueHeading: -1 } }],
  ['a magnet is near', { field: { x: -400, y: -45, z: 0 } }],
])('the compass is unreliable when %s', (_name, events) => {
  expect(readingFrom(events).isReliable).toBe(false);
});

test('a phone without a magnetometer has no compass', async () => {
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValueOnce(false);
  expect(await nativeCompass.isAvailable()).toBe(false);
});

test('stopping at once releases every sensor, even one that was still starting', async () => {
  const stop = nativeCompass.watch(jest.fn());
  stop();
  await new Promise(setImmediate);

  for (const subscribe of [watchHeadingAsync, Magnetometer.addListener, DeviceMotion.addListener]) {
    const { remove } = await subscribe.mock.results.at(-1).value;
    expect(remove).toHaveBeenCalled();
  }
});
