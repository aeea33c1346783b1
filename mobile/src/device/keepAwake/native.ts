import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeAdapter } from './types';

// Android rejects both calls while the app has no window, and then there is no screen to keep on.
export const nativeKeepAwake: KeepAwakeAdapter = {
  hold: (tag) => activateKeepAwakeAsync(tag).catch(() => {}),
  release: (tag) => deactivateKeepAwake(tag).catch(() => {}),
};
