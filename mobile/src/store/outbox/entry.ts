import type { Write } from './write';

export interface OutboxEntry extends Write {
  /** Sent as the Idempotency-Key. */
  id: string;
  order: number;
  queuedAt: string;
  /**
   * A `sent` entry stays until the feed has brought its result, so that nothing flickers. A
   * `refused` one is rolled back. A `parked` one kept failing on the server, and awaits the user.
   */
  state: 'waiting' | 'sent' | 'refused' | 'parked';
  /** It was sent at least once, so the server may have it even though no answer came. */
  mayHaveArrived: boolean;
  serverErrors: number;
  reason?: string;
}

export function isUpload(entry: OutboxEntry): boolean {
  return entry.request.via === 'upload';
}

export function isUnsent({ state }: OutboxEntry): boolean {
  return state === 'waiting' || state === 'parked';
}

export function dependsOn(entry: OutboxEntry, earlier: OutboxEntry): boolean {
  const needs = [entry.subjectId, ...(entry.needs ?? [])];
  return earlier.order < entry.order && !isUpload(earlier) && needs.includes(earlier.subjectId);
}

/** The parked entries, with all that depend on them. */
export function heldEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const held: OutboxEntry[] = [];
  for (const entry of entries.filter(isUnsent)) {
    if (entry.state === 'parked' || held.some((other) => dependsOn(entry, other))) held.push(entry);
  }
  return held;
}

/** The entries that will be sent without the user's help, in order. */
export function queuedEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const held = heldEntries(entries);
  return entries.filter((entry) => isUnsent(entry) && !held.includes(entry));
}
