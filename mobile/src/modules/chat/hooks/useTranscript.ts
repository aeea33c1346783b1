import { messageRecords, newMessageEvent, type Message } from '@muster/domain/chat/message';
import type { List } from '@muster/domain/input/list';
import type { InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useFetchedList, type FetchedList } from '@/hooks/useFetchedList';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { transcriptOf, unbrokenRun, type Line } from '../transcript';
import { UNNUMBERED } from '../writes';

type History = InfiniteData<List<Message>> | undefined;

function withNext(history: History, message: Message): History {
  const [newest, ...older] = history?.pages ?? [];
  if (!history || !newest || message.seq !== (newest.items[0]?.seq ?? 0) + 1) return history;
  return { ...history, pages: [{ ...newest, items: [message, ...newest.items] }, ...older] };
}

/** The paged history, the latest messages from the copy, and my unsent ones, as one list. */
export function useTranscript(channelId: string): FetchedList<Line> {
  const { socket, queries } = useServices();
  const path = `/channels/${channelId}/messages`;
  const history = useFetchedList<Message>(path);
  const records = useRecords(messageRecords);
  const outbox = useOutboxEntries();

  const { run, hasGap } = useMemo(() => {
    const kept = records.filter((each) => each.channelId === channelId && each.seq !== UNNUMBERED);
    return unbrokenRun([...history.items, ...kept]);
  }, [history.items, records, channelId]);

  useEffect(
    () =>
      socket.on(newMessageEvent, (message) => {
        if (message.channelId !== channelId) return;
        queries.setQueryData([path], (before: History) => withNext(before, message));
      }),
    [socket, queries, channelId, path],
  );

  // More was said while the phone was away than the copy keeps.
  useEffect(() => {
    if (hasGap) void queries.invalidateQueries({ queryKey: [path] });
  }, [hasGap, queries, path]);

  const items = useMemo(() => transcriptOf(channelId, run, outbox), [channelId, run, outbox]);
  return { ...history, items };
}
