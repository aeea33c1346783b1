import type { LatLng } from '@muster/domain/geometry/schema';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { visibleTo } from '../objects/queries';

const SAMPLE_COUNT = 100;

/** Where a department's organization is: at its home view, or else amid its objects. */
export async function findHome(db: Queryable, departmentId: string): Promise<LatLng | undefined> {
  const { orgId, homeView } = await db.one<{ orgId: string; homeView: LatLng | null }>(sql`
    select org_id, home_view from departments join organizations on organizations.id = org_id
    where departments.id = ${departmentId}`);
  if (homeView) return homeView;
  return db.first(sql`
    with sample as (
      select st_centroid(st_geomfromgeojson(geometry::text)) as place from objects
      where owner_dept_id in (select id from departments where org_id = ${orgId})
        and ${visibleTo(departmentId)}
      limit ${SAMPLE_COUNT}
    ), middle as (select st_geometricmedian(st_collect(place)) as place from sample)
    select st_y(place) as lat, st_x(place) as lng from middle where place is not null`);
}
