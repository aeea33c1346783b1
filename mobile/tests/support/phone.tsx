import { act, waitFor } from '@testing-library/react-native';
import { routingQueue } from 'expo-router/build/global-state/routingQueue';
import { renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';
import { Toast } from 'toastify-react-native';
import { ServicesContext } from '@/hooks/useServices';
import { createServices, type Services } from '@/services/services';
import { loadFirstScreen, startApp } from '@/services/startApp';
import { connectionStore, freshnessStore } from '@/store/connection';
import { queuedEntries } from '@/store/outbox/entry';
import { createTestDevice, type TestDevice } from '../../../dev/testDevice/testDevice';
import { openLink, type Link } from '../../../dev/testing/link';
import { storeSession } from '../../../dev/testing/storeSession';

const ROUTES_FOLDER = join(__dirname, '../../app');
const phones: Phone[] = [];

/** The router keeps its queue in a global, so the last app's late calls would steer the next. */
function dropQueuedNavigation() {
  routingQueue.queue = [];
}

// The library can lose track of a toast's timer, which then keeps Jest's worker from exiting.
const { show } = Toast;
Toast.show = (toast) => show({ ...toast, autoHide: false });

/** A phone whose storage outlives the app. Only one at a time can show screens. */
export class Phone {
  services: Services;
  /** Ends what a test started on this phone outside the app's screens. */
  onKill?: () => Promise<void>;
  private stop?: () => void;

  constructor(
    readonly device: TestDevice,
    readonly link: Link,
  ) {
    this.services = createServices(device);
  }

  /** Starts the app with its screens, at a route. */
  async launch(route = '/') {
    const { services } = this;
    dropQueuedNavigation();
    const view = renderRouter(ROUTES_FOLDER, {
      initialUrl: route,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    jest.useRealTimers();
    this.stop = view.unmount;
    await act(() => loadFirstScreen(services));
  }

  /** Starts the app's syncing with no screen mounted. */
  async launchWithoutScreens() {
    this.stop = startApp(this.services);
    await loadFirstScreen(this.services);
  }

  /** Ends the app. What it held only in memory is gone. */
  async kill() {
    await this.onKill?.();
    this.stop?.();
    this.stop = undefined;
    this.services.queries.clear();
    await this.services.copy.save().catch(() => {});
    this.services = createServices(this.device);
  }

  async goOffline() {
    this.link.cut();
    await act(async () => this.device.network.report(false));
  }

  async goOnline() {
    this.link.restore();
    await act(async () => this.device.network.report(true));
  }

  async reconnect() {
    await this.goOnline();
    await this.synced();
  }

  /** Resolves once the outbox has been sent and the copy matches the server. */
  async synced() {
    const { stores, outbox, sync, socket } = this.services;
    await waitFor(() => {
      expect(stores.get(connectionStore).getState().status).toBe('online');
      expect(socket.isConnected()).toBe(true);
      expect(queuedEntries(outbox.entries)).toEqual([]);
    });
    await act(() => sync.catchUp());
    expect(stores.get(freshnessStore).getState().isCaughtUp).toBe(true);
  }
}

/** A phone with the app not yet running, on which `caller`, if given, is signed in. */
export async function newPhone(world, caller?) {
  const link = await openLink(world.url);
  const device = createTestDevice(link.url);
  if (caller) await storeSession(device, { token: caller.token, user: await caller.get('/me') });
  const phone = new Phone(device, link);
  phones.push(phone);
  return phone;
}

/** The app on screen, signed in and synced. */
export async function openApp(world, caller, route = '/') {
  const phone = await newPhone(world, caller);
  await phone.launch(route);
  await phone.synced();
  return phone;
}

/** The app syncing with no screens. Any number can run at once. */
export async function runApp(world, caller) {
  const phone = await newPhone(world, caller);
  await phone.launchWithoutScreens();
  await phone.synced();
  return phone;
}

export async function putPhonesAway() {
  for (const phone of phones.splice(0)) {
    await phone.kill();
    phone.link.close();
  }
}
