import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../src/app';
import { setUpWorld } from '../support/world';
import { openIncidentChat, say } from './support';

const world = setUpWorld();

async function connectToSecondServer({ token }) {
  const { app } = await buildApp(world.server.context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false });
  onTestFinished(() => app.close());
  return socket;
}

test('a removal on one server ends the messages of a socket on another', async () => {
  const channelId = await openIncidentChat(world);
  const socket = await connectToSecondServer(world.patrol12);
  await socket.emitWithAck('join', { channelId });
  const heard = [];
  socket.on('message:new', ({ text }) => heard.push(text));

  await say(world.fireDispatch, channelId, 'Before');
  await world.fireDispatch.delete(`/incidents/${channelId}/participants/${world.patrol12.id}`);
  await say(world.fireDispatch, channelId, 'After');
  await say(world.policeDispatch, world.patrol12.departmentId, 'Return to station');

  await expect.poll(() => heard).toEqual(['Before', 'Return to station']);
});
