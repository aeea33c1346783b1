import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { boxesAround } from '@muster/domain/warnings/hazardIndex';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { objectColumns } from '../objects/queries';

const isHazard = sql`is_hazard and deleted_at is null`;

export function findHazardsIn(
  db: Queryable,
  boxes: ReturnType<typeof boxesAround>,
): Promise<WholeObject[]> {
  return db.all(sql`
    select ${objectColumns} from objects where id = any(array(
      select distinct id
      from json_to_recordset(${toJsonRows(boxes)})
        as given (min_x float, min_y float, max_x float, max_y float)
      join objects on ${isHazard} and
        box_around(shape, hazard_radius_m) && st_makeenvelope(min_x, min_y, max_x, max_y, 4326)))`);
}

/**
 * Keeps hazards as they are until the transaction ends. It leaves out one that is being changed,
 * as that change may be waiting for a user whom this transaction holds.
 */
export function holdSettledHazards(tx: Transaction, ids: string[]): Promise<WholeObject[]> {
  return tx.all(sql`
    select ${objectColumns} from objects where id = any(${ids}) and ${isHazard}
    for share skip locked`);
}

export function holdObjects(tx: Transaction, ids: string[]): Promise<WholeObject[]> {
  return tx.all(sql`
    select ${objectColumns} from objects where id = any(${ids}) and deleted_at is null
    order by id for share`);
}

export function lockHazardsExpiredBy(tx: Transaction, instant: string): Promise<WholeObject[]> {
  return tx.all(sql`
    select ${objectColumns} from objects where ${isHazard} and hazard_expires_at <= ${instant}
    order by id for no key update`);
}

interface TypeWords {
  id: string;
  name: string;
  hazardAdvice: string;
}

export async function findTypesOf(
  db: Queryable,
  objects: WholeObject[],
): Promise<Map<string, TypeWords>> {
  const ids = [...new Set(objects.map(({ typeId }) => typeId))];
  const types = await db.all<TypeWords>(
    sql`select id, name, hazard_advice from object_types where id = any(${ids})`,
  );
  return new Map(types.map((type) => [type.id, type]));
}
