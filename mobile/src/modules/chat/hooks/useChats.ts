import { channelRecords, type Channel } from '@muster/domain/chat/channel';
import { messageRecords, type Message } from '@muster/domain/chat/message';
import type { ReadMark } from '@muster/domain/conversations/readMark';
import { useMemo } from 'react';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useReadMarks } from '@/modules/conversations/hooks/useReadMarks';
import type { Local } from '@/store/records';
import { UNNUMBERED } from '../writes';

/** An open channel, and how things stand in it for this user. */
export interface Chat extends Channel {
  latest?: Local<Message>;
  lastSeq: number;
  unread: number;
  muted: boolean;
}

function summarize(channel: Channel, kept: Message[], myId: string, mark?: ReadMark): Chat {
  const { readSeq = 0, muted = false } = mark ?? {};
  const lastSeq = Math.max(0, ...kept.map(({ seq }) => seq));
  const unsent = kept.filter(({ seq }) => seq === UNNUMBERED);
  const mine = kept.filter(({ seq, authorId }) => seq > readSeq && authorId === myId);
  return {
    ...channel,
    latest: unsent.at(-1) ?? kept.find(({ seq }) => seq === lastSeq),
    lastSeq,
    unread: Math.max(0, lastSeq - readSeq - mine.length),
    muted,
  };
}

function activeAt({ latest, createdAt }: Chat): number {
  return Date.parse(latest?.sentAt ?? createdAt);
}

/** Most recently active first. */
export function useChats(): Chat[] {
  const myId = useMe().id;
  const channels = useRecords(channelRecords);
  const messages = useRecords(messageRecords);
  const marks = useReadMarks();

  return useMemo(() => {
    const kept = new Map<string, Message[]>(channels.map(({ id }) => [id, []]));
    for (const message of messages) kept.get(message.channelId)?.push(message);
    return channels
      .map((channel) => summarize(channel, kept.get(channel.id) ?? [], myId, marks.get(channel.id)))
      .sort((a, b) => activeAt(b) - activeAt(a));
  }, [channels, messages, marks, myId]);
}

export function useUnreadMessageCount(): number {
  return useChats().reduce((count, { unread, muted }) => (muted ? count : count + unread), 0);
}
