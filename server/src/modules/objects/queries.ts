import type { Geometry } from '@muster/domain/geometry/schema';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import sql, { type Sql } from 'sql-template-tag';
import { alikeRows } from '../../database/alikeRows';
import { prepared, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export const objectColumns = sql`
  id, type_id, owner_dept_id, title, notes, geometry, props, visibility, shared_with, is_hazard,
  hazard_radius_m, hazard_expires_at, source, connector_id, unverified, public_props, created_by,
  created_by_name, created_at, updated_at`;

/** The visibility rule, for a department's id, SQL that gives one, or a resident's null. */
export function sharingAdmits(departmentId: string | null | Sql): Sql {
  return sql`(objects.visibility = 'public' or objects.owner_dept_id = ${departmentId}
    or ${departmentId} = any(objects.shared_with))`;
}

export function visibleTo(departmentId: string | null | Sql): Sql {
  return sql`(objects.deleted_at is null and ${sharingAdmits(departmentId)})`;
}

export function findObjects(db: Queryable, ids: string[]): Promise<WholeObject[]> {
  return db.all(sql`
    select ${objectColumns} from objects where id = any(${ids}) and deleted_at is null`);
}

export async function lockObjects(tx: Transaction, ids: string[]): Promise<WholeObject[]> {
  if (ids.length === 0) return [];
  return tx.all(sql`
    select ${objectColumns} from objects where id = any(${ids}) and deleted_at is null
    order by id for no key update`);
}

export function lockDeletedObject(
  tx: Transaction,
  id: string,
  deletedSince: Date,
): Promise<WholeObject | undefined> {
  return tx.first(sql`
    select ${objectColumns} from objects where id = ${id} and deleted_at >= ${deletedSince}
    for no key update`);
}

function usingTypesOf(objects: WholeObject[]): Sql {
  const typeIds = [...new Set(objects.map(({ typeId }) => typeId))];
  return sql`
    with used as (insert into used_types select unnest(${typeIds}::uuid[]) on conflict do nothing)`;
}

function insertion(objects: WholeObject[]): Sql {
  return sql`
    ${usingTypesOf(objects)}
    insert into objects (${objectColumns})
    select ${objectColumns} from ${alikeRows(sql`objects`, objects)}`;
}

export async function insertObjects(tx: Transaction, objects: WholeObject[]): Promise<void> {
  await tx.run(prepared('insert objects', insertion(objects)));
}

/** False when the id exists. */
export async function insertObject(tx: Transaction, object: WholeObject): Promise<boolean> {
  return Boolean(await tx.first(sql`${insertion([object])} on conflict do nothing returning id`));
}

export async function updateObjects(tx: Transaction, objects: WholeObject[]): Promise<void> {
  await tx.run(sql`
    ${usingTypesOf(objects)}
    update objects set (${objectColumns}) = (select ${objectColumns} from (select given.*) as one)
    from ${alikeRows(sql`objects`, objects)} as given
    where objects.id = given.id`);
}

export async function markDeleted(tx: Transaction, ids: string[]): Promise<void> {
  await tx.run(sql`update objects set deleted_at = ${tx.now} where id = any(${ids})`);
}

export async function unmarkDeleted(tx: Transaction, ids: string[]): Promise<void> {
  await tx.run(sql`update objects set deleted_at = null where id = any(${ids})`);
}

/** PostGIS's reason why a shape is invalid, such as an outline that crosses itself. */
export async function findShapeFault(db: Queryable, geometry: Geometry): Promise<string | null> {
  const { reason } = await db.one<{ reason: string | null }>(sql`
    select reason from st_isvaliddetail(st_geomfromgeojson(${JSON.stringify(geometry)}::text))`);
  return reason;
}
