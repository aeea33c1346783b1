import { afterAll, afterEach, beforeAll, beforeEach, test } from 'vitest';
import { startTestServer, type TestServer } from '../../../dev/testing/testServer';
import { resetWorld, type World } from '../../../dev/testing/world';

export * from '../../../dev/testing/builders';

// Starting a server takes longer than most files' tests do, so a worker's files share one.
// eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
const worker = test.extend('server', { scope: 'worker' }, async ({}, { onCleanup }) => {
  const server = await startTestServer();
  onCleanup(server.stop);
  return server;
});

/** A server that is emptied and seeded before each test. With `settings`, it is the file's own. */
export function setUpWorld(settings?: Record<string, string>) {
  const world = {} as World & { server: TestServer };
  if (settings) {
    beforeAll(async () => void (world.server = await startTestServer(settings)));
    afterAll(() => world.server.stop());
  } else {
    worker.beforeAll(({ server }) => void (world.server = server));
  }
  beforeEach(async () => {
    Object.assign(world, await resetWorld(world.server.url));
  });
  afterEach(() => world.closeSockets());
  return world;
}
