import type { KeepAwakeAdapter } from '@/device/keepAwake/types';

export interface TestKeepAwake extends KeepAwakeAdapter {
  isAwake: () => boolean;
}

export function createTestKeepAwake(): TestKeepAwake {
  const tags = new Set<string>();
  return {
    hold: async (tag) => void tags.add(tag),
    release: async (tag) => void tags.delete(tag),
    isAwake: () => tags.size > 0,
  };
}
