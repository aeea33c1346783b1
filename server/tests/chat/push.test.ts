import { MINUTE_MS } from '@muster/domain/time';
import { expect, test } from 'vitest';
import { markChannel } from '../../src/modules/chat/channels';
import { sendMessage } from '../../src/modules/chat/messages';
import { setUpWorld } from '../support/world';
import { openGroup, say } from './support';

const world = setUpWorld();

async function pushesTo({ id }) {
  await world.passTime(MINUTE_MS);
  return (await world.recordings()).pushes.filter(({ userId }) => userId === id);
}

const mark = (channelId, change) => world.patrol12.patch(`/channels/${channelId}/mark`, change);

test('a member who is away gets a push that opens the channel', async () => {
  const { id } = await openGroup(world);

  await say(world.engine4, id, 'On scene');

  expect(await pushesTo(world.patrol12)).toMatchObject([
    { title: 'Parade planning', body: 'Engine 4: On scene', data: { link: `/chat/${id}` } },
  ]);
});

test('the author gets no push', async () => {
  await say(world.engine4, (await openGroup(world)).id, 'On scene');

  expect(await pushesTo(world.engine4)).toEqual([]);
});

test('a member who reads the message at once gets no push', async () => {
  const { id } = await openGroup(world);

  // One transaction, so that a slow machine cannot let the push overtake the reading.
  await world.server.context.db.transaction(async (tx) => {
    await sendMessage(tx, world.engine4, { channelId: id, text: 'On scene' });
    await markChannel(tx, world.patrol12, id, { readSeq: 1 });
  });

  expect(await pushesTo(world.patrol12)).toEqual([]);
});

test('a member who muted the channel gets no push', async () => {
  const { id } = await openGroup(world);
  await mark(id, { muted: true });

  await say(world.engine4, id, 'On scene');

  expect(await pushesTo(world.patrol12)).toEqual([]);
});

test('reading leaves a channel muted', async () => {
  const { id } = await openGroup(world);
  await mark(id, { muted: true });

  expect(await mark(id, { readSeq: 0 })).toMatchObject({ muted: true });
});

test('messages cannot be marked as read before they are sent', async () => {
  const { id } = await openGroup(world);
  await say(world.engine4, id, 'On scene');

  expect(await mark(id, { readSeq: 99 })).toMatchObject({ readSeq: 1 });
});
