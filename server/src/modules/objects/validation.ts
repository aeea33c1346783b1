import type { ObjectChange, WholeObject } from '@muster/domain/objects/mapObject';
import { sharingProblem, type Sharing } from '@muster/domain/objects/visibility';
import { propProblems, propsSchema } from '@muster/domain/objectTypes/fields';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { z } from 'zod';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { parseInput } from '../../http/input';
import { invalid } from '../../refusals';
import { partnerIdsOf } from '../agreements/partners';
import { findObjectType } from '../objectTypes/queries';
import { findShapeFault } from './queries';

const mergedPropsSchema = z.object({ props: propsSchema });

export async function requireOwnType(
  db: Queryable,
  departmentId: string,
  typeId: string,
): Promise<ObjectType> {
  const type = await findObjectType(db, typeId);
  if (type?.departmentId !== departmentId) {
    throw invalid({ typeId: 'Choose one of your department’s types.' });
  }
  return type;
}

export function refuseArchived({ archived }: ObjectType): void {
  if (archived) throw invalid({ typeId: 'This type is archived. Choose another.' });
}

/** An object may keep a type that it could not take now: an archived one, or its former owner's. */
export async function requireTypeAfterEdit(
  tx: Transaction,
  before: WholeObject,
  typeId: string,
): Promise<ObjectType> {
  const kept = typeId === before.typeId && (await findObjectType(tx, typeId));
  if (kept) return kept;
  const type = await requireOwnType(tx, before.ownerDeptId, typeId);
  refuseArchived(type);
  return type;
}

export function checkProps(type: ObjectType, { props }: WholeObject, keys?: string[]): void {
  parseInput(mergedPropsSchema, { props });
  const problems = Object.entries(propProblems(type.fields, props, keys));
  if (problems.length === 0) return;
  throw invalid(Object.fromEntries(problems.map(([key, problem]) => [`props.${key}`, problem])));
}

export async function checkShape(tx: Transaction, { geometry }: ObjectChange): Promise<void> {
  if (!geometry || geometry.type === 'Point') return;
  const fault = await findShapeFault(tx, geometry);
  if (fault) throw invalid({ geometry: `The shape is not valid: ${fault.toLowerCase()}.` });
}

export async function checkSharing(tx: Transaction, object: Sharing): Promise<void> {
  const problem = sharingProblem(object);
  if (problem) throw invalid({ sharedWith: problem });
  if (object.sharedWith.length === 0) return;

  const partnerIds = await partnerIdsOf(tx, object.ownerDeptId);
  if (object.sharedWith.every((id) => partnerIds.includes(id))) return;
  throw invalid({
    sharedWith:
      'Choose departments of your organization, or those it has a sharing agreement with.',
  });
}
