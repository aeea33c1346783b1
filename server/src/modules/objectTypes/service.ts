import type { User } from '@muster/domain/accounts/user';
import { idSchema } from '@muster/domain/input/fields';
import { retireDropped } from '@muster/domain/objectTypes/fieldEditing';
import {
  objectTypeRecords,
  type NewObjectType,
  type ObjectType,
  type ObjectTypeChange,
} from '@muster/domain/objectTypes/objectType';
import { missingStarterTypes } from '@muster/domain/objectTypes/starterTypes';
import { audience, type Audience } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import { conflict, idTaken, invalid, notFound } from '../../refusals';
import { recordAudit } from '../audit/record';
import { requireAdmin } from '../auth/permissions';
import { publish, unpublish } from '../feed/publish';
import { findIcon } from '../icons/queries';
import { findDepartments, lockDepartment } from '../organizations/queries';
import {
  addShownTo,
  deleteUnusedType,
  findObjectType,
  insertObjectType,
  listTypeNames,
  lockObjectType,
  removeShownTo,
  updateObjectType,
  type StoredType,
} from './queries';

async function publishType(tx: Transaction, { shownTo, ...type }: StoredType): Promise<void> {
  const audiences = [audience.department(type.departmentId), ...shownTo];
  if (type.residentsMayReport && !type.archived) {
    const owners = await findDepartments(tx, [type.departmentId]);
    audiences.push(...owners.map(({ orgId }) => audience.community(orgId)));
  }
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

export async function concealTypes(
  tx: Transaction,
  departmentId: string,
  from: Audience,
): Promise<void> {
  for (const type of await removeShownTo(tx, departmentId, from)) await publishType(tx, type);
}

async function checkIcon(tx: Transaction, { iconKey, departmentId }: ObjectType): Promise<void> {
  const isUploaded = idSchema.safeParse(iconKey).success;
  if (isUploaded && (await findIcon(tx, iconKey))?.departmentId !== departmentId) {
    throw invalid({ iconKey: 'Choose an icon, or upload yours again.' });
  }
}

async function lockOwnType(tx: Transaction, user: User, id: string): Promise<ObjectType> {
  const type = await lockObjectType(tx, requireAdmin(user).departmentId, id);
  if (!type) throw notFound('type');
  return type;
}

export async function createObjectType(
  tx: Transaction,
  user: User,
  { id = randomUUID(), ...input }: NewObjectType,
): Promise<ObjectType> {
  const { departmentId } = requireAdmin(user);
  const fields = { ...input.fields, retired: undefined };
  const wanted = { ...input, fields, id, departmentId, archived: false };
  await checkIcon(tx, wanted);
  const inserted = await insertObjectType(tx, wanted);
  if (inserted) await publishType(tx, inserted);

  const type = await findObjectType(tx, id);
  if (type?.departmentId !== departmentId) throw idTaken();
  return type;
}

export async function addStarterTypes(tx: Transaction, user: User): Promise<ObjectType[]> {
  const { id, discipline } = await lockDepartment(tx, requireAdmin(user).departmentId);
  const added = [];
  for (const type of missingStarterTypes(discipline, await listTypeNames(tx, id), user.language)) {
    added.push(await createObjectType(tx, user, type));
  }
  return added;
}

/** Objects are left as they are: they keep the values of fields that change or go. */
export async function changeObjectType(
  tx: Transaction,
  user: User,
  id: string,
  change: ObjectTypeChange,
): Promise<ObjectType> {
  const before = await lockOwnType(tx, user, id);
  const fields = retireDropped(before.fields, change.fields ?? before.fields);
  const after = { ...before, ...change, fields };
  await checkIcon(tx, after);
  await publishType(tx, await updateObjectType(tx, after));
  if (after.archived && !before.archived) {
    const { departmentId, name: subject } = after;
    await recordAudit(tx, { departmentId, action: 'type_archived', actorId: user.id, subject });
  }
  return after;
}

export async function deleteObjectType(tx: Transaction, user: User, id: string): Promise<void> {
  const { departmentId, name: subject } = await lockOwnType(tx, user, id);
  if (!(await deleteUnusedType(tx, id))) {
    throw conflict('type_in_use', 'This type has been used, so it can only be archived.');
  }
  await unpublish(tx, objectTypeRecords, [id]);
  await recordAudit(tx, { departmentId, action: 'type_deleted', actorId: user.id, subject });
}
