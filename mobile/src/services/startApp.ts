import { cameraStore } from '@/store/camera';
import { freshnessStore } from '@/store/connection';
import { sessionStore } from '@/store/session';
import { onForeground } from './foreground';
import { keptFiles } from './keptFiles';
import { oncePerApp, type Services } from './services';
import { onReconnect, stopAll } from './subscriptions';

type Load = (services: Services) => Promise<void>;

/** A load that failed is tried again: an iPhone's storage is unreadable until its first unlock. */
function onceItSucceeds(load: Load): Load {
  const attempts = new WeakMap<Services, Promise<void>>();
  return (services) => {
    const attempt = attempts.get(services) ?? load(services);
    attempts.set(services, attempt);
    attempt.catch(() => attempts.delete(services));
    return attempt;
  };
}

/** Reads the saved stores and the outbox: all that a background task needs. */
const loadSession = onceItSucceeds(async (services) => {
  const { stores, account, outbox, tokens, device } = services;
  await stores.load();
  // Made now, so that it clears files away even if no screen asks for one.
  keptFiles(services);
  if (account.user) await outbox.open(account.user.id);
  // An iPhone's keychain outlives the app, so a new install may find an old token.
  else await tokens.retire().catch(device.reportError);
});

/** Reads all that the first screen needs. */
export const loadFirstScreen = onceItSucceeds(async (services) => {
  await loadSession(services);
  await (services.account.user ? services.copy.loadFirstShelf() : services.copy.wipe());
});

const loadOtherObjects = oncePerApp(async ({ copy, stores, sync }) => {
  const isIntact = await copy.loadOtherShelves(stores.get(cameraStore).getState().camera);
  if (!isIntact && sync.isRunning) {
    sync.stop();
    sync.start();
  }
  if (copy.shedSurplus()) stores.get(freshnessStore).setState({ hasOverflowed: true });
  await copy.save();
});

function keepInTouch({ stores, sync, account, device, queries }: Services): () => void {
  const session = stores.get(sessionStore);

  function followSession(): void {
    const { user, isExpired } = session.getState();
    if (user && !isExpired) sync.start();
    else sync.stop();
  }

  followSession();
  account.endRetiredSession();
  const unsubscribe = stopAll(
    session.subscribe(followSession),
    device.network.watch(() => account.endRetiredSession()),
    onForeground(() => account.endRetiredSession()),
    onReconnect({ stores }, () => queries.invalidateQueries()),
  );
  return () => {
    unsubscribe();
    sync.stop();
  };
}

/** Syncs whenever a session is live, until told to stop. The rest of the copy loads meanwhile. */
export function startApp(services: Services): () => void {
  let isStopped = false;
  let stop: (() => void) | undefined;
  loadFirstScreen(services)
    .then(() => {
      if (!isStopped) stop = keepInTouch(services);
      return loadOtherObjects(services);
    })
    .catch(services.device.reportError);

  return () => {
    isStopped = true;
    stop?.();
  };
}
