import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nativeKeepAwake } from '@/device/keepAwake/native';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('the screen is held and released under the caller’s own tag', async () => {
  await nativeKeepAwake.hold('incident');
  await nativeKeepAwake.release('broadcast');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('incident');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('broadcast');
});

test('a release while Android has no window is not an error', async () => {
  jest
    .mocked(deactivateKeepAwake)
    .mockRejectedValueOnce(new Error('The current activity is no longer available'));

  await expect(nativeKeepAwake.release('incident')).resolves.toBeUndefined();
});
