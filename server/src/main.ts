import { SECOND_MS } from '@muster/domain/time';
import { buildApp } from './app';
import { migrate } from './database/migrate';
import { createSmtpMailer } from './mail';
import { createGorushSender } from './modules/push/gorush';
import { roadRouter } from './modules/routing/roads/roadRouter';
import { handleProcessEvents } from './processEvents';
import { runProgram } from './runProgram';
import { readSettings } from './settings';

// After an outage every phone reconnects at once, and Node's own 511 would turn most of them away.
const WAITING_CONNECTIONS = 4096;

await runProgram(async () => {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL);

  const { app } = await buildApp({
    settings,
    clock: { now: () => new Date() },
    positionFrameMs: SECOND_MS,
    mailer: createSmtpMailer(settings),
    createPushSender: createGorushSender,
    router: roadRouter,
    readerScript: new URL('reader.js', import.meta.url),
    logLevel: 'info',
  });
  handleProcessEvents(app);
  await app.listen({ host: settings.HOST, port: settings.PORT, backlog: WAITING_CONNECTIONS });
});
