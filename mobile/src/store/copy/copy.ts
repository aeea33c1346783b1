import type { LatLng } from '@muster/domain/geometry/schema';
import { limits } from '@muster/domain/limits';
import { objectRecords } from '@muster/domain/objects/mapObject';
import type { Change, FeedPage, SyncedRecord } from '@muster/domain/sync/feed';
import { createStore } from 'zustand';
import type { Device } from '@/device/device';
import { coalesce } from '@/utils/coalesce';
import { keysUnder } from '../storageKeys';
import { Chunks, type Chunk } from './chunks';
import {
  CHUNK_PREFIX,
  CURSOR_KEY,
  holdsHazards,
  inGrowingBatches,
  isOnFirstShelf,
  nearestFirst,
  partsOf,
} from './keys';
import { FIRST_SHELF, shelfOf } from './shelves';

type Listener = (kind: string, ids: string[]) => void;

/** The records that the server has confirmed, in memory and on disk. It takes changes while loading. */
export class Copy {
  cursor: string | undefined;
  /** Until it is loaded, an object that is missing may only be unread. */
  readonly progress = createStore(() => ({ isLoaded: false }));
  private kinds = new Map<string, Chunks>();
  private readonly unsaved = new Map<string, Chunk>();
  /** Writing to one of these would erase what it holds. */
  private unreadKeys = new Set<string>();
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
    const { storage } = this.device;
    this.cursor = (await storage.getItem(CURSOR_KEY)) ?? undefined;
    this.unreadKeys = new Set(await keysUnder(storage, CHUNK_PREFIX));
    await this.load([...this.unreadKeys].filter(isOnFirstShelf));
  }

  /** Works outwards from a place. Returns false if the copy proved damaged, and so lost its cursor. */
  async loadOtherShelves(from: LatLng | null = null): Promise<boolean> {
    const keys = [...this.unreadKeys].filter((key) => !isOnFirstShelf(key));
    const isIntact = await this.load(from ? nearestFirst(keys, from) : keys);
    this.progress.setState({ isLoaded: true });
    return isIntact;
  }

  /** Objects that arrive during loading can overfill the copy. Returns whether any had to go. */
  shedSurplus(): boolean {
    const kind = objectRecords.name;
    const chunks = this.chunksOf(kind);
    const surplus = chunks
      .ids()
      .slice(limits.cachedObjects)
      .filter((id) => chunks.shelfOf(id) !== FIRST_SHELF);
    if (surplus.length === 0) return false;
    for (const id of surplus) chunks.remove(id);
    this.notify(kind, surplus);
    return true;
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

    const cursor = this.unreadKeys.size === 0 ? this.cursor : undefined;
    for (const [key, chunk] of this.unsaved) {
      if (this.unreadKeys.has(key) || (this.isDiskFull && !isOnFirstShelf(key))) continue;
      await this.saveChunk(key, chunk).catch((error: unknown) => this.makeRoomForHazards(error));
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

  /** An unsaved hazard would not warn after a restart offline, so other objects give way to it. */
  private async makeRoomForHazards(failure: unknown): Promise<void> {
    if (this.isDiskFull || ![...this.unsaved.keys()].some(holdsHazards)) throw failure;
    await this.giveUpDiskSpace();
  }

  private async removeOldCopy(): Promise<void> {
    const { storage } = this.device;
    const { kinds } = this;
    const keys = await keysUnder(storage, CHUNK_PREFIX);
    await storage.multiRemove([CURSOR_KEY, ...keys.filter((key) => !this.unsaved.has(key))]);
    // The copy may have been dropped once more meanwhile.
    this.diskHoldsOldCopy = this.kinds !== kinds;
  }

  /** A damaged chunk costs only its own records. Without a cursor, the next sync replaces the copy. */
  private async load(keys: string[]): Promise<boolean> {
    for (const batch of inGrowingBatches(keys)) {
      if (this.unreadKeys.size > 0) await this.loadBatch(batch).catch(this.device.reportError);
    }
    const isIntact = !keys.some((key) => this.unreadKeys.has(key));
    if (!isIntact) this.cursor = undefined;
    return isIntact;
  }

  private async loadBatch(keys: string[]): Promise<void> {
    const loadedIds = new Map<string, string[]>();
    for (const [key, json] of await this.device.storage.multiGet(keys)) {
      const wasDropped = !this.unreadKeys.has(key);
      if (json === null || wasDropped) continue;
      try {
        const { kind, shelf, number } = partsOf(key);
        const ids = this.chunksOf(kind).restore(shelf, number, json);
        loadedIds.set(kind, ids.concat(loadedIds.get(kind) ?? []));
        this.unreadKeys.delete(key);
      } catch (error) {
        this.device.reportError(error);
      }
    }
    loadedIds.forEach((ids, kind) => this.notify(kind, ids));
  }

  private file({ kind, id, record }: Change): boolean {
    const chunks = this.chunksOf(kind);
    if (this.unreadKeys.size > 0) chunks.outdate(id);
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
    this.unreadKeys.clear();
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
