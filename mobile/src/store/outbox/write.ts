import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import type { LocalFile } from '@/device/files/types';

export type WriteRequest =
  | { via: 'http'; method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'; path: string; body?: object }
  /** `fallbackPath` takes the same payload on a network that blocks sockets. */
  | { via: 'socket'; event: string; payload: object; fallbackPath: string }
  | { via: 'upload'; path: string; file: LocalFile };

/** How a write shows on the phone until the server's own record replaces it. */
export type Effect = { kind: string; id: string } & (
  | { action: 'add'; record: SyncedRecord }
  | { action: 'change'; fields: object }
  | { action: 'append'; field: string; item: SyncedRecord }
  | { action: 'remove' }
);

export interface Write {
  /** How the Sync screen names it, such as "Add Hydrant H-12". */
  label: string;
  /** What the user typed, which they can copy if the write is refused. */
  text?: string;
  /** The form in which the user can correct it, if it is refused. */
  formRoute?: string;
  /** The record that it makes or changes. */
  subjectId: string;
  /** Other records that must reach the server first. */
  needs?: string[];
  request: WriteRequest;
  effects: Effect[];
}

export const effect = {
  add<Shape extends SyncedRecord>(kind: RecordKind<Shape>, record: Shape): Effect {
    return { action: 'add', kind: kind.name, id: record.id, record };
  },
  change<Shape extends SyncedRecord>(
    kind: RecordKind<Shape>,
    id: string,
    fields: Partial<Shape>,
  ): Effect {
    return { action: 'change', kind: kind.name, id, fields };
  },
  /** Adds an item to a list inside the record. */
  append<Shape extends SyncedRecord>(
    kind: RecordKind<Shape>,
    id: string,
    field: keyof Shape & string,
    item: SyncedRecord,
  ): Effect {
    return { action: 'append', kind: kind.name, id, field, item };
  },
  remove(kind: RecordKind<SyncedRecord>, id: string): Effect {
    return { action: 'remove', kind: kind.name, id };
  },
};
