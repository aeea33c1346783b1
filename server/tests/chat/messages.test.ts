import { KEPT_MESSAGES, messageRecords } from '@muster/domain/chat/message';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formWith, tinyJpeg } from '../../../dev/testing/uploads';
import { copyOf } from '../support/feed';
import { setUpWorld } from '../support/world';
import { ask, historyOf, listen, openGroup, say, sayMany } from './support';

const world = setUpWorld();

const send = (input, author = world.engine4) => ask(world, author, 'message:send', input);

test('a message is acknowledged as it was stored', async () => {
  const { id } = await openGroup(world);

  const acknowledged = await send({ channelId: id, text: 'On scene' });

  expect(await historyOf(world.patrol12, id)).toEqual([acknowledged]);
  expect(acknowledged).toMatchObject({ text: 'On scene', authorId: world.engine4.id });
});

test('other members hear a new message', async () => {
  const { id } = await openGroup(world);
  const heard = await listen(world, world.patrol12);

  await send({ channelId: id, text: 'On scene' });

  await expect.poll(() => heard).toMatchObject([{ text: 'On scene' }]);
});

test('messages that one socket sends without waiting keep their order', async () => {
  const channelId = world.engine4.departmentId;
  const socket = await world.connect(world.engine4);
  const texts = [...'abcdefghijkl'];

  await Promise.all(texts.map((text) => socket.emitWithAck('message:send', { channelId, text })));

  const history = await historyOf(world.engine4, channelId);
  expect(history.map(({ text }) => text).reverse()).toEqual(texts);
});

test('a message sent twice with one id is stored once', async () => {
  const { id } = await openGroup(world);
  const message = { id: randomUUID(), channelId: id, text: 'On scene' };

  const [first, second] = await Promise.all([send(message), send(message)]);

  expect(second).toEqual(first);
  expect(await historyOf(world.engine4, id)).toHaveLength(1);
});

test('reusing the id of a hidden message does not reveal it', async () => {
  const fireOnly = await openGroup(world, { scope: 'department' });
  const hidden = await say(world.engine4, fireOnly.id, 'For Fire only');
  const { id } = await openGroup(world);

  const answer = await send({ id: hidden.id, channelId: id, text: 'Hello' }, world.patrol12);

  expect(answer).toEqual({ error: expect.objectContaining({ code: 'id_taken' }) });
});

test('4,000 characters pass', async () => {
  const { id } = await openGroup(world);

  expect((await send({ channelId: id, text: 'é'.repeat(4000) })).text).toHaveLength(4000);
});

test.each([
  ['4,001 characters', 'a'.repeat(4001)],
  ['only spaces', '   '],
])('a text of %s is refused', async (_name, text) => {
  const { id } = await openGroup(world);

  const { error } = await send({ channelId: id, text });

  expect(error).toMatchObject({ status: 400, fields: { text: expect.any(String) } });
});

test('messages sent at once are numbered without gaps', async () => {
  const { id } = await openGroup(world);

  await Promise.all(['a', 'b', 'c', 'd'].map((text) => say(world.engine4, id, text)));

  expect((await historyOf(world.engine4, id)).map(({ seq }) => seq)).toEqual([4, 3, 2, 1]);
});

test('history is paged from the newest to the first', async () => {
  const { id } = await openGroup(world);
  await sayMany(world.engine4, id, 3);
  const path = `/channels/${id}/messages?limit=2`;

  const { nextCursor } = await world.engine4.get(path);

  expect(await world.engine4.get(`${path}&cursor=${nextCursor}`)).toMatchObject({
    items: [{ text: 'Update 1' }],
    nextCursor: null,
  });
});

test('phones are given only the latest messages', async () => {
  const { id } = await openGroup(world);

  await sayMany(world.engine4, id, KEPT_MESSAGES + 2);

  const numbers = (await copyOf(world.patrol12, messageRecords)).map(({ seq }) => seq);
  expect([numbers.length, Math.min(...numbers)]).toEqual([KEPT_MESSAGES, 3]);
});

test('a photo is served to members only', async () => {
  const { id } = await openGroup(world);
  const path = `/channels/${id}/photos/${randomUUID()}`;

  const { attachmentUrl } = await world.engine4.post(path, formWith(tinyJpeg));

  expect(await world.patrol12.get(attachmentUrl)).not.toHaveLength(0);
  await expect(world.gasCrew2.get(attachmentUrl)).rejects.toMatchObject({ status: 404 });
});

test('a photo cannot be fetched through another channel', async () => {
  const fireOnly = await openGroup(world, { scope: 'department' });
  const shared = await openGroup(world);
  const id = randomUUID();
  await world.engine4.post(`/channels/${fireOnly.id}/photos/${id}`, formWith(tinyJpeg));

  const fetching = world.patrol12.get(`/channels/${shared.id}/photos/${id}`);

  await expect(fetching).rejects.toMatchObject({ status: 404 });
});

test('a file that is no photo leaves no message', async () => {
  const { id } = await openGroup(world);

  const sending = world.engine4.post(`/channels/${id}/photos/${randomUUID()}`, formWith('text'));

  await expect(sending).rejects.toMatchObject({ status: 400 });
  expect(await historyOf(world.engine4, id)).toEqual([]);
});
