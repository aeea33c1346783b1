import { File } from 'expo-file-system';
import type { FilesAdapter } from './types';

export const nativeFiles: FilesAdapter = {
  async attach(form, file) {
    if (!new File(file.uri).exists) return false;
    // React Native's FormData streams a `{uri, name, type}` part from disk.
    form.append('file', file as unknown as Blob);
    return true;
  },
};
