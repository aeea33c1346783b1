import { fork } from 'node:child_process';

function startServer() {
  const entry = require.resolve('../../../dev/testing/serve.ts');
  const server = fork(entry, { execArgv: ['--import', 'tsx'] });
  globalThis.testServers.push(server);
  return new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The test server did not start.')));
  });
}

/** Each of Jest's workers has one real server, in a process of its own, for all of its files. */
export default async function startServers({ maxWorkers }) {
  globalThis.testServers = [];
  const urls = await Promise.all(Array.from({ length: maxWorkers }, startServer));
  process.env.TEST_SERVER_URLS = urls.join();
}
