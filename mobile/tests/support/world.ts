import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resetWorld, type World } from '../../../dev/testing/world';
import { putPhonesAway } from './phone';

export * from '../../../dev/testing/builders';

const SERVER_START_MS = 120_000;

/** One real server for the file, in a process of its own, emptied and seeded before each test. */
export function setUpWorld(settings = {}) {
  const world = {} as World;
  let server;

  beforeAll(async () => {
    const entry = require.resolve('../../../dev/testing/serve.ts');
    server = fork(entry, [JSON.stringify(settings)], { execArgv: ['--import', 'tsx'] });
    world.url = await new Promise((resolve, reject) => {
      server.once('message', resolve);
      server.once('exit', () => reject(new Error('The test server did not start.')));
    });
  }, SERVER_START_MS);

  beforeEach(async () => {
    Object.assign(world, await resetWorld(world.url));
  });

  afterEach(async () => {
    await putPhonesAway();
    world.closeSockets();
  });

  afterAll(async () => {
    server.disconnect();
    await once(server, 'exit');
  });

  return world;
}
