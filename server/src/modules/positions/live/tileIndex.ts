import type { Bounds } from '@muster/domain/geometry/bounds';
import type { LatLng } from '@muster/domain/geometry/schema';
import { hasTile } from '@muster/domain/positions/tiles';

interface Tile {
  centre: LatLng;
  ids: Set<string>;
}

interface Row {
  lat: number;
  tilesByLng: Map<number, Tile>;
}

function getOrAdd<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

/**
 * Subjects' ids by tile, for each group that sees them: an audience, or an incident. A phone's frame
 * then costs as much as moved in its sight, however many move elsewhere.
 */
export class TileIndex {
  private readonly rowsByGroup = new Map<string, Map<number, Row>>();

  add(group: string, centre: LatLng, id: string): void {
    const { lat, lng } = centre;
    const rows = getOrAdd(this.rowsByGroup, group, () => new Map<number, Row>());
    const row = getOrAdd(rows, lat, (): Row => ({ lat, tilesByLng: new Map() }));
    getOrAdd(row.tilesByLng, lng, (): Tile => ({ centre, ids: new Set() })).ids.add(id);
  }

  idsIn(groups: string[], area: Bounds): string[] {
    const found: string[] = [];
    for (const group of groups) this.collect(group, area, found);
    return found;
  }

  private collect(group: string, area: Bounds, found: string[]): void {
    const [, south, , north] = area;
    for (const { lat, tilesByLng } of this.rowsByGroup.get(group)?.values() ?? []) {
      if (lat < south || lat > north) continue;
      for (const { centre, ids } of tilesByLng.values()) {
        if (hasTile(area, centre)) for (const id of ids) found.push(id);
      }
    }
  }
}
