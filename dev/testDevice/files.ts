import type { FilesAdapter } from '@/device/files/types';

export interface TestFiles extends FilesAdapter {
  /** By uri. */
  contents: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createTestFiles(): TestFiles {
  const contents: TestFiles['contents'] = new Map();
  return {
    contents,
    async attach(form, { uri, name, type }) {
      const bytes = contents.get(uri);
      if (bytes) form.append('file', new Blob([bytes], { type }), name);
      return bytes !== undefined;
    },
  };
}
