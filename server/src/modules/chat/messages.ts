import type { User } from '@muster/domain/accounts/user';
import type { PastCall } from '@muster/domain/calls/call';
import type { Channel } from '@muster/domain/chat/channel';
import {
  KEPT_MESSAGES,
  messageRecords,
  type Message,
  type MessageQuery,
  type NewMessage,
} from '@muster/domain/chat/message';
import { bylineOf, type Byline } from '@muster/domain/conversations/readership';
import type { List } from '@muster/domain/input/list';
import { objectAsSeenBy } from '@muster/domain/objects/visibility';
import { audiencesOf, pickView, type View } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { conflict, idTaken } from '../../refusals';
import { requireStaff } from '../auth/permissions';
import { publish, unpublish } from '../feed/publish';
import { findObjects } from '../objects/queries';
import { getChannel, lockAsMember } from './channels';
import {
  findLastSeq,
  findMessage,
  findMessageAt,
  findMessages,
  insertMessage,
} from './messageQueries';
import { viewsOfMessages } from './messageViews';
import { schedulePush } from './push';

export interface Sent {
  message: Message;
  /** What to tell open sockets once it is committed. Empty for a duplicate. */
  views: View<Message>[];
}

type Draft = NewMessage & { attachmentUrl?: string };

/** An object can vanish while a message waits offline. The words are still sent. */
async function visibleCard(db: Queryable, user: User, { objectId }: Draft): Promise<string | null> {
  const [object] = objectId ? await findObjects(db, [objectId]) : [];
  return object && objectAsSeenBy(user, object) ? object.id : null;
}

async function addMessage(tx: Transaction, channel: Channel, built: Message): Promise<Sent> {
  const message = await insertMessage(tx, built);
  if (!message) throw idTaken();

  const publications = await viewsOfMessages(tx, channel, [message]);
  await publish(tx, messageRecords, publications);
  const displaced = await findMessageAt(tx, channel.id, message.seq - KEPT_MESSAGES);
  if (displaced) await unpublish(tx, messageRecords, [displaced.id]);
  // Of calls, only a missed one is news.
  if (!message.call || message.call.durationMs === null) await schedulePush(tx, message);
  return { message, views: publications.flatMap(({ views }) => views) };
}

/** The channel's lock numbers its messages in commit order, and holds its membership still. */
export async function sendMessage(tx: Transaction, user: User, draft: Draft): Promise<Sent> {
  const channel = await lockAsMember(tx, user, draft.channelId);
  const author = requireStaff(user);

  const earlier = draft.id ? await findMessage(tx, draft.id) : undefined;
  if (earlier?.authorId === user.id && earlier.channelId === channel.id) {
    return { message: earlier, views: [] };
  }
  if (channel.closed) throw conflict('channel_closed', 'This chat is closed.');

  return addMessage(tx, channel, {
    id: draft.id ?? randomUUID(),
    channelId: channel.id,
    seq: (await findLastSeq(tx, channel.id)) + 1,
    ...bylineOf(author),
    text: draft.text,
    attachmentUrl: draft.attachmentUrl ?? null,
    objectId: await visibleCard(tx, user, draft),
    sentAt: tx.now.toISOString(),
  });
}

/** Leaves a call that is over in its channel, which the caller has locked. */
export async function logCall(
  tx: Transaction,
  channel: Channel,
  caller: Byline,
  call: PastCall,
): Promise<void> {
  if (channel.closed) return;
  await addMessage(tx, channel, {
    id: randomUUID(),
    channelId: channel.id,
    seq: (await findLastSeq(tx, channel.id)) + 1,
    ...caller,
    text: '',
    attachmentUrl: null,
    objectId: null,
    call,
    sentAt: tx.now.toISOString(),
  });
}

export async function listMessages(
  db: Queryable,
  user: User,
  channelId: string,
  query: MessageQuery,
): Promise<List<Message>> {
  const channel = await getChannel(db, user, channelId);
  const publications = await viewsOfMessages(db, channel, await findMessages(db, channelId, query));
  const held = audiencesOf(user);
  const items = publications.flatMap(({ views }) => pickView(views, held) ?? []);
  const oldestSeq = items.at(-1)?.seq ?? 1;
  return { items, nextCursor: oldestSeq > 1 ? String(oldestSeq) : null };
}
