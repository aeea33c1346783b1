import type { NetworkAdapter } from '@/device/network/types';

export const previewNetwork: NetworkAdapter = {
  watch(listener) {
    const watching = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
    }
    return () => watching.abort();
  },
};
