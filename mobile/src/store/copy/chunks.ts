import type { SyncedRecord } from '@muster/domain/sync/feed';

export interface Chunk {
  /** The shelf's name, then a number. */
  name: string;
  shelf: string;
  records: Map<string, SyncedRecord>;
  /** The length of its JSON, near enough. */
  length: number;
}

// Android reads at most about 2 MB a row, and a character can take three bytes.
const CHUNK_LENGTH = 200_000;

/** Files one kind's records in chunks of bounded size, so that a change rewrites only its own. */
export class Chunks {
  private readonly chunkById = new Map<string, Chunk>();
  private readonly chunksByShelf = new Map<string, Chunk[]>();
  private readonly outdatedIds = new Set<string>();

  constructor(private readonly onChanged: (chunk: Chunk) => void) {}

  get size(): number {
    return this.chunkById.size;
  }

  ids(): string[] {
    return [...this.chunkById.keys()];
  }

  get(id: string): SyncedRecord | undefined {
    return this.chunkById.get(id)?.records.get(id);
  }

  shelfOf(id: string): string | undefined {
    return this.chunkById.get(id)?.shelf;
  }

  put(shelf: string, record: SyncedRecord): void {
    const { length } = JSON.stringify(record);
    const former = this.chunkById.get(record.id);
    this.remove(record.id);

    const fits = (chunk: Chunk): boolean =>
      chunk.shelf === shelf && (chunk.records.size === 0 || chunk.length + length <= CHUNK_LENGTH);
    const onShelf = this.chunksByShelf.get(shelf) ?? [];
    const chunk =
      former && fits(former) ? former : (onShelf.find(fits) ?? this.chunkAt(shelf, onShelf.length));

    chunk.records.set(record.id, record);
    chunk.length += length;
    this.chunkById.set(record.id, chunk);
    this.onChanged(chunk);
  }

  remove(id: string): void {
    const chunk = this.chunkById.get(id);
    if (!chunk) return;
    chunk.length -= JSON.stringify(chunk.records.get(id)).length;
    chunk.records.delete(id);
    this.chunkById.delete(id);
    this.onChanged(chunk);
  }

  /** The record has changed or gone, so a chunk that is restored later must not bring it back. */
  outdate(id: string): void {
    this.outdatedIds.add(id);
  }

  /** Takes back a saved chunk, and returns the ids in it. */
  restore(shelf: string, number: number, json: string): string[] {
    const chunk = this.chunkAt(shelf, number);
    const records = JSON.parse(json) as SyncedRecord[];
    const newcomers = [...chunk.records.values()];
    for (const record of records) {
      // A moved record can be left in two chunks. The first shelf loads first, and its version stands.
      if (this.chunkById.has(record.id) || this.outdatedIds.has(record.id)) {
        this.onChanged(chunk);
        continue;
      }
      chunk.records.set(record.id, record);
      this.chunkById.set(record.id, chunk);
    }
    chunk.length += json.length;
    // They were put here while the chunk seemed empty, and may not fit after all.
    for (const record of newcomers) this.put(shelf, record);
    return records.map(({ id }) => id);
  }

  private chunkAt(shelf: string, number: number): Chunk {
    const onShelf = this.chunksByShelf.get(shelf) ?? [];
    this.chunksByShelf.set(shelf, onShelf);
    let chunk = onShelf[number];
    while (!chunk) {
      onShelf.push({ name: `${shelf}/${onShelf.length}`, shelf, records: new Map(), length: 0 });
      chunk = onShelf[number];
    }
    return chunk;
  }
}
