import type { AttachmentKind, ObjectDocument } from '@muster/domain/objects/attachment';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import type { Upload } from './transfer';

export interface AttachmentAddress {
  objectId: string;
  kind: AttachmentKind;
  id: string;
}

function isAt({ objectId, kind, id }: AttachmentAddress): Sql {
  return sql`id = ${id} and object_id = ${objectId} and kind = ${kind}`;
}

export function listAttachments(
  db: Queryable,
  objectIds: string[],
): Promise<(AttachmentAddress & ObjectDocument)[]> {
  return db.all(sql`
    select id, object_id, kind, name, octet_length(content) as bytes, created_at
    from attachments where object_id = any(${objectIds}) order by seq`);
}

export function findContent(
  db: Queryable,
  address: AttachmentAddress,
): Promise<{ content: Buffer } | undefined> {
  return db.first(sql`select content from attachments where ${isAt(address)}`);
}

/** False when the id is in use. */
export async function insertAttachment(
  tx: Transaction,
  { objectId, kind, id }: AttachmentAddress,
  { name, content }: Upload,
  addedBy: string,
): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into attachments (id, object_id, kind, name, content, added_by, created_at)
    values (${id}, ${objectId}, ${kind}, ${name}, ${content}, ${addedBy}, ${tx.now})
    on conflict do nothing returning id`);
  return inserted !== undefined;
}

/** False when there was none. */
export async function deleteAttachment(
  tx: Transaction,
  address: AttachmentAddress,
): Promise<boolean> {
  const deleted = await tx.first(sql`delete from attachments where ${isAt(address)} returning id`);
  return deleted !== undefined;
}

/** A feed's record may return at any time, so only what a user deleted loses its files. */
export async function purgeAttachments(db: Queryable, deletedBefore: Date): Promise<void> {
  await db.run(sql`
    delete from attachments using objects
    where objects.id = object_id and source = 'user' and deleted_at < ${deletedBefore}`);
}
