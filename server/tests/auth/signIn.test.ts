import { limits } from '@muster/domain/limits';
import { DAY_MS, MINUTE_MS } from '@muster/domain/time';
import { once } from 'node:events';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { setUpWorld } from '../support/world';

const world = setUpWorld();
const email = 'engine-9@cedarbend.test';

async function askForCode() {
  await world.anonymous.post('/auth/request', { email });
  return world.mailedCode(email);
}

const verify = (code, rest = {}) => world.anonymous.post('/auth/verify', { email, code, ...rest });

test('signing up without a join code makes a resident', async () => {
  expect(await world.signIn(email)).toMatchObject({ role: 'resident', departmentId: null });
});

test('a join code grants its role in its department', async () => {
  const { code } = await world.fireAdmin.post('/join-codes', { role: 'dispatcher' });

  expect(await world.signIn(email, code)).toMatchObject({
    role: 'dispatcher',
    departmentId: world.fireAdmin.departmentId,
  });
});

test('letter case and surrounding spaces do not matter', async () => {
  const code = await askForCode();

  const { user } = await verify(` ${code} `, { email: ` ${email.toUpperCase()} ` });

  expect(user.email).toBe(email);
});

test('the reply does not tell whether an address is known', async () => {
  const known = await world.anonymous.post('/auth/request', { email: world.engine4.email });

  expect(await world.anonymous.post('/auth/request', { email })).toEqual(known);
});

test('a code works once', async () => {
  const code = await askForCode();
  await verify(code);

  await expect(verify(code)).rejects.toMatchObject({ status: 401 });
});

test('a code expires after 10 minutes', async () => {
  const code = await askForCode();
  await world.passTime(10 * MINUTE_MS);

  await expect(verify(code)).rejects.toMatchObject({ status: 401 });
});

test('five wrong tries use a code up', async () => {
  const code = await askForCode();
  await Promise.allSettled(Array.from({ length: 5 }, () => verify('wrong')));

  await expect(verify(code)).rejects.toMatchObject({ status: 401 });
});

test('a mistyped join code does not use up the sign-in code', async () => {
  const code = await askForCode();
  await expect(verify(code, { joinCode: 'WRONG' })).rejects.toMatchObject({ status: 400 });

  expect(await verify(code)).toHaveProperty('token');
});

test('one address gets only a few codes at a time', async () => {
  await Promise.all(Array.from({ length: limits.signInCodesPerAddress }, askForCode));

  await expect(askForCode()).rejects.toMatchObject({ status: 429 });
});

test('the mail is in the language that the phone asks for', async () => {
  await world.anonymous.post('/auth/request', { email, language: 'es' });

  expect((await world.recordings()).mails[0].text).toMatch(/^Su código de Muster es \d{6}/);
});

test('the database holds no token', async () => {
  const { token } = await world.signIn(email);

  const sessions = await world.server.context.db.all(sql`select * from sessions`);

  expect(JSON.stringify(sessions)).not.toContain(token);
});

test('signing out ends the token', async () => {
  await world.engine4.post('/auth/sign-out');

  await expect(world.engine4.get('/me')).rejects.toMatchObject({ code: 'session_ended' });
});

test('signing out closes the session’s socket', async () => {
  const closing = once(await world.connect(world.engine4), 'disconnect');

  await world.engine4.post('/auth/sign-out');

  expect(await closing).toContain('io server disconnect');
});

test('a session expires after 30 days without use', async () => {
  await world.passTime(30 * DAY_MS);

  await expect(world.engine4.get('/me')).rejects.toMatchObject({ code: 'session_expired' });
});

test('a session in use does not expire', async () => {
  await world.passTime(20 * DAY_MS);
  await world.engine4.get('/me');
  await world.passTime(20 * DAY_MS);

  expect(await world.engine4.get('/me')).toMatchObject({ id: world.engine4.id });
});

test('a socket without a session is refused', async () => {
  await expect(world.connect({ token: 'unknown' })).rejects.toThrow('Sign in');
});
