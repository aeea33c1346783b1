import { Linking } from 'react-native';
import type { LocationAccess } from '@/device/location/types';
import { myLocationStore } from '@/store/myLocation';
import type { Core } from './core';
import { onForeground } from './foreground';

function noteAccess({ stores }: Core, access: LocationAccess): void {
  const store = stores.get(myLocationStore);
  store.setState(access.permission === 'granted' ? { access } : { access, fix: null });
}

/** Shows the system's prompt, or its Settings once it will no longer ask. Explain why first. */
export async function askForLocation(core: Core): Promise<void> {
  const { access } = core.stores.get(myLocationStore).getState();
  if (access?.permission === 'denied') await Linking.openSettings();
  else noteAccess(core, await core.device.location.requestAccess());
}

/** Keeps `myLocationStore` current while the app is open, until the returned function is called. */
export function followMyLocation(core: Core): () => void {
  const { location, reportError } = core.device;
  const store = core.stores.get(myLocationStore);
  let watching: Promise<(() => void) | void> | undefined;

  function stopWatching(): void {
    void watching?.then((stop) => stop?.());
    watching = undefined;
  }

  function restartWatching(): void {
    stopWatching();
    if (store.getState().access?.permission !== 'granted') return;
    watching = location.watch((fix) => store.setState({ fix })).catch(reportError);
  }

  // The user may have changed the permission, or switched location on, in Settings.
  function checkAccess(): void {
    location.checkAccess().then((access) => noteAccess(core, access), reportError);
  }

  const unsubscribe = store.subscribe((now, before) => {
    if (now.access !== before.access) restartWatching();
  });
  const stopChecking = onForeground(checkAccess);
  checkAccess();

  return () => {
    unsubscribe();
    stopChecking();
    stopWatching();
  };
}
