import type { ListQuery } from '@muster/domain/input/list';
import { objectTypeRecords, type ObjectType } from '@muster/domain/objectTypes/objectType';
import type { Audience } from '@muster/domain/sync/audience';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { pageById } from '../../database/paging';
import type { Transaction } from '../../database/transaction';

export interface StoredType extends ObjectType {
  shownTo: Audience[];
}

const typeColumns = sql`
  id, department_id, name, icon_key, color, category, fields, hazard_radius_m, hazard_advice,
  residents_may_report, archived`;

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
    values (
      ${type.id}, ${type.departmentId}, ${type.name}, ${type.iconKey}, ${type.color},
      ${type.category}, ${JSON.stringify(type.fields)}, ${type.hazardRadiusM}, ${type.hazardAdvice},
      ${type.residentsMayReport}, ${type.archived})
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
