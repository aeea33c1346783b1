import { test as base, expect, type Page } from '@playwright/test';
import { startTestServer } from '../../dev/testing/testServer';
import { resetWorld, type World } from '../../dev/testing/world';
import { DEVICES, type Device } from './devices';

export * from '../../dev/testing/builders';
export { expect };

interface Fixtures {
  /** `test.use({ demo: true })` seeds the whole demo town. */
  demo: boolean;
  device: Device;
  world: World;
  /** A preview of its own, signed in as `caller` if given. A `position` of null denies location. */
  openPhone: (caller?, options?: { route?: string; position?: object | null }) => Promise<Page>;
}

function preparePage({ apiUrl, position, token, user }) {
  Object.assign(window, { musterApiUrl: apiUrl, musterPosition: position });
  if (!token || sessionStorage.getItem('prepared')) return;
  sessionStorage.setItem('prepared', 'yes');
  Object.assign(window, { musterSession: { token, user } });
}

export const test = base.extend<Fixtures>({
  server: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startTestServer({ CONNECTOR_ALLOWED_HOSTS: '127.0.0.1' });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  demo: [false, { option: true }],

  device: [DEVICES.phone, { option: true }],

  world: async ({ server, demo }, provide) => {
    const world = await resetWorld(server.url, { demo });
    await provide(world);
    world.closeSockets();
  },

  openPhone: async ({ browser, device, world }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (caller, { route = '/', position } = {}) => {
      const context = await browser.newContext({
        baseURL: process.env.PREVIEW_URL,
        viewport: device.viewport,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      const devtools = await context.newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.safeArea });

      const user = await caller?.get('/me');
      await page.addInitScript(preparePage, {
        apiUrl: world.url,
        position,
        token: caller?.token,
        user,
      });
      await page.goto(route);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
});
