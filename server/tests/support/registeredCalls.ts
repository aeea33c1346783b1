import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startTestServer } from '../../../dev/testing/testServer';

const OF_DEV_TOOLING = /^(\/test\/|\/demo-|\*)/;

/** Each route ("GET /objects/:id") and socket event ("EMIT join") that the server has, with its schemas. */
export async function findRegisteredCalls() {
  const calls = new Map();

  function watchRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ method, url, schema = {} }) => {
      // Fastify answers HEAD through the GET route.
      if (method === 'HEAD' || OF_DEV_TOOLING.test(url)) return;
      const { params, querystring: query, body } = schema;
      calls.set(`${method} ${url}`, { params, query, body });
    });
  }

  subscribe('fastify.initialization', watchRoutes);
  const server = await startTestServer();
  unsubscribe('fastify.initialization', watchRoutes);
  await server.stop();

  for (const { name, schema } of server.context.realtime.events) {
    calls.set(`EMIT ${name}`, { body: schema });
  }
  return calls;
}
