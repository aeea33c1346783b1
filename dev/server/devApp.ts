import { buildApp } from '@muster/server/app';
import type { App, Context, Dependencies } from '@muster/server/context';
import { readSettings } from '@muster/server/settings';
import { registerDemoFeeds } from './demoFeeds';

const DEV_SETTINGS = {
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'muster@cedarbend.test',
  PUBLIC_URL: 'http://localhost:3000',
  SECRET_KEY: 'for development only, never for a real server',
  // The demo town's feeds are served by this very server.
  CONNECTOR_ALLOWED_HOSTS: '127.0.0.1',
};

// The preview is a page from another origin. Phones have none, so the product sends no such headers.
function allowPreview(app: App): void {
  app.options('*', { config: { anonymous: true }, schema: { hide: true } }, (_request, reply) =>
    reply.code(204).send(),
  );
  app.addHook('onSend', async (_request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': '*',
      'access-control-allow-headers': 'authorization, *',
      'access-control-expose-headers': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });
}

/** The real server, with stand-ins for what lies outside it. */
export async function buildDevApp(
  environment: NodeJS.Dict<string>,
  standIns: Omit<Dependencies, 'settings' | 'readerScript'>,
): Promise<{ app: App; context: Context }> {
  const settings = readSettings({ ...DEV_SETTINGS, ...environment });
  const built = await buildApp({
    settings,
    readerScript: new URL('reader.mjs', import.meta.url),
    ...standIns,
  });
  allowPreview(built.app);
  registerDemoFeeds(built.app, built.context);
  return built;
}
