import type { User } from '@muster/domain/accounts/user';
import { buildObject } from '@muster/domain/objects/editing';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { orderedId } from '../../database/orderedId';
import type { Transaction } from '../../database/transaction';
import { partnerIdsOf } from '../agreements/partners';
import { sharingWithin } from '../objects/sharing';
import type { Item, Mapped } from '../sources/item';
import { plainName } from '../sources/mapping/names';
import { matchItems, saveMatches, stampOf, type Match, type Saved } from '../sources/save';
import type { ImportOrder } from './queries';

export interface ImportRun {
  order: ImportOrder;
  type: ObjectType;
  author: User;
  mapped: Mapped;
  /** No file was imported as this type before, so no row can be known. */
  isFirst: boolean;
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

export async function saveItems(tx: Transaction, run: ImportRun, items: Item[]): Promise<Saved[]> {
  const { order, type, author, mapped, isFirst } = run;
  const partnerIds = await partnerIdsOf(tx, order.departmentId);
  const sharing = sharingWithin({ ...order, ownerDeptId: order.departmentId }, partnerIds);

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
  const matches = isFirst ? items.map((item) => ({ item })) : await matchItems(tx, type.id, items);
  return saveMatches(tx, matches, {
    scopeId: type.id,
    stamp,
    actor: author,
    quiet: true,
    isFirst,
    toObject,
  });
}
