import type { NetworkAdapter } from '@/device/network/types';

export interface TestNetwork extends NetworkAdapter {
  report: (hasNetwork: boolean) => void;
}

export function createTestNetwork(): TestNetwork {
  const listeners = new Set<(hasNetwork: boolean) => void>();
  return {
    report: (hasNetwork) => listeners.forEach((listener) => listener(hasNetwork)),
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
