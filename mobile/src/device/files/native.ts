import { viewDocument } from '@react-native-documents/viewer';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FilesAdapter } from './types';

const ROOT = 'kept';

function fileAt(place: string): File {
  return new File(Paths.document, ROOT, place);
}

function makeRoomAt(place: string): File {
  const file = fileAt(place);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFiles: FilesAdapter = {
  async pick(mediaTypes = ['*/*']) {
    const { assets } = await getDocumentAsync({ type: mediaTypes, copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const { uri, name, mimeType } = assets[0];
    // Some Android providers report no size, so the copy is measured.
    return { uri, name, type: mimeType ?? 'application/octet-stream', size: new File(uri).size };
  },

  async attach(form, { uri, name, type, place }) {
    const file = place ? fileAt(place) : new File(uri);
    if (!file.exists) return false;
    // React Native's FormData streams a `{uri, name, type}` part from disk.
    form.append('file', { uri: file.uri, name, type } as unknown as Blob);
    return true;
  },

  async keep({ uri, name, type }, place) {
    const kept = makeRoomAt(place);
    await new File(uri).move(kept);
    return { uri: kept.uri, name, type, place };
  },

  async download(url, headers, place) {
    // On Android a broken download leaves half a file, so it gets its real name only when whole.
    const partial = makeRoomAt(`${place}.part`);
    await File.downloadFileAsync(url, partial, { headers, idempotent: true });
    await partial.move(fileAt(place), { overwrite: true });
    return fileAt(place).uri;
  },

  async find(place) {
    const file = fileAt(place);
    return file.exists ? file.uri : null;
  },

  async removeFolder(folder) {
    const directory = new Directory(Paths.document, ROOT, folder);
    if (directory.exists) directory.delete();
  },

  async view({ uri, name, type }) {
    await viewDocument({ uri, mimeType: type, headerTitle: name });
  },

  share: ({ uri, name, type }) => shareAsync(uri, { mimeType: type, dialogTitle: name }),
};
