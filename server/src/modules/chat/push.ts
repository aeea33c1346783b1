import type { Message } from '@muster/domain/chat/message';
import { readersOf } from '@muster/domain/conversations/readership';
import { SECOND_MS } from '@muster/domain/time';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { findWhoReadOrMuted } from '../conversations/readMarks';
import { sendPush } from '../push/service';
import { findChannel } from './channelQueries';
import { findMessage } from './messageQueries';
import { messagePush } from './wording';

export const pushMessageJob: Job<{ messageId: string }> = { name: 'push_message' };

/** Whoever has not read a message after this long counts as away. */
const AWAY_AFTER_MS = 2 * SECOND_MS;

/** Messages of the same few seconds share a key, so a burst pushes only its last. */
export function schedulePush(tx: Transaction, { id, channelId }: Message): Promise<void> {
  const now = tx.now.getTime();
  const key = `push ${channelId} ${Math.floor(now / AWAY_AFTER_MS)}`;
  const runAt = new Date(now + AWAY_AFTER_MS);
  return enqueue(tx, pushMessageJob, { messageId: id }, { key, runAt });
}

export async function pushMessage(tx: Transaction, messageId: string): Promise<void> {
  const message = await findMessage(tx, messageId);
  const channel = message && (await findChannel(tx, message.channelId));
  if (!message || !channel) return;

  const notAway = await findWhoReadOrMuted(tx, channel.id, message.seq);
  await sendPush(tx, {
    to: readersOf(channel),
    exceptUserIds: notAway.concat(message.authorId ?? []),
    text: messagePush(channel, message),
    link: `/chat/${channel.id}`,
    tag: `chat-${channel.id}`,
  });
}
