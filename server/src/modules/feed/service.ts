import { pickView, type Audience } from '@muster/domain/sync/audience';
import type { Change, FeedPage } from '@muster/domain/sync/feed';
import type { Queryable } from '../../database/database';
import { decodeCursor, encodeCursor, rightsFingerprint, type Cursor } from './cursor';
import {
  findNewestMark,
  findRecordsAfter,
  findUrgentRecords,
  isKnownMark,
  PAGE_SIZE,
  readStretch,
  type PublishedRow,
  type Stretch,
} from './queries';

/** A page whose cursor is not yet text. */
export interface Reading extends Omit<FeedPage, 'cursor'> {
  cursor: Cursor;
}

const BEFORE_ALL_RECORDS = { kind: '', id: '00000000-0000-0000-0000-000000000000' };

export function toPage(reading: Reading): FeedPage {
  return { ...reading, cursor: encodeCursor(reading.cursor) };
}

function toChanges(rows: PublishedRow[], audiences: Audience[]): Change[] {
  return rows.map(({ kind, id, views }) => ({ kind, id, record: pickView(views, audiences) }));
}

/** Takes a stretch that holds only this viewer's rows, whether they are catching up or live. */
export function advance(
  cursor: Cursor,
  audiences: Audience[],
  { rows, end, more }: Stretch,
): Reading {
  const unseen = rows.filter((row) => row.seq > cursor.seq);
  return {
    fresh: false,
    changes: toChanges(unseen, audiences),
    cursor: { ...cursor, seq: end.seq, stamp: end.stamp },
    more,
  };
}

async function startCopy(db: Queryable, audiences: Audience[]): Promise<Reading> {
  // Read first, so that whatever changes during the copy lies past the cursor.
  const mark = await findNewestMark(db);
  return {
    fresh: true,
    changes: toChanges(await findUrgentRecords(db, audiences), audiences),
    cursor: { ...mark, rights: rightsFingerprint(audiences), copiedTo: BEFORE_ALL_RECORDS },
    more: false,
  };
}

async function continueCopy(
  db: Queryable,
  audiences: Audience[],
  reading: Reading,
): Promise<Reading> {
  if (!reading.cursor.copiedTo) return reading;
  const rows = await findRecordsAfter(db, audiences, reading.cursor.copiedTo);
  const cutAt = rows[PAGE_SIZE - 1];
  return {
    fresh: reading.fresh,
    changes: [...reading.changes, ...toChanges(rows, audiences)],
    cursor: { ...reading.cursor, copiedTo: cutAt && { kind: cutAt.kind, id: cutAt.id } },
    more: reading.more || cutAt !== undefined,
  };
}

/** Each page brings what changed first, so a new hazard never waits for a long copy to finish. */
export async function readFeed(
  db: Queryable,
  audiences: Audience[],
  cursorText?: string,
): Promise<Reading> {
  const cursor = decodeCursor(cursorText);
  const canResume =
    cursor?.rights === rightsFingerprint(audiences) && (await isKnownMark(db, cursor));
  const reading = canResume
    ? advance(cursor, audiences, await readStretch(db, cursor.seq, audiences))
    : await startCopy(db, audiences);
  return continueCopy(db, audiences, reading);
}
