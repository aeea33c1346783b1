import { once } from 'node:events';

export default async function stopServers() {
  const running = globalThis.testServers.filter((server) => server.connected);
  for (const server of running) server.disconnect();
  await Promise.all(running.map((server) => once(server, 'exit')));
}
