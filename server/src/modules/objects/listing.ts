import type { Viewer } from '@muster/domain/accounts/roles';
import { splitAtAntimeridian, type Bounds } from '@muster/domain/geometry/bounds';
import { toList } from '@muster/domain/input/list';
import { objectRecords, type ObjectQuery } from '@muster/domain/objects/mapObject';
import { audience } from '@muster/domain/sync/audience';
import sql, { join, type Sql } from 'sql-template-tag';
import { prepared, type Queryable } from '../../database/database';
import { pageById } from '../../database/paging';

interface Row {
  id: string;
  json: string;
}

/** Each as the JSON that `viewsOf` published: first the whole object, then its public view. */
function objectsSeenBy({ departmentId }: Viewer): Sql {
  const isInsider = sql`${departmentId && audience.department(departmentId)} = any(audiences)`;
  return sql`
    select id, view_records[case when ${isInsider} then 1 else 2 end] as json from published
    where kind = ${objectRecords.name} and (${isInsider} or ${audience.everyone} = any(audiences))`;
}

/** PostGIS finds nothing in a box of no size, such as the one around a single point. */
function withSomeHeight([west, south, east, north]: Bounds): Bounds {
  return [west, south, east, Math.max(north, south + 1e-9)];
}

function within(boxes: Bounds[]): Sql {
  const touches = boxes.map(
    (box) => sql`st_intersects(shape, st_makeenvelope(${join(withSomeHeight(box))}, 4326))`,
  );
  return sql`(${join(touches, ' or ')})`;
}

async function findRows(db: Queryable, viewer: Viewer, query: ObjectQuery): Promise<Row[]> {
  const { bbox, cursor, limit } = query;
  if (!bbox) return db.all(sql`${objectsSeenBy(viewer)} and ${pageById(query)}`);

  const boxes = splitAtAntimeridian(bbox);
  const inView = sql`${objectsSeenBy(viewer)} and ${within(boxes)}`;
  if (!cursor) {
    // Most views fit on one page. Unsorted, they all have one plan, and rows are sent as they are found.
    const unsorted = prepared(
      `objects in ${boxes.length} boxes`,
      sql`${inView} limit ${limit + 1}`,
    );
    const rows = await db.all<Row>(unsorted);
    if (rows.length <= limit) return rows.sort((a, b) => (a.id < b.id ? -1 : 1));
  }
  return db.all(sql`${inView} and ${pageById(query)}`);
}

/** A `List` as JSON. Parsing thousands of objects only to write them out again takes far longer. */
export async function listObjectsAsJson(
  db: Queryable,
  viewer: Viewer,
  query: ObjectQuery,
): Promise<Buffer> {
  const { items, nextCursor } = toList(await findRows(db, viewer, query), query.limit);
  const objects = items.map(({ json }) => json).join(',');
  return Buffer.from(`{"items":[${objects}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
