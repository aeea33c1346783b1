import { create } from 'axios';
import { randomUUID } from 'node:crypto';
import type { FilesAdapter, LocalFile, PickedFile } from '@/device/files/types';

type Bytes = Uint8Array<ArrayBuffer>;

interface TestFile {
  name: string;
  type: string;
  content: string | Uint8Array;
}

export interface TestFiles extends FilesAdapter {
  /** By uri. */
  contents: Map<string, Bytes>;
  /** What the share sheet was given. */
  shared: (LocalFile & { text: string })[];
  /** The text of each document that the viewer was given. */
  viewed: string[];
  /** Puts a file where a picker would leave it. */
  put: (file: TestFile) => PickedFile;
  /** What the user will choose in the document picker. Without it, they cancel. */
  willPick: (file: TestFile) => void;
}

const uriOf = (place: string): string => `file:///kept/${place}`;

export function createTestFiles(): TestFiles {
  const contents: TestFiles['contents'] = new Map();
  const shared: TestFiles['shared'] = [];
  const viewed: string[] = [];
  const choices: PickedFile[] = [];

  function put({ name, type, content }: TestFile): PickedFile {
    const uri = `file:///cache/${randomUUID()}`;
    const bytes = new Uint8Array(Buffer.from(content));
    contents.set(uri, bytes);
    return { uri, name, type, size: bytes.length };
  }

  function read(uri: string): Bytes {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`There is no file at ${uri}.`);
    return bytes;
  }

  return {
    contents,
    shared,
    viewed,
    put,
    willPick: (file) => void choices.push(put(file)),
    pick: async () => choices.shift() ?? null,
    find: async (place) => (contents.has(uriOf(place)) ? uriOf(place) : null),
    async attach(form, { uri, name, type }) {
      const bytes = contents.get(uri);
      if (bytes) form.append('file', new Blob([bytes], { type }), name);
      return bytes !== undefined;
    },
    async keep({ uri, name, type }, place) {
      contents.set(uriOf(place), read(uri));
      contents.delete(uri);
      return { uri: uriOf(place), name, type, place };
    },
    async download(url, headers, place) {
      const { data } = await create({ headers, responseType: 'arraybuffer' }).get<Buffer>(url);
      contents.set(uriOf(place), new Uint8Array(data));
      return uriOf(place);
    },
    async removeFolder(folder) {
      for (const uri of contents.keys()) {
        if (uri.startsWith(uriOf(`${folder}/`))) contents.delete(uri);
      }
    },
    view: async ({ uri }) => void viewed.push(Buffer.from(read(uri)).toString()),
    async share(file) {
      shared.push({ ...file, text: Buffer.from(read(file.uri)).toString() });
    },
  };
}
