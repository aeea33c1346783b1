import type { User } from '@muster/domain/accounts/user';
import { buildObject, sharingAfter } from '@muster/domain/objects/editing';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { Sharing } from '@muster/domain/objects/visibility';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import type { RowFault } from '@muster/domain/sources/faults';
import sql from 'sql-template-tag';
import { orderedId } from '../../database/orderedId';
import type { Transaction } from '../../database/transaction';
import { partnerIdsOf } from '../agreements/partners';
import type { Item, Mapped } from '../sources/item';
import { plainName } from '../sources/mapping/names';
import { matchItems, saveMatches, stampOf, type Match, type Saved } from '../sources/save';
import { insertRefusals, type ImportOrder } from './queries';

export interface ImportRun {
  order: ImportOrder;
  type: ObjectType;
  author: User;
  mapped: Mapped;
  /** No file was imported as this type before, so no row can be known. */
  isFirst: boolean;
}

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

/** An agreement may have ended since the sharing was chosen. */
export function withinPartners(
  sharing: Sharing,
  partnerIds: string[],
): Omit<Sharing, 'ownerDeptId'> {
  return sharingAfter(sharing, {
    sharedWith: sharing.sharedWith.filter((id) => partnerIds.includes(id)),
  });
}

/** Keeps what the file says nothing about: other fields, and a title or notes with no column. */
function overlay(
  before: WholeObject,
  imported: WholeObject,
  { fieldMap, propKeys }: Mapped,
): WholeObject {
  const filled = propKeys.map(plainName);
  const otherProps = Object.entries(before.props).filter(
    ([key]) => !filled.includes(plainName(key)),
  );
  // Nobody ticked what was typed in by hand, so it must not go public with the import.
  const goesPublic = imported.visibility === 'public' && before.visibility !== 'public';
  const { title, notes, geometry, visibility, sharedWith, publicProps, updatedAt } = imported;
  return {
    ...before,
    title: fieldMap.title || goesPublic ? title : before.title,
    notes: fieldMap.notes || goesPublic ? notes : before.notes,
    props: { ...Object.fromEntries(otherProps), ...imported.props },
    geometry,
    visibility,
    sharedWith,
    publicProps,
    updatedAt,
  };
}

async function saveItems(tx: Transaction, run: ImportRun, items: Item[]): Promise<Saved[]> {
  const { order, type, author, mapped } = run;
  const partnerIds = await partnerIdsOf(tx, order.departmentId);
  const sharing = withinPartners({ ...order, ownerDeptId: order.departmentId }, partnerIds);

  const [first] = items;
  if (!first) return [];
  const common = buildObject(
    { typeId: type.id, title: first.title, geometry: first.geometry, ...sharing },
    { id: order.id, type, author, now: tx.now },
  );
  const { publicProps } = mapped;

  function toObject({ item }: Match, before?: WholeObject): WholeObject {
    const { title, notes, geometry, props } = item;
    const imported = { ...common, id: orderedId(), title, notes, geometry, props, publicProps };
    return before ? overlay(before, imported, mapped) : imported;
  }

  const stamp = stampOf(mapped.fieldMap, [sharing, type.fields]);
  const matches = run.isFirst
    ? items.map((item) => ({ item }))
    : await matchItems(tx, type.id, items);
  return saveMatches(tx, matches, {
    scopeId: type.id,
    stamp,
    actor: author,
    quiet: true,
    toObject,
  });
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
