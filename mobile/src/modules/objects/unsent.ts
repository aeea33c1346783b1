import type { OutboxEntry } from '@/store/outbox/entry';

// Once an entry has been sent, answered or not, the server may have it. Until then it can be
// changed or taken back on the phone alone.

function neverSent(entries: OutboxEntry[], objectId: string): OutboxEntry[] {
  return entries.filter((entry) => entry.subjectId === objectId && !entry.mayHaveArrived);
}

export function findUnsentCreation(entries: OutboxEntry[], id: string): OutboxEntry | undefined {
  return neverSent(entries, id).find(
    ({ request }) => request.via === 'http' && request.path === '/objects',
  );
}

export function findUnsentDeletion(entries: OutboxEntry[], id: string): OutboxEntry | undefined {
  return neverSent(entries, id).find(({ effects }) => effects[0]?.action === 'remove');
}

export function findUnsentUpload(
  entries: OutboxEntry[],
  id: string,
  path: string,
): OutboxEntry | undefined {
  return neverSent(entries, id).find(
    ({ request }) => request.via === 'upload' && request.path === path,
  );
}
