import { SECOND_MS } from '@muster/domain/time';
import { migrate } from '@muster/server/database/migrate';
import { createGorushSender } from '@muster/server/modules/push/gorush';
import { runProgram } from '@muster/server/runProgram';
import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { EXPO_CLI, folderOf } from './expoCli';
import { buildDevApp } from './server/devApp';
import { createDatabaseIfMissing, databaseUrl } from './server/postgres';
import { straightLineRouter } from './server/straightLineRouter';
import { demoAccounts } from './town/accounts';
import { keepUnitsReporting } from './town/positions';
import { seedDemoTown } from './town/seed';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Where a phone on the same network finds this computer. */
function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? 'localhost'
  );
}

function startMetro(project: 'mobile' | 'dev', port: number, apiUrl: string): ChildProcess {
  const isPhone = project === 'mobile';
  return spawn(process.execPath, [EXPO_CLI, 'start', '--port', String(port)], {
    cwd: folderOf(project),
    env: {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
    },
    stdio: ['ignore', isPhone ? 'inherit' : 'ignore', 'inherit'],
  });
}

await runProgram(async () => {
  const DATABASE_URL = databaseUrl();
  await createDatabaseIfMissing(DATABASE_URL);
  await migrate(DATABASE_URL);

  const port = process.env.PORT ?? '3000';
  const apiUrl = `http://${networkAddress()}:${port}`;
  const { app, context } = await buildDevApp(
    { PUBLIC_URL: apiUrl, ...process.env, DATABASE_URL },
    {
      clock: { now: () => new Date() },
      positionFrameMs: SECOND_MS,
      mailer: {
        send: async ({ to, text }) => console.log(`Mail to ${to}: ${text.split('\n')[0]}`),
      },
      createPushSender: createGorushSender,
      router: straightLineRouter,
      logLevel: 'warn',
    },
  );
  keepUnitsReporting(app, context);
  await app.listen({ host: context.settings.HOST, port: context.settings.PORT });
  await seedDemoTown(context);

  const bundlers = [
    startMetro('mobile', METRO_PORT, apiUrl),
    startMetro('dev', PREVIEW_PORT, `http://localhost:${port}`),
  ];
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      for (const bundler of bundlers) bundler.kill();
      void app.close();
    });
  }

  const logins = Object.values(demoAccounts).map(
    ({ email, name, role }) => `  ${email.padEnd(36)}${name} (${role})`,
  );
  console.log(`
Muster is running.
  Browser preview     http://localhost:${PREVIEW_PORT}
  Development build   http://${networkAddress()}:${METRO_PORT}
  API                 ${apiUrl}

Sign in with one of these. Its code is printed here.
${logins.join('\n')}
`);
});
