import type { LivePosition } from '@muster/domain/positions/position';
import type { Audience } from '@muster/domain/sync/audience';
import sql from 'sql-template-tag';
import type { Database, Transaction } from '../../../database/transaction';
import { positionColumns, rostersUnderWay } from '../queries';

export type StoredPosition = LivePosition & { audiences: Audience[] };

interface Roster {
  id: string;
  participantIds: string[];
}

interface News {
  /** Where the next reading starts. */
  snapshot: string;
  written: StoredPosition[];
  removedIds: string[];
  rosters: Roster[];
}

type Known = ReadonlyMap<string, unknown>;

async function findRemovedIds(tx: Transaction, known: Known): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(sql`
    select unnest(${[...known.keys()]}::uuid[]) as id except select subject_id from positions`);
  return rows.map(({ id }) => id);
}

/** What was committed after the snapshot `since`, at which the table held the `known` subjects. */
export function readNews(db: Database, since: string | undefined, known: Known): Promise<News> {
  return db.transaction(async (tx) => {
    await tx.run(sql`set transaction isolation level repeatable read`);
    const { snapshot, count } = await tx.one<{ snapshot: string; count: number }>(
      sql`select pg_current_snapshot()::text as snapshot, count(*) from positions`,
    );
    const written = await tx.all<StoredPosition>(sql`
      select ${positionColumns}, audiences from positions
      where ${since ? sql`not pg_visible_in_snapshot(written_by, ${since})` : sql`true`}`);
    const rosters = await tx.all<Roster>(rostersUnderWay);

    // A deleted row leaves no trace, but the count falls short.
    const expected = known.size + written.filter(({ id }) => !known.has(id)).length;
    const removedIds = count === expected ? [] : await findRemovedIds(tx, known);
    return { snapshot, written, removedIds, rosters };
  });
}
