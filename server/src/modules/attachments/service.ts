import type { User } from '@muster/domain/accounts/user';
import { limits } from '@muster/domain/limits';
import type { AttachmentKind } from '@muster/domain/objects/attachment';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { mayAttach, mayCurate } from '@muster/domain/objects/permissions';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { conflict, forbidden, idTaken, invalid, notFound } from '../../refusals';
import { insertHistory } from '../objectHistory/queries';
import { isInsider, lockVisible, requireInsider, requireVisible } from '../objects/access';
import { findObjects } from '../objects/queries';
import { republishObjects } from '../objects/store';
import { cleanPhoto } from './cleanPhoto';
import {
  deleteAttachment,
  findContent,
  insertAttachment,
  listAttachments,
  type AttachmentAddress,
} from './queries';
import type { Upload } from './transfer';

const HISTORY_ACTIONS = {
  photos: { added: 'photoAdded', removed: 'photoRemoved' },
  documents: { added: 'documentAdded', removed: 'documentRemoved' },
} as const;

// Readers accept a PDF whose signature lies anywhere in its first kilobyte.
const PDF_HEADER_BYTES = 1024;

/** The upload as it will be stored. Its content decides what it is, not its name or declared type. */
export async function prepareUpload(
  kind: AttachmentKind,
  { name, content }: Upload,
): Promise<Upload> {
  if (kind === 'photos') return { name: '', content: await cleanPhoto(content) };
  if (!content.subarray(0, PDF_HEADER_BYTES).includes('%PDF-')) {
    throw invalid({ file: 'Use a PDF document.' });
  }
  return { name: /\.pdf$/i.test(name) ? name : `${name || 'Document'}.pdf`, content };
}

function requireRightToAttach(user: User, object: WholeObject, kind: AttachmentKind): void {
  if (kind === 'documents') requireInsider(user, object);
  if (mayAttach(user, object)) return;
  throw forbidden('Only its author, or the owner’s dispatchers and admins, can attach a file.');
}

/** Lets a route refuse before it spends time on redrawing a photo. */
export async function checkRightToAttach(
  db: Queryable,
  user: User,
  { objectId, kind }: AttachmentAddress,
): Promise<void> {
  const [object] = await findObjects(db, [objectId]);
  requireRightToAttach(user, requireVisible(user, object), kind);
}

/** Takes what `prepareUpload` gave. Sending the same attachment again changes nothing. */
export async function addAttachment(
  tx: Transaction,
  user: User,
  address: AttachmentAddress,
  upload: Upload,
): Promise<void> {
  const { objectId, kind } = address;
  const object = await lockVisible(tx, user, objectId);
  requireRightToAttach(user, object, kind);

  const attached = await listAttachments(tx, [objectId]);
  if (attached.some((each) => each.id === address.id && each.kind === kind)) return;
  if (attached.length >= limits.attachmentsPerObject) {
    throw conflict('too_many_attachments', 'An object holds at most 100 photos and documents.');
  }
  if (user.role === 'resident' && attached.length >= limits.photosPerReport) {
    throw conflict('too_many_attachments', 'A report holds at most 4 photos.');
  }
  if (!(await insertAttachment(tx, address, upload, user.id))) throw idTaken();
  await insertHistory(tx, user, [{ objectId, action: HISTORY_ACTIONS[kind].added }]);
  await republishObjects(tx, [object]);
}

export async function readAttachment(
  db: Queryable,
  user: User,
  address: AttachmentAddress,
): Promise<Buffer> {
  const [found] = await findObjects(db, [address.objectId]);
  const object = requireVisible(user, found);
  const maySee = address.kind === 'photos' || isInsider(user, object);
  const attachment = maySee && (await findContent(db, address));
  if (!attachment) throw notFound('file');
  return attachment.content;
}

export async function removeAttachment(
  tx: Transaction,
  user: User,
  address: AttachmentAddress,
): Promise<void> {
  const { objectId, kind } = address;
  const object = await lockVisible(tx, user, objectId);
  if (!mayCurate(user, object)) {
    throw forbidden('Only the owner’s dispatchers and admins can remove a file.');
  }
  if (!(await deleteAttachment(tx, address))) throw notFound('file');
  await insertHistory(tx, user, [{ objectId, action: HISTORY_ACTIONS[kind].removed }]);
  await republishObjects(tx, [object]);
}
