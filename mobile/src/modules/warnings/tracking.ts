import { AppState, Linking } from 'react-native';
import { t } from '@/configs/translations';
import { onForeground } from '@/services/foreground';
import { oncePerApp, type Services } from '@/services/services';
import { stopAll } from '@/services/subscriptions';
import { myLocationStore } from '@/store/myLocation';
import { sessionStore } from '@/store/session';
import { coalesce } from '@/utils/coalesce';
import { lapseAlarm } from './lapseAlarm';
import { systemStore, trailStore, warningChoicesStore } from './stores';

export const stopTrackingAtSignOut = oncePerApp((services) => {
  services.account.beforeWipe(() => stop(services));
});

async function start(services: Services): Promise<void> {
  const { device, stores } = services;
  await device.tracking.start({
    title: t('warnings.notice.title'),
    body: t('warnings.notice.body'),
  });
  stores.get(systemStore).setState({ isTracking: true });
  stores
    .get(trailStore)
    .setState(({ trackedSince }) => ({ trackedSince: trackedSince ?? Date.now() }));
  await lapseAlarm(services).putOff();
}

async function stop(services: Services): Promise<void> {
  const { device, stores } = services;
  await device.tracking.stop();
  await lapseAlarm(services).cancel();
  stores.get(systemStore).setState({ isTracking: null });
  stores.get(trailStore).setState({ trackedSince: null, lapse: null });
}

async function startOrStop(services: Services): Promise<void> {
  const { stores } = services;
  const { access } = stores.get(myLocationStore).getState();
  const { user, needsSetUp } = stores.get(sessionStore).getState();
  // Android refuses to start tracking from the background, and what already runs must go on.
  if (!access || AppState.currentState === 'background') return;

  const isWanted = user && !needsSetUp && stores.get(warningChoicesStore).getState().inBackground;
  if (!isWanted || access.permission !== 'granted') return stop(services);
  // Usually the phone's location is switched off. "Will I be warned?" says so.
  await start(services).catch(() => stores.get(systemStore).setState({ isTracking: false }));
}

async function checkPermissions({ device, stores }: Services): Promise<void> {
  stores.get(systemStore).setState({
    tracking: await device.tracking.checkPermission(),
    notifications: await device.notifications.checkPermission(),
  });
}

/** Brings the system's tracking in line with the user's choice and permissions. */
export const tracker = oncePerApp((services) => ({
  update: coalesce(async () => {
    await startOrStop(services).catch(services.device.reportError);
    await checkPermissions(services).catch(services.device.reportError);
  }),
}));

/** Keeps doing so until the returned function is called, which leaves tracking as it is. */
export function keepTracking(services: Services): () => void {
  const { stores } = services;
  const { update } = tracker(services);
  stopTrackingAtSignOut(services);
  void update();
  return stopAll(
    onForeground(update),
    stores.get(warningChoicesStore).subscribe(update),
    stores.get(myLocationStore).subscribe((now, before) => {
      // Android's quick settings switch location on without leaving the app, and only a fix tells.
      const hasFailed = stores.get(systemStore).getState().isTracking === false;
      if (now.access !== before.access || hasFailed) void update();
    }),
    stores
      .get(sessionStore)
      .subscribe((now, before) => now.needsSetUp !== before.needsSetUp && update()),
  );
}

/** Shows the system's prompt, or its Settings once it will no longer ask. Explain why first. */
export async function askFor(
  services: Services,
  need: 'tracking' | 'notifications',
): Promise<void> {
  const adapter = services.device[need];
  if ((await adapter.checkPermission()) === 'denied') await Linking.openSettings();
  else await adapter.requestPermission();
  await tracker(services).update();
}
