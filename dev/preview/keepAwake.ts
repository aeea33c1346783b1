import type { KeepAwakeAdapter } from '@/device/keepAwake/types';

export const previewKeepAwake: KeepAwakeAdapter = {
  hold: async () => {},
  release: async () => {},
};
