import type { User } from '@muster/domain/accounts/user';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { isWhole, objectAsSeenBy } from '@muster/domain/objects/visibility';
import type { Transaction } from '../../database/transaction';
import { forbidden, notFound } from '../../refusals';
import { lockObjects } from './queries';

export function requireVisible(user: User, object: WholeObject | undefined): WholeObject {
  if (!object || !objectAsSeenBy(user, object)) throw notFound('object');
  return object;
}

export async function lockVisible(tx: Transaction, user: User, id: string): Promise<WholeObject> {
  const [object] = await lockObjects(tx, [id]);
  return requireVisible(user, object);
}

/** True for staff of the owner, and of the departments that it shares the object with. */
export function isInsider(user: User, object: WholeObject): boolean {
  const seen = objectAsSeenBy(user, object);
  return seen !== null && isWhole(seen);
}

export function requireInsider(user: User, object: WholeObject): void {
  if (isInsider(user, object)) return;
  throw forbidden('Only the owning department, and those it shares with, can do that.');
}
