import type { MapObject, WholeObject } from '@muster/domain/objects/mapObject';
import { isUnsent, type OutboxEntry } from '@/store/outbox/entry';
import type { Effect } from '@/store/outbox/write';

// Once an entry has been sent, answered or not, the server may have it. Until then it can be
// changed or taken back on the phone alone.

function neverSent(entries: OutboxEntry[], objectId: string): OutboxEntry[] {
  return entries.filter((entry) => entry.subjectId === objectId && !entry.mayHaveArrived);
}

function isCreation({ request }: OutboxEntry): boolean {
  return request.via === 'http' && request.path === '/objects';
}

export function findUnsentCreation(entries: OutboxEntry[], id: string): OutboxEntry | undefined {
  return neverSent(entries, id).find(isCreation);
}

export function refusedEntries(entries: OutboxEntry[], objectId: string): OutboxEntry[] {
  return entries.filter((entry) => entry.subjectId === objectId && entry.state === 'refused');
}

export function findRefusedCreation(entries: OutboxEntry[], id: string): OutboxEntry | undefined {
  return refusedEntries(entries, id).find(isCreation);
}

/** A new object that the server refused is off the map, and lives on in its entry alone. */
export function findRefusedObject(entries: OutboxEntry[], id: string): WholeObject | undefined {
  const addition = findRefusedCreation(entries, id)?.effects[0];
  return addition?.action === 'add' ? (addition.record as WholeObject) : undefined;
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
