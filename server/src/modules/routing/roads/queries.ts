import type { LatLng } from '@muster/domain/geometry/schema';
import type { RouteEnds } from '@muster/domain/routing/route';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../../database/database';
import type { Zone } from '../router';
import type { Road } from './road';

/** The junctions that a search adds at its two ends. Stored ones are numbered from 1. */
export const START = -1;
export const END = -2;

export interface Search {
  ends: RouteEnds;
  /** The parts of the roads on which the ends lie, with ids that no stored road has. */
  endRoads: Road[];
  zones: Zone[];
  /** How far the search looks beyond the box around its ends. */
  marginM: number;
}

export interface Step extends Road {
  enteredAt: number;
  isInZone: boolean;
}

// A road in a zone is costly rather than closed, so it is still taken when nothing else leads there.
const ZONE_PENALTY = 100_000;

const roadColumns = sql`
  id, source, target, name, is_one_way, speed_kph, length_m, st_asgeojson(line, 7)::json as line`;

function pointAt({ lat, lng }: LatLng): Sql {
  return sql`st_setsrid(st_point(${lng}, ${lat}), 4326)`;
}

/** Near by degrees, which is close to near by metres. */
export function findRoadsNear(db: Queryable, place: LatLng): Promise<Road[]> {
  return db.all(sql`
    select ${roadColumns} from roads order by roads.line <-> ${pointAt(place)} limit 20`);
}

// A buffer's straight sides cut inside its circle, so each is drawn a little wide.
function areaOf(zones: Zone[]): Sql {
  return sql`
    select st_union(st_buffer(st_geomfromgeojson(geometry)::geography, radius_m * 1.01 + 2)::geometry)
    from json_to_recordset(${toJsonRows(zones)}) as zones (geometry json, radius_m float)`;
}

// pgRouting takes its roads as the text of a query. `format` quotes the values into it.
const EDGES_QUERY = `
  select id, source, target, cost, case when is_one_way then -1 else cost end as reverse_cost
  from (
    select * from roads where line && %L::geometry
    union all select * from json_populate_recordset(null::roads, %L)
  ) as edges, lateral (
    select length_m / speed_kph
      * case when st_intersects(%L::geometry, line) then ${ZONE_PENALTY} else 1 end as cost
  ) as weighed`;

/** The roads of the cheapest way from `START` to `END`, in order. None when there is no way. */
export function findSteps(db: Queryable, search: Search): Promise<Step[]> {
  const { ends, zones, marginM } = search;
  const endRoads = sql`${toJsonRows(search.endRoads)}::json`;
  const span = sql`st_makeline(${pointAt(ends.from)}, ${pointAt(ends.to)})::geography`;
  return db.all(sql`
    with given as materialized (
      select st_envelope(st_buffer(${span}, ${marginM}::float)::geometry) as box,
        (${areaOf(zones)}) as zone)
    select ${roadColumns}, node as entered_at, st_intersects(zone, line) is true as is_in_zone
    from given,
      pgr_dijkstra(
        format(${EDGES_QUERY}, box, ${endRoads}, zone), ${START}::bigint, ${END}::bigint) as path,
      lateral (
        select * from roads where id = path.edge
        union all select * from json_populate_recordset(null::roads, ${endRoads}) where id = path.edge
      ) as road
    order by path.seq`);
}
