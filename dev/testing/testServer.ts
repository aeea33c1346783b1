import type { App, Context } from '@muster/server/context';
import { createGorushSender } from '@muster/server/modules/push/gorush';
import { buildDevApp } from '../server/devApp';
import { straightLineRouter } from '../server/straightLineRouter';
import { createRecordingPushSender } from '../server/recordingPushSender';
import { noRecordings, registerControls } from './controls';
import { createTestDatabase } from './testDatabase';

export interface TestServer {
  url: string;
  app: App;
  context: Context;
  stop: () => Promise<void>;
}

/** The real server on loopback and a fresh database, with the controls that `World` uses. */
export async function startTestServer(settings: NodeJS.Dict<string> = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const recordings = noRecordings();
  const { app, context } = await buildDevApp(
    { ...settings, DATABASE_URL: database.url },
    {
      clock: { now: () => new Date(Date.now() + recordings.clockOffsetMs) },
      mailer: { send: async (mail) => void recordings.mails.push(mail) },
      createPushSender: (db, given) =>
        createGorushSender(db, given) ??
        createRecordingPushSender((push) => recordings.pushes.push(push)),
      router: straightLineRouter,
      logLevel: 'error',
    },
  );
  registerControls(app, context, recordings);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function stop(): Promise<void> {
    await app.close();
    await database.drop();
  }
  return { url, app, context, stop };
}
