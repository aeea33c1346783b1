import type { User } from '@muster/domain/accounts/user';
import { editNoticeRecords, fieldChanges, type FieldChange } from '@muster/domain/objects/history';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { audience } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import { publishTo, unpublish } from '../feed/publish';
import type { ObjectsChanged } from '../objects/store';
import {
  deleteNoticesAbout,
  deleteNoticesOfFormerDepartment,
  deleteOwnNotice,
  insertNotice,
  listLastEditors,
} from './queries';

interface Edit {
  before: WholeObject;
  after: WholeObject;
  /** The `updatedAt` of the version that the editor had before them. */
  basedOn: string;
}

async function findLosses(
  tx: Transaction,
  editor: User,
  { before, after, basedOn }: Edit,
): Promise<Map<string, FieldChange[]>> {
  const unseen = await listLastEditors(tx, before.id, basedOn);
  const lossesByUser = new Map<string, FieldChange[]>();
  for (const change of fieldChanges(before, after)) {
    const { field, key = null } = change;
    const userId = unseen.find((edit) => edit.field === field && edit.key === key)?.actorId;
    if (!userId || userId === editor.id) continue;
    lossesByUser.set(userId, [...(lossesByUser.get(userId) ?? []), change]);
  }
  return lossesByUser;
}

/** Tells those whose values the edit replaces unseen. Call it before the edit is saved. */
export async function noticeLostEdits(tx: Transaction, editor: User, edit: Edit): Promise<void> {
  if (edit.basedOn === edit.before.updatedAt) return;
  for (const [userId, changes] of await findLosses(tx, editor, edit)) {
    const lostShape = changes.some(({ field }) => field === 'geometry');
    const notice = {
      id: randomUUID(),
      objectId: edit.after.id,
      editorName: editor.displayName,
      changes,
      lostGeometry: lostShape ? edit.before.geometry : undefined,
      createdAt: edit.after.updatedAt,
    };
    if (await insertNotice(tx, notice, { userId, editorId: editor.id })) {
      await publishTo(tx, editNoticeRecords, notice, [audience.user(userId)]);
    }
  }
}

/** One that is already gone, dismissed on another phone for instance, is no error. */
export async function dismissNotice(tx: Transaction, user: User, id: string): Promise<void> {
  await unpublish(tx, editNoticeRecords, await deleteOwnNotice(tx, user, id));
}

export async function withdrawNoticesOfDeleted(
  tx: Transaction,
  { revisions }: ObjectsChanged,
): Promise<void> {
  const deletedIds = revisions.flatMap(({ before, after }) => (before && !after ? before.id : []));
  if (deletedIds.length === 0) return;
  await unpublish(tx, editNoticeRecords, await deleteNoticesAbout(tx, deletedIds));
}

export async function withdrawNoticesOfLeaver(tx: Transaction, user: User): Promise<void> {
  await unpublish(tx, editNoticeRecords, await deleteNoticesOfFormerDepartment(tx, user));
}
