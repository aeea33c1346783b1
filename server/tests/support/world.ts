import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer } from '../../../dev/testing/testServer';
import { resetWorld, type World } from '../../../dev/testing/world';

export * from '../../../dev/testing/builders';

/** One server and database for the file, emptied and seeded before each test. */
export function setUpWorld(settings?: Record<string, string>) {
  const world = {} as World & { server: TestServer };
  beforeAll(async () => {
    world.server = await startTestServer(settings);
  });
  beforeEach(async () => {
    Object.assign(world, await resetWorld(world.server.url));
  });
  afterEach(() => world.closeSockets());
  afterAll(() => world.server.stop());
  return world;
}
