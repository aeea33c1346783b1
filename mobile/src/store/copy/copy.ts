import { limits } from '@muster/domain/limits';
import type { Change, FeedPage, SyncedRecord } from '@muster/domain/sync/feed';
import type { Device } from '@/device/device';
import { coalesce } from '@/utils/coalesce';
import { keysUnder } from '../storageKeys';
import { Chunks, type Chunk } from './chunks';
import { FIRST_SHELF, shelfOf } from './shelves';

const CURSOR_KEY = 'copy/1/cursor';
/** Followed by `kind/shelf/number`. */
const CHUNK_PREFIX = 'copy/1/chunks/';
const CHUNKS_PER_READ = 8;

type Listener = (kind: string, ids: string[]) => void;

const isOnFirstShelf = (key: string): boolean => key.includes(`/${FIRST_SHELF}/`);

/** The records that the server has confirmed, in memory and on disk. */
export class Copy {
  cursor: string | undefined;
  private kinds = new Map<string, Chunks>();
  private readonly unsaved = new Map<string, Chunk>();
  private diskHoldsOldCopy = false;
  private isDiskFull = false;
  private readonly listeners = new Set<Listener>();

  constructor(private readonly device: Pick<Device, 'storage' | 'reportError'>) {}

  get(kind: string, id: string): SyncedRecord | undefined {
    return this.kinds.get(kind)?.get(id);
  }

  ids(kind: string): string[] {
    return this.kinds.get(kind)?.ids() ?? [];
  }

  subscribe(listener: Listener): void {
    this.listeners.add(listener);
  }

  async loadFirstShelf(): Promise<void> {
    this.cursor = (await this.device.storage.getItem(CURSOR_KEY)) ?? undefined;
    await this.load(isOnFirstShelf);
  }

  loadOtherShelves(): Promise<void> {
    return this.load((key) => !isOnFirstShelf(key));
  }

  /** Returns false if some objects were left out, as the phone holds as many as it keeps. */
  apply({ fresh, changes, cursor }: FeedPage): boolean {
    const changedIds = fresh ? this.dropAll() : new Map<string, string[]>();
    let keptAll = true;
    for (const change of changes) {
      if (!this.file(change)) keptAll = false;
      const ids = changedIds.get(change.kind) ?? [];
      ids.push(change.id);
      changedIds.set(change.kind, ids);
    }
    this.cursor = cursor;
    changedIds.forEach((ids, kind) => this.notify(kind, ids));
    this.save().catch(this.device.reportError);
    return keptAll;
  }

  wipe(): Promise<void> {
    this.dropAll().forEach((ids, kind) => this.notify(kind, ids));
    return this.save();
  }

  /** Frees the disk for what cannot be fetched again. Hazards stay; the next start copies afresh. */
  async giveUpDiskSpace(): Promise<void> {
    const { storage } = this.device;
    this.isDiskFull = true;
    const keys = await keysUnder(storage, CHUNK_PREFIX);
    await storage.multiRemove([CURSOR_KEY, ...keys.filter((key) => !isOnFirstShelf(key))]);
  }

  /** The cursor goes last, so a save that fails or is cut short is made good by the next sync. */
  readonly save = coalesce(async () => {
    const { storage } = this.device;
    if (this.diskHoldsOldCopy) await this.removeOldCopy();

    const { cursor } = this;
    for (const [key, chunk] of this.unsaved) {
      if (this.isDiskFull && !isOnFirstShelf(key)) continue;
      await this.saveChunk(key, chunk);
      if (this.diskHoldsOldCopy) return;
    }
    if (cursor && !this.isDiskFull) await storage.setItem(CURSOR_KEY, cursor);
  });

  private async saveChunk(key: string, chunk: Chunk): Promise<void> {
    this.unsaved.delete(key);
    try {
      await this.device.storage.setItem(key, JSON.stringify([...chunk.records.values()]));
    } catch (error) {
      if (!this.diskHoldsOldCopy) this.unsaved.set(key, chunk);
      throw error;
    }
  }

  private async removeOldCopy(): Promise<void> {
    const { storage } = this.device;
    const { kinds } = this;
    const keys = await keysUnder(storage, CHUNK_PREFIX);
    await storage.multiRemove([CURSOR_KEY, ...keys.filter((key) => !this.unsaved.has(key))]);
    // The copy may have been dropped once more meanwhile.
    this.diskHoldsOldCopy = this.kinds !== kinds;
  }

  private async load(isWanted: (key: string) => boolean): Promise<void> {
    const { storage, reportError } = this.device;
    const { kinds } = this;
    try {
      const keys = (await keysUnder(storage, CHUNK_PREFIX)).filter(isWanted);
      while (keys.length > 0) {
        const saved = await storage.multiGet(keys.splice(0, CHUNKS_PER_READ));
        const wasWiped = this.kinds !== kinds;
        if (wasWiped) return;
        for (const [key, json] of saved) {
          const [kind = '', shelf = '', number] = key.slice(CHUNK_PREFIX.length).split('/');
          this.notify(kind, this.chunksOf(kind).restore(shelf, Number(number), json ?? '[]'));
        }
      }
    } catch (error) {
      // Without a cursor, the next sync replaces the damaged copy.
      this.cursor = undefined;
      reportError(error);
    }
  }

  private file({ kind, id, record }: Change): boolean {
    const chunks = this.chunksOf(kind);
    if (!record) {
      chunks.remove(id);
      return true;
    }
    const shelf = shelfOf(kind, record);
    const hasRoom = shelf === FIRST_SHELF || chunks.size < limits.cachedObjects || !!chunks.get(id);
    if (hasRoom) chunks.put(shelf, record);
    return hasRoom;
  }

  private dropAll(): Map<string, string[]> {
    const droppedIds = new Map([...this.kinds].map(([kind, chunks]) => [kind, chunks.ids()]));
    this.kinds = new Map();
    this.unsaved.clear();
    this.cursor = undefined;
    this.diskHoldsOldCopy = true;
    this.isDiskFull = false;
    return droppedIds;
  }

  private chunksOf(kind: string): Chunks {
    const chunks =
      this.kinds.get(kind) ??
      new Chunks((chunk) => this.unsaved.set(`${CHUNK_PREFIX}${kind}/${chunk.name}`, chunk));
    this.kinds.set(kind, chunks);
    return chunks;
  }

  private notify(kind: string, ids: string[]): void {
    for (const listener of this.listeners) listener(kind, ids);
  }
}
