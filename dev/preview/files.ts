import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FilesAdapter, LocalFile } from '@/device/files/types';
import { chooseFile } from './chooseFile';

const disk = createStore('files', 'by-place');

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
  return response.blob();
}

function read({ uri, place }: LocalFile): Promise<Blob | undefined> {
  return place ? get<Blob>(place, disk) : fetchBlob(uri).catch(() => undefined);
}

export const previewFiles: FilesAdapter = {
  async pick(mediaTypes = []) {
    const file = await chooseFile(mediaTypes);
    if (!file) return null;
    return { uri: URL.createObjectURL(file), name: file.name, type: file.type, size: file.size };
  },

  async attach(form, file) {
    const blob = await read(file);
    if (blob) form.append('file', blob, file.name);
    return blob !== undefined;
  },

  async keep({ uri, name, type }, place) {
    await set(place, await fetchBlob(uri), disk);
    return { uri, name, type, place };
  },

  async download(url, headers, place) {
    const blob = await fetchBlob(url, headers);
    await set(place, blob, disk);
    return URL.createObjectURL(blob);
  },

  async find(place) {
    const blob = await get<Blob>(place, disk);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async removeFolder(folder) {
    const inside = (await keys<string>(disk)).filter((place) => place.startsWith(`${folder}/`));
    await delMany(inside, disk);
  },

  view: async ({ uri }) => void window.open(uri),

  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
