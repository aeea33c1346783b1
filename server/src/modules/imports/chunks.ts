import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { RowFault } from '@muster/domain/sources/faults';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import type { Item } from '../sources/item';
import { saveItems, type ImportRun } from './items';
import { insertRefusals } from './queries';

export interface Chunk {
  position: number;
  items: Item[];
  refused: RowFault[];
}

/** What an import overwrote, for undoing it. */
export interface Replaced {
  key: string;
  object: WholeObject;
}

/** Does nothing for a chunk that an earlier run of the same import saved. */
export async function saveChunk(tx: Transaction, run: ImportRun, chunk: Chunk): Promise<void> {
  const { id } = run.order;
  const isNew = await tx.first(sql`
    insert into import_chunks (import_id, position, saved_at)
    values (${id}, ${chunk.position}, ${tx.now}) on conflict do nothing returning position`);
  if (!isNew) return;

  const saved = await saveItems(tx, run, chunk.items);
  const createdIds = saved
    .filter(({ outcome }) => outcome === 'created')
    .map((each) => each.objectId);
  const replaced = saved.flatMap(({ outcome, item, before }): Replaced[] =>
    outcome === 'updated' && before ? [{ key: item.key, object: before }] : [],
  );
  await insertRefusals(tx, id, chunk.refused);
  await tx.run(sql`
    update import_chunks set
      created = ${createdIds.length}, updated = ${replaced.length},
      unchanged = ${saved.length - createdIds.length - replaced.length},
      refused = ${chunk.refused.length},
      created_ids = ${createdIds}, replaced_objects = ${JSON.stringify(replaced)}
    where import_id = ${id} and position = ${chunk.position}`);
}
