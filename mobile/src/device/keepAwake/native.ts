import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeAdapter } from './types';

const heldTags = new Set<string>();

export function isScreenHeld(): boolean {
  return heldTags.size > 0;
}

// Android rejects both calls while the app has no window, and then there is no screen to keep on.
export const nativeKeepAwake: KeepAwakeAdapter = {
  hold(tag) {
    heldTags.add(tag);
    return activateKeepAwakeAsync(tag).catch(() => {});
  },
  release(tag) {
    heldTags.delete(tag);
    return deactivateKeepAwake(tag).catch(() => {});
  },
};
