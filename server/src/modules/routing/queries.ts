import type { Viewer } from '@muster/domain/accounts/roles';
import type { Line } from '@muster/domain/routing/route';
import sql from 'sql-template-tag';
import type { Context } from '../../context';
import { visibleTo } from '../objects/queries';
import type { Zone } from './router';

export interface RouteHazard extends Zone {
  id: string;
  title: string;
}

// A road is stored as its centre line, so a hazard with no zone of its own still blocks its width.
const HALF_ROAD_M = 15;

/** The live hazards that the viewer sees, whose zone comes within `marginM` of a line. */
export function findHazardsAlong(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  viewer: Viewer,
  line: Line,
  marginM: number,
): Promise<RouteHazard[]> {
  const radius = sql`greatest(hazard_radius_m, ${HALF_ROAD_M})`;
  const course = sql`st_geomfromgeojson(${JSON.stringify(line)}::text)`;
  return db.all(sql`
    select id, title, geometry, ${radius} as radius_m from objects
    where is_hazard and (hazard_expires_at is null or hazard_expires_at > ${clock.now()})
      and ${visibleTo(viewer.departmentId)}
      and box_around(shape, hazard_radius_m) && box_around(${course}, ${marginM + HALF_ROAD_M})
      and st_dwithin(shape::geography, ${course}::geography, ${radius} + ${marginM}, false)
    order by title, id`);
}
