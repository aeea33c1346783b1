import { geometrySchema } from '@muster/domain/geometry/schema';
import type { RowFault } from '@muster/domain/sources/faults';
import type { CoordinateSystem } from '@muster/domain/sources/preview';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { SourceError } from './faults';
import { WGS84, type Item, type Mapped } from './item';

export const MOST_MATCHES = 25;
const systemName = sql`split_part(srtext, '"', 2)`;

export function findCoordinateSystems(db: Queryable, search: string): Promise<CoordinateSystem[]> {
  // The register's names leave out words that people use for these systems.
  const asNamed = search.replace(/epsg|state ?plane/gi, '').replace(/feet|foot/gi, 'ft');
  const patterns = (asNamed.match(/[a-z0-9]+/gi) ?? []).map((word) => `%${word}%`);
  return db.all(sql`
    select srid as epsg, ${systemName} as name from spatial_ref_sys
    where srid || ' ' || ${systemName} ilike all(${patterns}::text[])
    order by ${systemName} like '%deprecated%', length(${systemName}), srid limit ${MOST_MATCHES}`);
}

/** Throws what keeps a source from being used, and otherwise names its coordinate system. */
export async function checkMapped(db: Queryable, mapped: Mapped): Promise<string | null> {
  if (mapped.fault) throw new SourceError(mapped.fault.code, mapped.fault.detail);
  if (mapped.epsg === WGS84) return null;
  const system = await db.first<{ name: string; isProjected: boolean }>(sql`
    select ${systemName} as name, srtext like '%PROJC%' as is_projected
    from spatial_ref_sys where srid = ${mapped.epsg}::numeric`);
  if (!system) throw new SourceError('unknown_projection', mapped.epsg);
  if (system.isProjected && mapped.looksLikeDegrees) {
    throw new SourceError('not_projected', system.name);
  }
  return system.name;
}

interface Placing {
  epsg: number;
  /** Mends outlines that cross or overlap. Nobody can correct a feed, and its warning must show. */
  repairs: boolean;
}

/** Has PostGIS bring the items' shapes into degrees and check them. */
export async function placeItems(
  db: Queryable,
  given: Item[],
  { epsg, repairs }: Placing,
): Promise<{ items: Item[]; refused: RowFault[] }> {
  const unsure = given.filter(({ geometry }) => epsg !== WGS84 || geometry.type !== 'Point');
  if (unsure.length === 0) return { items: given, refused: [] };

  const shapes = JSON.stringify(unsure.map(({ row, geometry }) => ({ row, geometry })));
  const rows = await db.all<{ row: number; geometry: unknown }>(sql`
    select "row", valid_shape_in_degrees(geometry, ${epsg}, ${repairs}) as geometry
    from json_to_recordset(${shapes}) as given ("row" integer, geometry text)`);
  const placed = new Map(
    rows.map(({ row, geometry }) => [row, geometrySchema.safeParse(geometry).data]),
  );

  const items: Item[] = [];
  const refused: RowFault[] = [];
  for (const item of given) {
    const geometry = placed.has(item.row) ? placed.get(item.row) : item.geometry;
    const code = item.geometry.type === 'Point' ? 'out_of_range' : 'invalid_shape';
    if (geometry) items.push({ ...item, geometry });
    else refused.push({ row: item.row, code });
  }
  return { items, refused };
}
