import { openGroup, openIncidentChat } from '../../dev/testing/conversations';
import { startTestServer } from '../../dev/testing/testServer';
import { connectionsOf, expectToSeeAndHear, goLive, watch } from '../support/media';
import { test as base, expect } from '../support/test';
import { freePort, startMediaMtx } from './mediamtx';

const test = base.extend({
  server: [
    async ({ browserName: _browserName }, provide) => {
      const port = await freePort();
      const server = await startTestServer({ MEDIA_RELAY_URL: `http://127.0.0.1:${port}` });
      const stopRelay = await startMediaMtx(port, server.url);
      await provide(server);
      await server.stop();
      await stopRelay();
    },
    { scope: 'worker' },
  ],
});

test('the host sends one stream, and MediaMTX serves three viewers', async ({
  world,
  openPhone,
}) => {
  const group = await openGroup(world);
  const host = await goLive(openPhone, world.fireDispatch, group.name);

  for (const viewer of [world.engine4, world.ladder2, world.patrol12]) {
    await expectToSeeAndHear(await watch(openPhone, viewer, group.id), 'Fire dispatch');
  }

  await expect(host.getByText('3 watching')).toBeVisible();
  expect(await connectionsOf(host)).toHaveLength(1);
});

test('a non-member is refused by the server and by MediaMTX', async ({
  server,
  world,
  openPhone,
}) => {
  const group = await openGroup(world);
  const host = await goLive(openPhone, world.fireDispatch, group.name);
  const [{ id: callId }] = (await world.engine4.get('/alerts')).items;
  const { sdp } = await host.evaluate(async () => {
    const connection = new RTCPeerConnection();
    connection.addTransceiver('video', { direction: 'recvonly' });
    return { sdp: (await connection.createOffer()).sdp };
  });

  const socket = await world.connect(world.gasCrew2);
  const joining = { seatId: crypto.randomUUID(), channelId: group.id, kind: 'broadcast', callId };
  const fromServer = await socket.emitWithAck('call:join', joining);
  const fromRelay = await fetch(
    `${server.context.settings.MEDIA_RELAY_URL}/broadcasts/${callId}/whep`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/sdp',
        Authorization: `Bearer ${world.gasCrew2.token}`,
      },
      body: sdp,
    },
  );

  expect(fromServer.error.status).toBe(404);
  expect(fromRelay.status).toBe(401);
});

test('a viewer who loses access is cut off, even if their phone holds on', async ({
  world,
  openPhone,
}) => {
  const channelId = await openIncidentChat(world);
  await goLive(openPhone, world.fireDispatch, 'Gas main strike on Mill Street');
  const patrol = await watch(openPhone, world.patrol12, channelId);
  await expectToSeeAndHear(patrol, 'Fire dispatch');
  await patrol.evaluate(() => void (RTCPeerConnection.prototype.close = () => {}));

  await world.fireDispatch.delete(`/incidents/${channelId}/participants/${world.patrol12.id}`);

  await expect.poll(() => connectionsOf(patrol)).toEqual([]);
});
