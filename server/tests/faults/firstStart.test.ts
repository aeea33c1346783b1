import { afterEach, beforeEach, expect, test } from 'vitest';
import { createClient } from '../../../dev/testing/caller';
import { createEmptyDatabase } from '../../../dev/testing/testDatabase';
import { requiredSettings } from './support/deployment';
import { addressOf, runBuilt } from './support/serverProcess';
import { startMailServer } from './support/services';

let database, mail, programs;

beforeEach(async () => {
  [database, mail, programs] = [await createEmptyDatabase(), await startMailServer(), []];
});

afterEach(async () => {
  await Promise.all(programs.map((program) => program.kill()));
  await Promise.all([mail.close(), database.drop()]);
});

function run(name, args = []) {
  programs.push(runBuilt(name, requiredSettings(database.url, mail), args));
  return programs.at(-1);
}

async function startServer() {
  return createClient(await addressOf(run('main')));
}

test('two processes can migrate an empty database at once', async () => {
  const servers = await Promise.all([startServer(), startServer()]);

  for (const server of servers) expect(await server.get('/health')).toEqual({ status: 'ok' });
});

test('the admin of a department that the operator added signs in with a mailed code', async () => {
  const email = 'fire-admin@elkfalls.test';
  const options = `--organization Elkton --kind city --name Fire --discipline fire --admin ${email}`;
  expect(await run('commands/addDepartment', options.split(' ')).exited).toBe(0);
  const server = await startServer();

  await server.post('/auth/request', { email });
  const { token } = await server.post('/auth/verify', { email, code: mail.codeFor(email) });

  expect(mail.mails).toMatchObject([{ from: 'muster@cedarbend.test', to: email }]);
  const me = await server.get('/me', undefined, { Authorization: `Bearer ${token}` });
  expect(me).toMatchObject({ email, role: 'admin' });
});
