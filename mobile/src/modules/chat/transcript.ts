import { messageRecords, type Message } from '@muster/domain/chat/message';
import { MINUTE_MS } from '@muster/domain/time';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutboxEntry } from '@/store/outbox/entry';

// Everything here runs newest first, as the room's list does.

export interface Line {
  message: Message;
  /** Set until the server's own record of the message has arrived. */
  entry?: OutboxEntry;
  startsDay: boolean;
  /** Its author and time are shown. */
  startsTurn: boolean;
}

const TURN_MS = 3 * MINUTE_MS;

/** The newest messages that follow each other without a gap. Of two copies, the later given wins. */
export function unbrokenRun(messages: Message[]): { run: Message[]; hasGap: boolean } {
  const bySeq = new Map(messages.map((message) => [message.seq, message]));
  const sorted = [...bySeq.values()].sort((a, b) => b.seq - a.seq);
  const run = sorted.filter(({ seq }, index) => seq + index === sorted[0]?.seq);
  return { run, hasGap: run.length < sorted.length };
}

function queuedIn(channelId: string, entries: OutboxEntry[]): Pick<Line, 'message' | 'entry'>[] {
  return entries.flatMap((entry) => {
    const [shown] = entry.effects;
    if (shown?.action !== 'add' || shown.kind !== messageRecords.name) return [];
    const message = shown.record as Message;
    return message.channelId === channelId ? [{ message, entry }] : [];
  });
}

export function transcriptOf(channelId: string, stored: Message[], outbox: OutboxEntry[]): Line[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const queued = queuedIn(channelId, outbox).filter(({ message }) => !storedIds.has(message.id));
  const all = [...queued.reverse(), ...stored.map((message) => ({ message }))];

  return all.map((line, index) => {
    const { sentAt, authorId, authorDeptId } = line.message;
    const before = all[index + 1]?.message;
    const startsDay = !before || !isSameDay(before.sentAt, sentAt);
    const startsTurn =
      startsDay ||
      before.authorId !== authorId ||
      before.authorDeptId !== authorDeptId ||
      differenceInMilliseconds(sentAt, before.sentAt) > TURN_MS;
    return { ...line, startsDay, startsTurn };
  });
}
