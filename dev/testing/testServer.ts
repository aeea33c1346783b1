import type { App, Context } from '@muster/server/context';
import { createGorushSender } from '@muster/server/modules/push/gorush';
import { buildDevApp } from '../server/devApp';
import { straightLineRouter } from '../server/straightLineRouter';
import { createRecordingPushSender } from '../server/recordingPushSender';
import { noRecordings, registerControls, type Recordings } from './controls';
import { createTestDatabase } from './testDatabase';

export interface TestServer {
  url: string;
  app: App;
  context: Context;
  /** Replaces the server with a new one on the same database and port. */
  restart: () => Promise<void>;
  stop: () => Promise<void>;
}

async function listen(
  settings: NodeJS.Dict<string>,
  recordings: Recordings,
  port: number,
): Promise<Pick<TestServer, 'url' | 'app' | 'context'>> {
  const { app, context } = await buildDevApp(settings, {
    clock: { now: () => new Date(Date.now() + recordings.clockOffsetMs) },
    positionFrameMs: 50,
    mailer: { send: async (mail) => void recordings.mails.push(mail) },
    createPushSender: (db, given) =>
      createGorushSender(db, given) ??
      createRecordingPushSender((push) => recordings.pushes.push(push)),
    router: straightLineRouter,
    logLevel: 'error',
  });
  registerControls(app, context, recordings);
  return { app, context, url: await app.listen({ host: '127.0.0.1', port }) };
}

/** The real server on loopback and a fresh database, with the controls that `World` uses. */
export async function startTestServer(given: NodeJS.Dict<string> = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const settings = { ...given, DATABASE_URL: database.url };
  const recordings = noRecordings();

  const server: TestServer = {
    ...(await listen(settings, recordings, 0)),
    async restart() {
      await server.app.close();
      Object.assign(server, await listen(settings, recordings, Number(new URL(server.url).port)));
    },
    async stop() {
      await server.app.close();
      await database.drop();
    },
  };
  return server;
}
