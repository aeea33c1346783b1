import { MINUTE_MS } from '@muster/domain/time';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

/** Sends a call's headers, and its body only once something else has been done. */
async function statusOfSlowCall({ token }, { body, ...call }, doMeanwhile) {
  const encoded = body instanceof FormData ? new Response(body) : Response.json(body);
  async function* arriveLate() {
    await doMeanwhile();
    yield await encoded.text();
  }
  const headers = { Authorization: `Bearer ${token}`, ...Object.fromEntries(encoded.headers) };
  const payload = Readable.from(arriveLate());
  return (await world.server.app.inject({ ...call, headers, payload })).statusCode;
}

test('a resident who joins a department meanwhile cannot choose another city', async () => {
  const { code } = await world.fireAdmin.post('/join-codes', { role: 'dispatcher' });
  const call = { method: 'PATCH', url: '/me', body: { orgId: world.sheriffAdmin.orgId } };

  const status = await statusOfSlowCall(world.resident, call, () =>
    world.resident.post('/me/join', { joinCode: code }),
  );

  expect(status).toBe(403);
});

test('a member who is deactivated meanwhile is refused', async () => {
  const call = { method: 'POST', url: '/tasks', body: { title: 'Vent the roof' } };

  const status = await statusOfSlowCall(world.engine4, call, async () => {
    await world.fireAdmin.patch(`/members/${world.engine4.id}`, { active: false });
    await world.passTime(MINUTE_MS);
  });

  expect(status).toBe(401);
});

test('an admin who is demoted during an upload imports nothing', async () => {
  await world.fireAdmin.patch(`/members/${world.fireDispatch.id}`, { role: 'admin' });
  const body = new FormData();
  body.append('typeId', world.types.hydrant.id);
  body.append('file', new File(['name,lat,lng\nMill,40.8112,-96.6998'], 'hydrants.csv'));
  const call = { method: 'POST', url: '/imports', body };

  const status = await statusOfSlowCall(world.fireDispatch, call, async () => {
    await world.fireAdmin.patch(`/members/${world.fireDispatch.id}`, { role: 'responder' });
    await world.passTime(MINUTE_MS);
  });

  expect(status).toBe(403);
});
