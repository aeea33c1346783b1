import type { User } from '@muster/domain/accounts/user';
import { limits } from '@muster/domain/limits';
import { applyChange } from '@muster/domain/objects/editing';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayChangeObject } from '@muster/domain/objects/visibility';
import type { Transaction } from '../../database/transaction';
import { partnerIdsOf } from '../agreements/partners';
import { insertHistory } from '../objectHistory/queries';
import { lockDeletedObject } from './queries';
import { getObject, lockForChange } from './service';
import { sharingWithin } from './sharing';
import { restoreObjects } from './store';

/** Undoes a deletion. For an object that is not deleted, it changes nothing. */
export async function restoreObject(tx: Transaction, user: User, id: string): Promise<MapObject> {
  const since = new Date(tx.now.getTime() - limits.deletionUndoMs);
  const deleted = await lockDeletedObject(tx, id, since);
  if (deleted && mayChangeObject(user, deleted)) {
    // An agreement may have ended meanwhile.
    const sharing = sharingWithin(deleted, await partnerIdsOf(tx, deleted.ownerDeptId));
    await restoreObjects(tx, user, [applyChange(deleted, sharing, tx.now)]);
    await insertHistory(tx, user, [{ objectId: id, action: 'restored' }]);
  }
  await lockForChange(tx, user, id);
  return getObject(tx, user, id);
}
