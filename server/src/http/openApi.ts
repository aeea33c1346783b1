import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import type { App } from '../context';

export async function describeApi(app: App, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Muster', version: manifest.version },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      return { url, schema: input.route.config?.anonymous ? { ...schema, security: [] } : schema };
    },
  });

  app.get('/openapi.json', { config: { anonymous: true }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
