import { positionsOf } from '@muster/domain/geometry/schema';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import type { SyncedRecord } from '@muster/domain/sync/feed';

/** Loaded before the first screen shows: hazards, and all that is not a map object. */
export const FIRST_SHELF = 'first';

const CELL_DEGREES = 0.02;

/** Other objects are shelved by where they are, in cells about 2 km across. */
export function shelfOf(kind: string, record: SyncedRecord): string {
  if (kind !== objectRecords.name) return FIRST_SHELF;
  const { isHazard, geometry } = record as MapObject;
  if (isHazard) return FIRST_SHELF;
  const [lng = 0, lat = 0] = positionsOf(geometry)[0] ?? [];
  return `${Math.floor(lng / CELL_DEGREES)},${Math.floor(lat / CELL_DEGREES)}`;
}
