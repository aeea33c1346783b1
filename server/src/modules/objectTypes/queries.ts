import type { ListQuery } from '@muster/domain/input/list';
import { objectTypeRecords, type ObjectType } from '@muster/domain/objectTypes/objectType';
import type { Audience } from '@muster/domain/sync/audience';
import pg from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { pageById } from '../../database/paging';
import type { Transaction } from '../../database/transaction';

export interface StoredType extends ObjectType {
  shownTo: Audience[];
}

const typeColumns = sql`
  id, department_id, name, icon_key, color, category, fields, hazard_radius_m, hazard_advice,
  residents_may_report, archived`;

const FOREIGN_KEY_VIOLATION = '23503';

function valuesOf(type: ObjectType): Sql {
  return sql`
    ${type.id}, ${type.departmentId}, ${type.name}, ${type.iconKey}, ${type.color},
    ${type.category}, ${JSON.stringify(type.fields)}, ${type.hazardRadiusM}, ${type.hazardAdvice},
    ${type.residentsMayReport}, ${type.archived}`;
}

export function findObjectType(db: Queryable, id: string): Promise<ObjectType | undefined> {
  return db.first(sql`select ${typeColumns} from object_types where id = ${id}`);
}

export function listObjectTypes(
  db: Queryable,
  audiences: Audience[],
  query: ListQuery,
): Promise<ObjectType[]> {
  return db.all(sql`
    select ${typeColumns} from object_types join published using (id)
    where kind = ${objectTypeRecords.name} and audiences && ${audiences} and ${pageById(query)}`);
}

export function insertObjectType(
  tx: Transaction,
  type: ObjectType,
): Promise<StoredType | undefined> {
  return tx.first(sql`
    insert into object_types (${typeColumns})
    values (${valuesOf(type)})
    on conflict do nothing returning ${typeColumns}, shown_to`);
}

/** Undefined when all of them had been shown the type before. */
export function addShownTo(
  tx: Transaction,
  id: string,
  audiences: Audience[],
): Promise<StoredType | undefined> {
  return tx.first(sql`
    update object_types set shown_to = array(select distinct unnest(shown_to || ${audiences}))
    where id = ${id} and not shown_to @> ${audiences}
    returning ${typeColumns}, shown_to`);
}

export function removeShownTo(
  tx: Transaction,
  departmentId: string,
  audience: Audience,
): Promise<StoredType[]> {
  return tx.all(sql`
    update object_types set shown_to = array_remove(shown_to, ${audience})
    where department_id = ${departmentId} and ${audience} = any(shown_to)
    returning ${typeColumns}, shown_to`);
}

export function lockObjectType(
  tx: Transaction,
  departmentId: string,
  id: string,
): Promise<ObjectType | undefined> {
  return tx.first(sql`
    select ${typeColumns} from object_types
    where id = ${id} and department_id = ${departmentId} for no key update`);
}

export function updateObjectType(tx: Transaction, type: ObjectType): Promise<StoredType> {
  return tx.one(sql`
    update object_types set (${typeColumns}) = (${valuesOf(type)})
    where id = ${type.id} returning ${typeColumns}, shown_to`);
}

/** False when anything refers to it: an object, even a deleted one, an import or a connector. */
export async function deleteUnusedType(tx: Transaction, id: string): Promise<boolean> {
  try {
    await tx.run(sql`delete from object_types where id = ${id}`);
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) return false;
    throw error;
  }
}

export async function listTypeNames(db: Queryable, departmentId: string): Promise<string[]> {
  const types = await db.all<{ name: string }>(
    sql`select name from object_types where department_id = ${departmentId}`,
  );
  return types.map(({ name }) => name);
}
