import {
  readMarkRecords,
  type ReadMark,
  type ReadMarkChange,
} from '@muster/domain/conversations/readMark';
import { audience } from '@muster/domain/sync/audience';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { publishTo, unpublish } from '../feed/publish';

interface Subject {
  id: string;
  lastSeq: number;
  isOnPhones: boolean;
}

/** A mark never moves back, nor past what there is to read. */
export async function saveReadMark(
  tx: Transaction,
  userId: string,
  subject: Subject,
  { readSeq = 0, muted }: ReadMarkChange,
): Promise<ReadMark> {
  const mark = await tx.one<ReadMark>(sql`
    insert into read_marks (subject_id, user_id, read_seq, muted)
    values (${subject.id}, ${userId}, ${Math.min(readSeq, subject.lastSeq)}, ${muted ?? false})
    on conflict (subject_id, user_id) do update set
      read_seq = greatest(read_marks.read_seq, excluded.read_seq),
      muted = coalesce(${muted}, read_marks.muted)
    returning id, subject_id, read_seq, muted`);
  if (subject.isOnPhones) await publishTo(tx, readMarkRecords, mark, [audience.user(userId)]);
  return mark;
}

export async function findWhoReadOrMuted(
  db: Queryable,
  subjectId: string,
  seq: number,
): Promise<string[]> {
  const marks = await db.all<{ userId: string }>(sql`
    select user_id from read_marks where subject_id = ${subjectId} and (muted or read_seq >= ${seq})`);
  return marks.map(({ userId }) => userId);
}

export async function findWhoMuted(db: Queryable, subjectId: string): Promise<string[]> {
  const marks = await db.all<{ userId: string }>(
    sql`select user_id from read_marks where subject_id = ${subjectId} and muted`,
  );
  return marks.map(({ userId }) => userId);
}

export async function dropReadMarks(tx: Transaction, subjectId: string): Promise<void> {
  const marks = await tx.all<{ id: string }>(
    sql`delete from read_marks where subject_id = ${subjectId} returning id`,
  );
  const ids = marks.map(({ id }) => id);
  await unpublish(tx, readMarkRecords, ids);
}
