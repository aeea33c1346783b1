import type { Geometry } from '@muster/domain/geometry/schema';
import type { Drive, RouteEnds } from '@muster/domain/routing/route';
import type { Queryable } from '../../database/database';

export interface Zone {
  geometry: Geometry;
  radiusM: number;
}

export interface Router {
  /** The quickest drive that stays out of the zones where it can, or null where no road leads. */
  findDrive: (db: Queryable, ends: RouteEnds, zones: Zone[]) => Promise<Drive | null>;
}
