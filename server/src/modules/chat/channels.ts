import type { User } from '@muster/domain/accounts/user';
import {
  buildChannel,
  everyReaderSees,
  mayCloseChannel,
  type Channel,
  type ChannelQuery,
  type NewChannel,
} from '@muster/domain/chat/channel';
import { mayRead } from '@muster/domain/conversations/readership';
import type { ReadMark, ReadMarkChange } from '@muster/domain/conversations/readMark';
import { toList, type List } from '@muster/domain/input/list';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { forbidden, idTaken, invalid, notFound } from '../../refusals';
import { requireDispatcher, requireStaff } from '../auth/permissions';
import { checkPartners } from '../conversations/partners';
import { saveReadMark } from '../conversations/readMarks';
import { getObject } from '../objects/service';
import { findChannel, findChannelsOf, lockChannel } from './channelQueries';
import { addChannel, reviseChannel } from './channelStore';
import { findLastSeq } from './messageQueries';

function requireMember(user: User, channel: Channel | undefined): Channel {
  if (!channel || !mayRead(user, channel)) throw notFound('chat');
  return channel;
}

export async function getChannel(db: Queryable, user: User, id: string): Promise<Channel> {
  return requireMember(user, await findChannel(db, id));
}

export async function lockAsMember(tx: Transaction, user: User, id: string): Promise<Channel> {
  return requireMember(user, await lockChannel(tx, id));
}

export async function listChannels(
  db: Queryable,
  user: User,
  query: ChannelQuery,
): Promise<List<Channel>> {
  return toList(await findChannelsOf(db, user, query), query.limit);
}

export async function createChannel(
  tx: Transaction,
  user: User,
  input: NewChannel,
): Promise<Channel> {
  const author = input.scope === 'public' ? requireDispatcher(user) : requireStaff(user);
  const channel = buildChannel(input, { id: input.id ?? randomUUID(), author, now: tx.now });
  await checkPartners(tx, channel);
  if (input.objectId && !everyReaderSees(channel, await getObject(tx, user, input.objectId))) {
    throw invalid({ objectId: 'Not everyone in this chat can see that object.' });
  }
  if (await addChannel(tx, channel)) return channel;

  const earlier = await findChannel(tx, channel.id);
  if (earlier?.name !== channel.name || !mayCloseChannel(user, earlier)) throw idTaken();
  return earlier;
}

export async function closeChannel(tx: Transaction, user: User, id: string): Promise<Channel> {
  const channel = await lockAsMember(tx, user, id);
  if (!mayCloseChannel(user, channel)) {
    throw forbidden('Only a group can be closed, by its author or their dispatchers.');
  }
  const closed = { ...channel, closed: true };
  await reviseChannel(tx, closed);
  return closed;
}

export async function markChannel(
  tx: Transaction,
  user: User,
  id: string,
  change: ReadMarkChange,
): Promise<ReadMark> {
  const { closed } = await getChannel(tx, user, id);
  const lastSeq = await findLastSeq(tx, id);
  return saveReadMark(tx, user.id, { id, lastSeq, isOnPhones: !closed }, change);
}
