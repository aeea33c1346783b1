import { useOutboxEntries } from '@/hooks/useOutbox';
import { queuedEntries } from '@/store/outbox/entry';

interface SyncCounts {
  /** Will be sent by themselves. */
  waiting: number;
  /** Refused or on hold, until the user decides. */
  stuck: number;
}

export function useSyncCounts(): SyncCounts {
  const entries = useOutboxEntries().filter(({ state }) => state !== 'sent');
  const waiting = queuedEntries(entries).length;
  return { waiting, stuck: entries.length - waiting };
}
