import { audience } from '@muster/domain/sync/audience';
import { MINUTE_MS } from '@muster/domain/time';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addGasLeak, setUpWorld } from '../support/world';
import { raise } from './support';

const gateway = { isDown: false, errors: {}, received: [] };

// Answers as gorush does with `core.sync` on: 200, and a log line for each failure.
const gatewayServer = Fastify().post('/api/push', async ({ body }, reply) => {
  if (gateway.isDown) return reply.code(502).send();
  gateway.received.push(...body.notifications);
  const logs = body.notifications.flatMap(({ notif_id, tokens: [token] }) =>
    gateway.errors[token] ? { type: 'failed-push', notif_id, error: gateway.errors[token] } : [],
  );
  return { success: 'ok', counts: body.notifications.length, logs };
});
const world = setUpWorld({
  PUSH_GATEWAY_URL: await gatewayServer.listen({ host: '127.0.0.1', port: 0 }),
});

beforeEach(() => void Object.assign(gateway, { isDown: false, errors: {}, received: [] }));
afterAll(() => gatewayServer.close());

const register = (caller, token, platform = 'ios') => caller.post('/devices', { token, platform });

async function received() {
  await world.recordings();
  return gateway.received;
}

test('a phone learns that the server has a gateway', async () => {
  expect(await register(world.engine4, 'phone')).toEqual({ hasGateway: true });
});

test('an urgent alert is time-sensitive on an iPhone', async () => {
  await register(world.engine4, 'phone');

  await raise(world, { urgent: true, link: '/tasks' });

  expect(await received()).toMatchObject([
    {
      tokens: ['phone'],
      platform: 1,
      title: 'Road closed',
      message: 'Use Cedar Street.',
      topic: 'app.muster.field',
      interruption_level: 'time-sensitive',
      data: { body: { link: '/tasks' } },
    },
  ]);
});

test('an urgent alert takes the hazard channel on Android', async () => {
  await register(world.engine4, 'phone', 'android');

  await raise(world, { urgent: true });

  expect(await received()).toMatchObject([
    { platform: 2, android: { notification: { channel_id: 'hazards' } } },
  ]);
});

test('after one user signs out and another signs in on a phone, only the second gets pushes', async () => {
  await register(world.engine4, 'phone');
  await world.engine4.post('/auth/sign-out');
  await register(world.ladder2, 'phone');

  await raise(world, { title: 'For the first' });
  await raise(world, { title: 'For the second', to: [audience.user(world.ladder2.id)] });

  expect(await received()).toMatchObject([{ title: 'For the second' }]);
});

test('a token belongs to the session that registered it last', async () => {
  await register(world.engine4, 'phone');
  await register(world.ladder2, 'phone');

  await raise(world);

  expect(await received()).toEqual([]);
});

test('signing out ends pushes', async () => {
  await register(world.engine4, 'phone');
  await world.engine4.post('/auth/sign-out');

  await raise(world);

  expect(await received()).toEqual([]);
});

test('a push is sent once the gateway is back', async () => {
  await register(world.engine4, 'phone');
  gateway.isDown = true;
  await raise(world);
  await world.passTime(MINUTE_MS);

  gateway.isDown = false;
  await world.passTime(MINUTE_MS);

  expect(await received()).toHaveLength(1);
});

test('a waiting push is dropped when its subject is no longer visible', async () => {
  const { id } = await addGasLeak(world);
  await register(world.patrol12, 'phone');
  gateway.isDown = true;
  await raise(world, { refId: id, to: [audience.user(world.patrol12.id)] });
  await world.passTime(MINUTE_MS);

  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });
  gateway.isDown = false;
  await world.passTime(MINUTE_MS);

  expect(await received()).toEqual([]);
});

test('one phone’s failure is retried without repeating the push to the others', async () => {
  await register(world.engine4, 'working');
  await register(world.ladder2, 'failing');
  gateway.errors = { failing: 'ServiceUnavailable' };

  await raise(world, { to: [audience.department(world.engine4.departmentId)] });

  const tokens = (await received()).flatMap((entry) => entry.tokens);
  expect(tokens.filter((token) => token === 'working')).toHaveLength(1);
  expect(tokens.filter((token) => token === 'failing').length).toBeGreaterThan(1);
});

test('the token of a removed app is forgotten', async () => {
  await register(world.engine4, 'removed');
  gateway.errors = { removed: 'Unregistered' };
  await raise(world);
  await world.passTime(MINUTE_MS);

  await raise(world);

  expect(await received()).toHaveLength(1);
});
