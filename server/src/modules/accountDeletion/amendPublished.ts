import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import { inChunks } from '../../inChunks';
import { publish, type Publication } from '../feed/publish';
import { selectWithViews, viewColumns } from '../feed/storedViews';

/** Changes what phones hold of records, leaving who holds them, and skipping those that none do. */
export async function amendPublished<Shape extends SyncedRecord>(
  tx: Transaction,
  kind: RecordKind<Shape>,
  records: SyncedRecord[],
  amend: (record: Shape) => Shape,
): Promise<void> {
  for (const chunk of inChunks(records)) {
    const publications = await selectWithViews<Publication<Shape>>(
      tx,
      sql`
      select id, ${viewColumns}, urgent from published
      where kind = ${kind.name} and id = any(${chunk.map(({ id }) => id)}) for update`,
    );
    const amended = publications.map(({ views, ...publication }) => ({
      ...publication,
      views: views.map((view) => ({ ...view, record: amend(view.record) })),
    }));
    await publish(tx, kind, amended);
  }
}
