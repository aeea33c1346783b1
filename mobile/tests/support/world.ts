import { globalAgent } from 'node:http';
import { resetWorld, type World } from '../../../dev/testing/world';
import { putPhonesAway } from './phone';

export * from '../../../dev/testing/builders';

/** This worker's real server, emptied and seeded before each test. */
export function setUpWorld() {
  const world = {
    url: process.env.TEST_SERVER_URLS.split(',')[Number(process.env.JEST_WORKER_ID) - 1],
  } as World;

  beforeEach(async () => {
    Object.assign(world, await resetWorld(world.url));
  });

  afterEach(async () => {
    await putPhonesAway();
    world.closeSockets();
    jest.restoreAllMocks();
    jest.clearAllMocks();
  });

  // The agent outlives this file, and its idle connections would keep the whole app in memory.
  afterAll(() => globalAgent.destroy());

  return world;
}
