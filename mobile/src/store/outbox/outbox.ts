import { createStore } from 'zustand';
import type { Device } from '@/device/device';
import { keysUnder, readJson } from '../storageKeys';
import type { OutboxEntry } from './entry';
import type { Write } from './write';

/** One user's unsent and refused writes. Each has a storage row of its own. */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  private prefix = '';
  private lastOrder = 0;

  constructor(
    private readonly device: Pick<Device, 'storage' | 'randomId' | 'reportError'>,
    private readonly freeDiskSpace: () => Promise<void>,
  ) {}

  get entries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  /** Another user's entries stay on disk, unsent, until that user signs in again. */
  async open(userId: string): Promise<void> {
    const { storage } = this.device;
    this.prefix = `outbox/1/${userId}/`;
    const saved = await readJson<OutboxEntry>(storage, await keysUnder(storage, this.prefix));
    this.show([...saved.values()]);
    this.lastOrder = this.entries.at(-1)?.order ?? 0;
  }

  /** Resolves once the write is on disk. If it rejects, nothing was queued. */
  async add(write: Write): Promise<OutboxEntry> {
    this.lastOrder += 1;
    const entry: OutboxEntry = {
      ...write,
      id: this.device.randomId(),
      order: this.lastOrder,
      queuedAt: new Date().toISOString(),
      state: 'waiting',
      mayHaveArrived: false,
      serverErrors: 0,
    };
    await this.save(entry);
    this.show([...this.entries, entry]);
    return entry;
  }

  async update(id: string, change: Partial<OutboxEntry>): Promise<void> {
    const before = this.entries.find((entry) => entry.id === id);
    if (!before) return;
    const after = { ...before, ...change };
    const saving = this.save(after);
    this.show(this.entries.map((entry) => (entry === before ? after : entry)));
    await saving;
  }

  /** Queues an entry again in its old place, corrected if need be. */
  retry(id: string, corrected?: Write): Promise<void> {
    return this.update(id, { ...corrected, state: 'waiting', serverErrors: 0, reason: undefined });
  }

  async remove(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    this.show(this.entries.filter(({ id }) => !ids.includes(id)));
    await this.device.storage.multiRemove(ids.map((id) => this.prefix + id));
  }

  private show(entries: OutboxEntry[]): void {
    this.store.setState({ entries: entries.sort((a, b) => a.order - b.order) });
  }

  private async save(entry: OutboxEntry): Promise<void> {
    const key = this.prefix + entry.id;
    const write = (): Promise<void> => this.device.storage.setItem(key, JSON.stringify(entry));
    try {
      await write();
    } catch {
      await this.freeDiskSpace();
      await write();
    }
  }
}
