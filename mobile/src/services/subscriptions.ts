import { connectionStore } from '@/store/connection';
import type { Core } from './core';

/** Makes one function of several that each stop something. */
export function stopAll(...stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}

export function onConnectionChange(
  { stores }: Pick<Core, 'stores'>,
  listener: () => void,
): () => void {
  return stores.get(connectionStore).subscribe((now, before) => {
    if (now.status !== before.status) listener();
  });
}

/** Calls back each time an outage ends. */
export function onReconnect({ stores }: Pick<Core, 'stores'>, listener: () => void): () => void {
  return stores.get(connectionStore).subscribe((now, before) => {
    if (now.status === 'online' && before.status === 'offline') listener();
  });
}
