import { sharingAfter } from '@muster/domain/objects/editing';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { Transaction } from '../../database/transaction';
import { inChunks } from '../../inChunks';
import type { Parting } from '../agreements/partners';
import { lockObjects } from '../objects/queries';
import { sharingWithin } from '../objects/sharing';
import { reviseObjects } from '../objects/store';
import { showConnectorPositionsTo } from '../positions/store';
import { clearStamps, listPresentRecords } from '../sources/queries';
import { lockConnectorsSharedWith, updateConnector, type StoredConnector } from './queries';
import { republishVideoSources } from './results/videos';
import { publishConnector, staffOf } from './views';

function showsPublicLess(before: StoredConnector, after: StoredConnector): boolean {
  if (before.visibility !== 'public') return false;
  const stillTicked = after.fieldMap.publicFields ?? [];
  const ticked = before.fieldMap.publicFields ?? [];
  return after.visibility !== 'public' || ticked.some((name) => !stillTicked.includes(name));
}

function narrowed(object: WholeObject, allowedIds: string[], leavesPublic: boolean): WholeObject {
  const visibility = leavesPublic ? 'department' : object.visibility;
  return { ...object, ...sharingWithin({ ...object, visibility }, allowedIds) };
}

/** Access is withdrawn at once, even while the feed is down. The next poll grants what is new. */
async function narrowObjects(
  tx: Transaction,
  before: StoredConnector,
  after: StoredConnector,
): Promise<void> {
  const leavesPublic = showsPublicLess(before, after);
  if (!leavesPublic && before.sharedWith.every((id) => after.sharedWith.includes(id))) return;

  for (const records of inChunks(await listPresentRecords(tx, after.id))) {
    const objects = await lockObjects(
      tx,
      records.flatMap(({ objectId }) => objectId ?? []),
    );
    const revisions = objects.map((object) => ({
      before: object,
      after: narrowed(object, after.sharedWith, leavesPublic),
    }));
    await reviseObjects(tx, null, revisions);
    await clearStamps(
      tx,
      after.id,
      records.map(({ key }) => key),
    );
  }
}

/** Saves new settings, and brings who sees the connector's data in line with them. */
export async function reviseConnector(
  tx: Transaction,
  before: StoredConnector,
  changed: StoredConnector,
): Promise<void> {
  const after = { ...changed, revision: before.revision + 1, cursor: null };
  await updateConnector(tx, after);
  await publishConnector(tx, after);
  await narrowObjects(tx, before, after);
  await showConnectorPositionsTo(tx, after.id, staffOf(after));
  await republishVideoSources(tx, after);
}

export async function withdrawFromPartner(
  tx: Transaction,
  { departmentId, formerPartnerId }: Parting,
): Promise<void> {
  for (const before of await lockConnectorsSharedWith(tx, departmentId, formerPartnerId)) {
    const sharedWith = before.sharedWith.filter((id) => id !== formerPartnerId);
    const sharing = sharingAfter({ ...before, ownerDeptId: departmentId }, { sharedWith });
    await reviseConnector(tx, before, { ...before, ...sharing });
  }
}
