import type { User } from '@muster/domain/accounts/user';
import {
  objectTypeRecords,
  type NewObjectType,
  type ObjectType,
} from '@muster/domain/objectTypes/objectType';
import { audience, type Audience } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import { idTaken } from '../../refusals';
import { requireAdmin } from '../auth/permissions';
import { publish } from '../feed/publish';
import { addShownTo, findObjectType, insertObjectType, type StoredType } from './queries';

async function publishType(tx: Transaction, { shownTo, ...type }: StoredType): Promise<void> {
  const audiences = [audience.department(type.departmentId), ...shownTo];
  if (type.residentsMayReport) audiences.push(audience.everyone);
  const views = [{ audiences, record: type }];
  await publish(tx, objectTypeRecords, [{ id: type.id, views, urgent: true }]);
}

/** Even a type's name can be sensitive, so others learn of it only with one of its objects. */
export async function revealType(
  tx: Transaction,
  id: string,
  audiences: Audience[],
): Promise<void> {
  const type = await addShownTo(tx, id, audiences);
  if (type) await publishType(tx, type);
}

export async function createObjectType(
  tx: Transaction,
  user: User,
  { id = randomUUID(), ...input }: NewObjectType,
): Promise<ObjectType> {
  const { departmentId } = requireAdmin(user);
  const inserted = await insertObjectType(tx, { ...input, id, departmentId, archived: false });
  if (inserted) await publishType(tx, inserted);

  const type = await findObjectType(tx, id);
  if (type?.departmentId !== departmentId) throw idTaken();
  return type;
}
