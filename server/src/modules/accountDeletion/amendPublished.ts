import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import { publish, type Publication } from '../feed/publish';
import { selectWithViews, viewColumns } from '../feed/storedViews';
import { inBatches } from '../push/batches';

const BATCH_SIZE = 1000;

/** Changes what phones hold of records, leaving who holds them, and skipping those that none do. */
export async function amendPublished<Shape extends SyncedRecord>(
  tx: Transaction,
  kind: RecordKind<Shape>,
  records: SyncedRecord[],
  amend: (record: Shape) => Shape,
): Promise<void> {
  for (const batch of inBatches(records, BATCH_SIZE)) {
    const publications = await selectWithViews<Publication<Shape>>(
      tx,
      sql`
      select id, ${viewColumns}, urgent from published
      where kind = ${kind.name} and id = any(${batch.map(({ id }) => id)}) for update`,
    );
    const amended = publications.map(({ views, ...publication }) => ({
      ...publication,
      views: views.map((view) => ({ ...view, record: amend(view.record) })),
    }));
    await publish(tx, kind, amended);
  }
}
