import type { MapObject } from '@muster/domain/objects/mapObject';
import { isUnsent, type OutboxEntry } from '@/store/outbox/entry';
import type { Effect } from '@/store/outbox/write';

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

/** Whether an effect leaves its object a hazard. Undefined if it has no say in that. */
function makesHazard(change: Effect): boolean | undefined {
  if (change.action === 'remove') return false;
  if (change.action === 'append') return undefined;
  const fields: Partial<MapObject> = change.action === 'add' ? change.record : change.fields;
  return fields.isHazard;
}

/** The objects that are hazards on this phone alone, and so have warned nobody. */
export function unsentHazardIds(entries: OutboxEntry[]): string[] {
  const ids = new Set<string>();
  for (const change of entries.filter(isUnsent).flatMap(({ effects }) => effects)) {
    const isHazard = makesHazard(change);
    if (isHazard === true) ids.add(change.id);
    if (isHazard === false) ids.delete(change.id);
  }
  return [...ids];
}
