import { limits } from '@muster/domain/limits';
import type { Audience, View } from '@muster/domain/sync/audience';
import type { SyncedRecord } from '@muster/domain/sync/feed';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { selectWithViews, viewColumns } from './storedViews';

export interface Mark {
  seq: number;
  stamp: string;
}

export interface PublishedRow {
  kind: string;
  id: string;
  /** As the record is now. None once it is deleted. */
  views: View<SyncedRecord>[];
}

export interface ChangeRow extends Mark, PublishedRow {
  audiences: Audience[];
}

/** A run of the feed, which ends at `end`. */
export interface Stretch {
  rows: ChangeRow[];
  end: Mark;
  more: boolean;
}

export const PAGE_SIZE = 2000;

export function findNewestMark(db: Queryable): Promise<Mark> {
  return db.one(sql`select seq, stamp from changes order by seq desc limit 1`);
}

export async function isKnownMark(db: Queryable, { seq, stamp }: Mark): Promise<boolean> {
  return Boolean(
    await db.first(sql`select seq from changes where seq = ${seq} and stamp = ${stamp}`),
  );
}

export async function readStretch(
  db: Queryable,
  after: number,
  only?: Audience[],
): Promise<Stretch> {
  const newest = await findNewestMark(db);
  if (newest.seq === after) return { rows: [], end: newest, more: false };

  const rows = await selectWithViews<ChangeRow>(
    db,
    sql`
    select seq, stamp, changes.kind, record_id as id, to_json(changes.audiences) as audiences,
      ${viewColumns}
    from changes left join published on (published.kind, published.id) = (changes.kind, record_id)
    where seq > ${after} and seq <= ${newest.seq}
      ${only ? sql`and changes.audiences && ${only}` : empty}
    order by seq limit ${PAGE_SIZE}`,
  );
  const cutAt = rows[PAGE_SIZE - 1];
  return { rows, end: cutAt ?? newest, more: cutAt !== undefined };
}

export function findUrgentRecords(db: Queryable, audiences: Audience[]): Promise<PublishedRow[]> {
  return selectWithViews(
    db,
    sql`select kind, id, ${viewColumns} from published where urgent and audiences && ${audiences}`,
  );
}

export function findRecordsAfter(
  db: Queryable,
  audiences: Audience[],
  after: { kind: string; id: string },
): Promise<PublishedRow[]> {
  return selectWithViews(
    db,
    sql`
    select kind, id, ${viewColumns} from published
    where not urgent and audiences && ${audiences} and (kind, id) > (${after.kind}, ${after.id})
    order by kind, id limit ${PAGE_SIZE}`,
  );
}

/** Cuts the log at one number, so that a cursor it still knows has missed nothing. */
export async function pruneFeed(db: Queryable, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - limits.changeRetentionMs);
  await db.run(sql`
    delete from changes where seq < (select max(seq) from changes where made_at < ${cutoff})`);
  await db.run(sql`delete from answered_writes where made_at < ${cutoff}`);
}
