import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { nativeFiles } from '@/device/files/native';

jest.mock('expo-document-picker');
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));

const PLACE = 'plans/plan.pdf';

function pickedFile() {
  const file = new File(Paths.cache, 'picked.pdf');
  file.write('%PDF-');
  return { uri: file.uri, name: 'Plan.pdf', type: 'application/pdf' };
}

afterEach(() => nativeFiles.removeFolder('plans'));

test('a picked file is measured when its provider gives no size', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [pickedFile()] });

  expect(await nativeFiles.pick()).toMatchObject({ name: 'Plan.pdf', size: 5 });
});

test('a kept file lies where the system does not purge', async () => {
  await nativeFiles.keep(pickedFile(), PLACE);

  expect(await nativeFiles.find(PLACE)).toContain(Paths.document.uri);
});

test('a kept file can be sent after an update has moved the app', async () => {
  const kept = await nativeFiles.keep(pickedFile(), PLACE);
  const form = { append: jest.fn() };

  await nativeFiles.attach(form, { ...kept, uri: 'file:///former-container/plan.pdf' });

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: kept.uri,
    name: kept.name,
    type: kept.type,
  });
});

test('a whole download is found at its place', async () => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file.write('%PDF-'));

  const uri = await nativeFiles.download('https://muster.test/plan', {}, PLACE);

  expect(await new File(uri).text()).toBe('%PDF-');
});

test('half a download is not taken for the file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('%P');
    throw new Error('The connection was lost.');
  });

  await expect(nativeFiles.download('https://muster.test/plan', {}, PLACE)).rejects.toThrow();

  expect(await nativeFiles.find(PLACE)).toBeNull();
});
