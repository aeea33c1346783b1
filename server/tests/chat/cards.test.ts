import { messageRecords } from '@muster/domain/chat/message';
import { MINUTE_MS } from '@muster/domain/time';
import { expect, test } from 'vitest';
import { copyOf } from '../support/feed';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';
import { historyOf, listen, openGroup, openIncidentChat, say } from './support';

const world = setUpWorld();

async function postCard(sharing = {}) {
  const channelId = await openIncidentChat(world);
  const object = await addHydrant(world, sharing);
  await say(world.fireDispatch, channelId, 'Use this one', object.id);
  return { channelId, object };
}

test('a reader who can see the object hears the message once, with its card', async () => {
  const heard = await listen(world, world.patrol12);

  const { channelId, object } = await postCard(sharedWith(world.policeAdmin));
  await say(world.fireDispatch, channelId, 'That is all');

  await expect.poll(() => heard).toMatchObject([{ objectId: object.id }, { text: 'That is all' }]);
});

test('a reader who cannot see the object gets the words and no trace of it', async () => {
  const heard = await listen(world, world.patrol12);

  const { channelId, object } = await postCard();
  await world.passTime(MINUTE_MS);

  await expect.poll(() => heard).toMatchObject([{ text: 'Use this one' }]);
  const everything = JSON.stringify([
    heard,
    await historyOf(world.patrol12, channelId),
    await copyOf(world.patrol12, messageRecords),
    (await world.recordings()).pushes,
  ]);
  expect(everything).not.toMatch(new RegExp(`${object.id}|${object.title}`));
});

test('a dispatcher who reads along by name gets no card of an object that they cannot see', async () => {
  const { channelId } = await postCard();

  await world.fireDispatch.delete(`/incidents/${channelId}/participants/${world.patrol12.id}`);

  expect(await historyOf(world.policeDispatch, channelId)).toMatchObject([{ objectId: null }]);
});

test('a card appears once its object is shared', async () => {
  const { object } = await postCard();

  await world.fireDispatch.patch(`/objects/${object.id}`, sharedWith(world.policeAdmin));

  expect(await copyOf(world.patrol12, messageRecords)).toMatchObject([{ objectId: object.id }]);
});

test('a card goes once its object is no longer shared', async () => {
  const { object } = await postCard(sharedWith(world.policeAdmin));

  await world.fireDispatch.patch(`/objects/${object.id}`, { visibility: 'department' });

  expect(await copyOf(world.patrol12, messageRecords)).toMatchObject([{ objectId: null }]);
});

test('a card returns once its object’s deletion is undone', async () => {
  const { object } = await postCard(sharedWith(world.policeAdmin));
  await world.fireDispatch.delete(`/objects/${object.id}`);

  await world.fireDispatch.post(`/objects/${object.id}/restore`);

  expect(await copyOf(world.patrol12, messageRecords)).toMatchObject([{ objectId: object.id }]);
});

test('a card of an object that its author cannot see is left off', async () => {
  const channelId = await openIncidentChat(world);
  const { id } = await addHydrant(world);

  await say(world.patrol12, channelId, 'What is this?', id);

  expect(await historyOf(world.fireDispatch, channelId)).toMatchObject([{ objectId: null }]);
});

test('a public channel shows no card of an internal object', async () => {
  const channel = await openGroup(world, { scope: 'public' });

  await say(world.fireDispatch, channel.id, 'Keep clear', (await addHydrant(world)).id);

  expect(await historyOf(world.resident, channel.id)).toMatchObject([{ objectId: null }]);
});

test('a chat about an object cannot include a department that does not see it', async () => {
  const { id, title } = await addHydrant(world);

  await expect(openGroup(world, { name: title, objectId: id })).rejects.toHaveProperty(
    'fields.objectId',
  );
});
