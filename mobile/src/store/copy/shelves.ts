import { positionsOf, type LatLng } from '@muster/domain/geometry/schema';
import { boundsOf } from '@muster/domain/map/viewport';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import type { SyncedRecord } from '@muster/domain/sync/feed';

/** Loaded before the first screen shows: hazards, and all that is not a map object. */
export const FIRST_SHELF = 'first';

/** About a kilometre. */
const CELL_DEGREES = 0.01;

/** Other objects are shelved by the box of cells that they lie in: "west,south,east,north". */
export function shelfOf(kind: string, record: SyncedRecord): string {
  if (kind !== objectRecords.name) return FIRST_SHELF;
  const { isHazard, geometry } = record as MapObject;
  if (isHazard) return FIRST_SHELF;

  const [west, south, east, north] = boundsOf(positionsOf(geometry));
  // Large shapes are rounded to a coarser grid, or each would have a shelf to itself.
  const cellsAcross = Math.max(CELL_DEGREES, east - west, north - south) / CELL_DEGREES;
  const step = 2 ** Math.ceil(Math.log2(cellsAcross));
  const cellAt = (degrees: number): number => Math.floor(degrees / CELL_DEGREES / step) * step;
  return [cellAt(west), cellAt(south), cellAt(east) + step, cellAt(north) + step].join();
}

/** How near to a place a shelf's objects can be. Only for ordering. */
export function remotenessOf(shelf: string, { lat, lng }: LatLng): number {
  const edges = shelf.split(',').map((cell) => Number(cell) * CELL_DEGREES);
  const [west = 0, south = 0, east = 0, north = 0] = edges;
  const sideways = Math.max(0, west - lng, lng - east) * Math.cos((lat * Math.PI) / 180);
  return Math.hypot(sideways, Math.max(0, south - lat, lat - north));
}
