import { everyReaderSees, type Channel } from '@muster/domain/chat/channel';
import { isSeenBy } from '@muster/domain/incidents/access';
import type { Message } from '@muster/domain/chat/message';
import { viewsWithin } from '@muster/domain/conversations/readership';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { Queryable } from '../../database/database';
import type { Publication } from '../feed/publish';
import { findObjects } from '../objects/queries';
import { findUsersIn } from './messageQueries';

/** The part of a channel that may see an object. A public channel has no parts. */
async function narrowTo(
  db: Queryable,
  channel: Channel,
  object: WholeObject,
): Promise<Channel | null> {
  if (everyReaderSees(channel, object)) return channel;
  if (channel.scope === 'public') return null;
  const departmentIds = channel.departmentIds.filter((id) => isSeenBy(id, object));
  const { memberIds, dispatcherIds } = channel;
  return {
    ...channel,
    departmentIds,
    memberIds: await findUsersIn(db, memberIds, departmentIds),
    dispatcherIds: dispatcherIds && (await findUsersIn(db, dispatcherIds, departmentIds)),
  };
}

/** Each message as its readers see it. One who may not see a card's object gets only the words. */
export async function viewsOfMessages(
  db: Queryable,
  channel: Channel,
  messages: Message[],
): Promise<Publication<Message>[]> {
  const objectIds = messages.flatMap(({ objectId }) => objectId ?? []);
  const objects = objectIds.length > 0 ? await findObjects(db, objectIds) : [];
  const cardReaders = new Map<string | null, Channel | null>();
  for (const object of objects) cardReaders.set(object.id, await narrowTo(db, channel, object));

  return messages.map((message) => {
    const readers = cardReaders.get(message.objectId);
    const withCard = readers ? viewsWithin(readers, message) : [];
    const withoutCard = viewsWithin<Message>(channel, { ...message, objectId: null });
    return { id: message.id, views: [...withCard, ...withoutCard] };
  });
}
