import { DAY_MS } from '@muster/domain/time';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const change = ({ id }, body, admin = world.fireAdmin) => admin.patch(`/members/${id}`, body);
const devicesOf = async ({ id }) => (await world.fireAdmin.get(`/members/${id}/devices`)).items;
const makeCode = (days = 7) => world.fireAdmin.post('/join-codes', { role: 'responder', days });
const join = ({ code }) => world.resident.post('/me/join', { joinCode: code });

test('an admin changes a member’s role', async () => {
  await change(world.engine4, { role: 'dispatcher' });

  expect(await world.engine4.get('/me')).toMatchObject({ role: 'dispatcher' });
});

test('a dispatcher cannot change a role', async () => {
  await expect(change(world.engine4, { role: 'admin' }, world.fireDispatch)).rejects.toMatchObject({
    status: 403,
  });
});

test('another department’s admin cannot change a member', async () => {
  await expect(change(world.patrol12, { active: false })).rejects.toMatchObject({ status: 404 });
});

test('a member cannot be made a resident', async () => {
  await expect(change(world.engine4, { role: 'resident' })).rejects.toMatchObject({ status: 400 });
});

test.each([{ role: 'dispatcher' }, { active: false }])(
  'the last admin cannot be changed to %o',
  async (body) => {
    await expect(change(world.fireAdmin, body)).rejects.toMatchObject({ code: 'last_admin' });
  },
);

test.each([
  ['each other', ['fireDispatch', 'fireAdmin']],
  ['themselves', ['fireAdmin', 'fireDispatch']],
])('of two admins who demote %s at once, one remains', async (_whom, targets) => {
  await change(world.fireDispatch, { role: 'admin' });
  const admins = [world.fireAdmin, world.fireDispatch];

  await Promise.allSettled(
    admins.map((admin, index) => change(world[targets[index]], { role: 'responder' }, admin)),
  );

  const users = await Promise.all(admins.map((admin) => admin.get('/me')));
  expect(users.map(({ role }) => role).sort()).toEqual(['admin', 'responder']);
});

test('deactivating a member closes their socket', async () => {
  const closed = once(await world.connect(world.engine4), 'disconnect');

  await change(world.engine4, { active: false });

  expect((await closed)[0]).toBe('io server disconnect');
});

test('a deactivated member cannot sign in', async () => {
  await change(world.engine4, { active: false });

  await expect(world.signIn(world.engine4.email)).rejects.toMatchObject({ status: 403 });
});

test('reactivating a member does not revive their old token', async () => {
  await change(world.engine4, { active: false });

  await change(world.engine4, { active: true });

  await expect(world.engine4.get('/me')).rejects.toMatchObject({ code: 'session_ended' });
});

test('revoking one device leaves the member’s other signed in', async () => {
  const [lost] = await devicesOf(world.engine4);
  const spare = await world.signIn(world.engine4.email);

  await world.fireAdmin.delete(`/members/${spare.id}/devices/${lost.id}`);

  await expect(world.engine4.get('/me')).rejects.toMatchObject({ code: 'session_ended' });
  expect(await spare.get('/me')).toMatchObject({ id: spare.id });
});

test('another department’s device cannot be revoked through one’s own member', async () => {
  const [device] = await devicesOf(world.engine4);

  await expect(
    world.policeAdmin.delete(`/members/${world.patrol12.id}/devices/${device.id}`),
  ).rejects.toMatchObject({ status: 404 });
});

test('a revoked join code no longer works', async () => {
  const joinCode = await makeCode();

  await world.fireAdmin.delete(`/join-codes/${joinCode.id}`);

  await expect(join(joinCode)).rejects.toMatchObject({ status: 400 });
});

test('an expired join code leaves the list', async () => {
  await makeCode(1);
  const lasting = await makeCode(7);

  await world.passTime(2 * DAY_MS);

  expect((await world.fireAdmin.get('/join-codes')).items).toEqual([lasting]);
});

test('another department’s admin does not see a join code', async () => {
  await makeCode();

  expect((await world.policeAdmin.get('/join-codes')).items).toEqual([]);
});
