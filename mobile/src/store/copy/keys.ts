import type { LatLng } from '@muster/domain/geometry/schema';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { FIRST_SHELF, remotenessOf } from './shelves';

export const CURSOR_KEY = 'copy/1/cursor';
/** Followed by `kind/shelf/number`. */
export const CHUNK_PREFIX = 'copy/1/chunks/';

const MOST_CHUNKS_PER_READ = 12;

export function partsOf(key: string): { kind: string; shelf: string; number: number } {
  const [kind = '', shelf = '', number] = key.slice(CHUNK_PREFIX.length).split('/');
  return { kind, shelf, number: Number(number) };
}

export function isOnFirstShelf(key: string): boolean {
  return key.includes(`/${FIRST_SHELF}/`);
}

export function holdsHazards(key: string): boolean {
  return isOnFirstShelf(key) && partsOf(key).kind === objectRecords.name;
}

export function nearestFirst(keys: string[], place: LatLng): string[] {
  return keys
    .map((key) => ({ key, remoteness: remotenessOf(partsOf(key).shelf, place) }))
    .sort((a, b) => a.remoteness - b.remoteness)
    .map(({ key }) => key);
}

/** Small batches show the first chunks soonest, and large ones redraw the screen least often. */
export function inGrowingBatches(keys: string[]): string[][] {
  const rest = [...keys];
  const batches: string[][] = [];
  while (rest.length > 0) {
    batches.push(rest.splice(0, Math.min(batches.length + 1, MOST_CHUNKS_PER_READ)));
  }
  return batches;
}
