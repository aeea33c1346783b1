import type { App, Context } from '@muster/server/context';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';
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
const STILL_PATH = '/demo-feeds/still.png';

// A test server learns its port only once it listens.
const servers = new WeakMap<Context, App>();

export function demoFeedUrl(context: Context, name: string): string {
  const { port } = servers.get(context)?.server.address() as AddressInfo;
  return `http://127.0.0.1:${port}/demo-feeds/${name}`;
}

function drawStill(now: number): Promise<Buffer> {
  const carX = (now / 100) % 640;
  const crossroads = `
    <svg xmlns="http://www.w3.org/2000/svg" width="640" height="360">
      <rect width="640" height="360" fill="#77806F"/>
      <path d="M0 180H640M320 0V360" stroke="#3C4043" stroke-width="120"/>
      <path d="M0 180H250M390 180H640M320 0V110M320 250V360" stroke="#E8DFA0" stroke-width="3" stroke-dasharray="18"/>
      <rect x="${carX}" y="196" width="62" height="28" rx="8" fill="#D9DEE2"/>
    </svg>`;
  return sharp(Buffer.from(crossroads)).png().toBuffer();
}

/** Stands in for the town's other systems, which the demo connectors poll. */
export function registerDemoFeeds(app: App, context: Context): void {
  const now = (): number => context.clock.now().getTime();
  const feeds = {
    calls: dispatchCalls,
    gauges: gaugeReadings,
    fleet: fleetVehicles,
    drones,
    gunshots,
    posts,
    cameras: () => cameras(context.settings.PUBLIC_URL + STILL_PATH),
  };
  for (const [name, answer] of Object.entries(feeds)) {
    app.get(`/demo-feeds/${name}`, OPEN, () => answer(now()));
  }
  app.get(STILL_PATH, OPEN, async (_request, reply) =>
    reply.type('image/png').send(await drawStill(now())),
  );
  servers.set(context, app);
}
