import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { nativePhotos } from '@/device/photos/native';

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ORIGINAL = 'file:///cache/original.heic';
const JPEG = { uri: 'file:///cache/redrawn.jpg', name: 'photo.jpg', type: 'image/jpeg' };

const taken = (width, height) => ({ canceled: false, assets: [{ uri: ORIGINAL, width, height }] });

let resize;
let deleted;

beforeEach(() => {
  resize = jest.fn();
  deleted = [];
  const image = { saveAsync: async () => ({ uri: JPEG.uri }), release() {} };
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => image,
    release() {},
  });
  File.mockImplementation((uri) => ({ delete: () => deleted.push(uri) }));
});

test('a photo is redrawn as a JPEG, and its original deleted', async () => {
  launchCameraAsync.mockResolvedValue(taken(800, 600));

  expect(await nativePhotos.pick('camera')).toEqual(JPEG);
  expect(deleted).toEqual([ORIGINAL]);
});

test('a large photo is scaled by its longer side', async () => {
  launchCameraAsync.mockResolvedValue(taken(3000, 4000));

  await nativePhotos.pick('camera');

  expect(resize).toHaveBeenCalledWith({ height: 2048 });
});

test('a cancelled camera gives no photo', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pick('camera')).toBeNull();
});

test.each([
  ['a photo', taken(800, 600), JPEG],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, null],
  ['nothing', null, null],
])('recovery copes with Android holding %s', async (_name, pending, recovered) => {
  getPendingResultAsync.mockResolvedValue(pending);

  expect(await nativePhotos.recover()).toEqual(recovered);
});
