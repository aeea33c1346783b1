import type { FilesAdapter } from '@/device/files/types';

export const previewFiles: FilesAdapter = {
  async attach(form, { uri, name }) {
    const response = await fetch(uri).catch(() => null);
    if (response) form.append('file', await response.blob(), name);
    return response !== null;
  },
};
