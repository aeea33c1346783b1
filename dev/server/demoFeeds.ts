import type { App, Context } from '@muster/server/context';
import type { AddressInfo } from 'node:net';
import { FOOTAGE_PATH, registerFootage } from '../footage/routes';
import {
  cameras,
  dispatchCalls,
  drones,
  fleetVehicles,
  gaugeReadings,
  gunshots,
  posts,
} from '../town/feedData';

const OPEN = { config: { anonymous: true }, schema: { hide: true } };

// A test server learns its port only once it listens.
const servers = new WeakMap<Context, App>();

function portOf(context: Context): number {
  return (servers.get(context)?.server.address() as AddressInfo).port;
}

export function demoFeedUrl(context: Context, name: string): string {
  return `http://127.0.0.1:${portOf(context)}/demo-feeds/${name}`;
}

/** Phones fetch footage themselves, so it has the public address, which a test server lacks. */
function footageUrl(context: Context): string {
  const { hostname, origin } = new URL(context.settings.PUBLIC_URL);
  const server = hostname === 'localhost' ? `http://127.0.0.1:${portOf(context)}` : origin;
  return server + FOOTAGE_PATH;
}

/** Stands in for the town's other systems, which the demo connectors poll. */
export function registerDemoFeeds(app: App, context: Context): void {
  const now = (): number => context.clock.now().getTime();
  const feeds = {
    calls: dispatchCalls,
    gauges: gaugeReadings,
    fleet: fleetVehicles,
    drones: (time: number) => drones(time, footageUrl(context)),
    gunshots,
    posts,
    cameras: () => cameras(footageUrl(context)),
  };
  for (const [name, answer] of Object.entries(feeds)) {
    app.get(`/demo-feeds/${name}`, OPEN, () => answer(now()));
  }
  registerFootage(app);
  servers.set(context, app);
}
