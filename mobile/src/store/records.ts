import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import type { Copy } from './copy/copy';
import type { OutboxEntry } from './outbox/entry';
import type { Outbox } from './outbox/outbox';
import type { Effect } from './outbox/write';

/** A record as screens show it. `pendingLocal` marks one with a change that is still unsent. */
export type Local<Shape> = Shape & { pendingLocal?: boolean };

type Shown = Local<SyncedRecord> | undefined;
type Listener = (changedIds: string[]) => void;

function withEffect(record: Shown, change: Effect, pendingLocal: boolean): Shown {
  switch (change.action) {
    case 'add':
      return record ?? { ...change.record, pendingLocal };
    case 'change':
      return record && { ...record, ...change.fields, pendingLocal };
    case 'append': {
      if (!record) return undefined;
      const items: SyncedRecord[] = Reflect.get(record, change.field) ?? [];
      if (items.some(({ id }) => id === change.item.id)) return record;
      return { ...record, [change.field]: [...items, { ...change.item, pendingLocal }] };
    }
    case 'remove':
      return undefined;
  }
}

/** The confirmed records with the outbox laid over them. */
export class Records {
  /** By kind and id: each record that the outbox touches. */
  private overlay = new Map<string, Map<string, Shown>>();
  /** By kind and id: records that were fetched because the copy may lack them. */
  private readonly borrowed = new Map<string, Map<string, SyncedRecord>>();
  private readonly lists = new Map<string, SyncedRecord[]>();
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(
    private readonly copy: Copy,
    private readonly outbox: Outbox,
  ) {
    copy.subscribe((kind, ids) => {
      const borrowed = this.borrowed.get(kind);
      if (borrowed?.size) ids.forEach((id) => borrowed.delete(id));
      this.refresh(kind, ids);
    });
    outbox.store.subscribe((now, before) => {
      const effects = [...now.entries, ...before.entries].flatMap((entry) => entry.effects);
      for (const kind of new Set(effects.map((change) => change.kind))) this.refresh(kind, []);
    });
  }

  get<Shape extends SyncedRecord>(
    { name }: RecordKind<Shape>,
    id: string,
  ): Local<Shape> | undefined {
    const touched = this.overlay.get(name);
    const record = touched?.has(id) ? touched.get(id) : this.confirmed(name, id);
    return record as Local<Shape> | undefined;
  }

  /** The same array until one of the kind's records changes. */
  all<Shape extends SyncedRecord>(kind: RecordKind<Shape>): Local<Shape>[] {
    const cached = this.lists.get(kind.name);
    if (cached) return cached as Local<Shape>[];

    const touchedIds = [...(this.overlay.get(kind.name)?.keys() ?? [])];
    const borrowedIds = [...(this.borrowed.get(kind.name)?.keys() ?? [])];
    const newIds = [...new Set([...touchedIds, ...borrowedIds])].filter(
      (id) => !this.copy.get(kind.name, id),
    );
    const list = this.copy
      .ids(kind.name)
      .concat(newIds)
      .map((id) => this.get(kind, id))
      .filter((record) => record !== undefined);
    this.lists.set(kind.name, list);
    return list;
  }

  subscribe({ name }: RecordKind<SyncedRecord>, listener: Listener): () => void {
    const listeners = this.listeners.get(name) ?? new Set();
    this.listeners.set(name, listeners.add(listener));
    return () => listeners.delete(listener);
  }

  /** Shows records beside the copy's, unsaved, until the next call or until the feed mentions them. */
  borrow<Shape extends SyncedRecord>({ name }: RecordKind<Shape>, records: Shape[]): void {
    const returnedIds = this.borrowed.get(name)?.keys() ?? [];
    const borrowed = new Map(records.map((record) => [record.id, record]));
    this.borrowed.set(name, borrowed);
    this.refresh(name, [...returnedIds, ...borrowed.keys()]);
  }

  private confirmed(kind: string, id: string): SyncedRecord | undefined {
    return this.copy.get(kind, id) ?? this.borrowed.get(kind)?.get(id);
  }

  private refresh(kind: string, confirmedIds: string[]): void {
    const before = this.overlay.get(kind)?.keys() ?? [];
    const touched = this.layOver(kind, this.outbox.entries);
    this.overlay.set(kind, touched);
    this.lists.delete(kind);

    const changedIds = [...new Set([...confirmedIds, ...before, ...touched.keys()])];
    this.listeners.get(kind)?.forEach((listener) => listener(changedIds));
  }

  private layOver(kind: string, entries: OutboxEntry[]): Map<string, Shown> {
    const touched = new Map<string, Shown>();
    for (const { state, effects } of entries) {
      if (state === 'refused') continue;
      for (const change of effects.filter((each) => each.kind === kind)) {
        const record = touched.has(change.id)
          ? touched.get(change.id)
          : this.confirmed(kind, change.id);
        touched.set(change.id, withEffect(record, change, state !== 'sent'));
      }
    }
    return touched;
  }
}
