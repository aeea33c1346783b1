import type { NewPost, Post } from '@muster/domain/boards/post';
import type { Channel, NewChannel } from '@muster/domain/chat/channel';
import type { Message } from '@muster/domain/chat/message';
import type { Caller } from './caller';
import { activeIncident } from './incidents';
import type { World } from './world';

export function say(
  author: Caller,
  channelId: string | null,
  text: string,
  objectId?: string,
): Promise<Message> {
  return author.post('/messages', { channelId, text, objectId });
}

/** Says "Update 1", "Update 2" and so on. */
export async function sayMany(
  author: Caller,
  channelId: string | null,
  count: number,
): Promise<void> {
  for (let number = 1; number <= count; number += 1)
    await say(author, channelId, `Update ${number}`);
}

/** Fire's group with Police, unless told otherwise. */
export function openGroup(world: World, changes: Partial<NewChannel> = {}): Promise<Channel> {
  return world.fireDispatch.post('/channels', {
    name: 'Parade planning',
    scope: 'cross_agency',
    departmentIds: [world.patrol12.departmentId],
    ...changes,
  });
}

/** The id of Fire's incident, and so of its channel. Patrol 12 takes part. */
export async function openIncidentChat(world: World): Promise<string> {
  return (await activeIncident(world)).id;
}

/** On the author's internal board, unless told otherwise. */
export function addPost(author: Caller, changes: Partial<NewPost> = {}): Promise<Post> {
  return author.post('/posts', {
    scope: 'internal',
    title: 'Hose testing',
    body: 'Thursday at Station 1.',
    ...changes,
  });
}
