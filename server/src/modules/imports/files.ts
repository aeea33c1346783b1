import type { StaffUser } from '@muster/domain/accounts/user';
import type { ImportFile } from '@muster/domain/imports/import';
import { DAY_MS } from '@muster/domain/time';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { notFound } from '../../refusals';
import type { NamedFile } from '../sources/formats/file';

// The driver decodes a value in one go, so a file is stored in parts too small to stall anyone.
const PART_BYTES = 1024 * 1024;
const KEPT_MS = DAY_MS;

export async function storeFile(
  tx: Transaction,
  admin: StaffUser,
  { name, bytes }: NamedFile,
): Promise<ImportFile> {
  const id = randomUUID();
  await tx.run(sql`
    insert into import_files (id, department_id, name, created_at)
    values (${id}, ${admin.departmentId}, ${name}, ${tx.now})`);
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    await tx.run(sql`
      insert into import_file_parts (file_id, position, content)
      values (${id}, ${start}, ${bytes.subarray(start, start + PART_BYTES)})`);
  }
  return { id, name };
}

export async function requireFile(
  db: Queryable,
  admin: StaffUser,
  id: string,
): Promise<ImportFile> {
  const file = await db.first<ImportFile>(sql`
    select id, name from import_files where id = ${id} and department_id = ${admin.departmentId}`);
  if (!file) throw notFound('file');
  return file;
}

export async function* partsOf(db: Queryable, id: string): AsyncGenerator<Buffer> {
  for (let start = 0; ; start += PART_BYTES) {
    const part = await db.first<{ content: Buffer }>(sql`
      select content from import_file_parts where file_id = ${id} and position = ${start}`);
    if (!part) return;
    yield part.content;
  }
}

export async function pruneFiles(db: Queryable, now: Date): Promise<void> {
  await db.run(sql`
    delete from import_files where created_at < ${new Date(now.getTime() - KEPT_MS)}
      and id not in (select file_id from imports where state = 'running')`);
}
