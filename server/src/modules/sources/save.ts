import type { User } from '@muster/domain/accounts/user';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { FieldMap } from '@muster/domain/sources/fieldMap';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../database/transaction';
import { lockObjects } from '../objects/queries';
import { addObjects, restoreObjects, reviseObjects } from '../objects/store';
import type { Item } from './item';
import {
  findKnownRecords,
  forgetKeys,
  insertSourceRows,
  saveSourceRows,
  type KnownRecord,
} from './queries';
import { digest } from './text';

export interface Match {
  item: Item;
  known?: KnownRecord;
}

/** Changes whenever the same record would become a different object. */
export function stampOf(fieldMap: FieldMap, settings: unknown[]): string {
  const choices = Object.entries(fieldMap).flatMap(([role, choice]) =>
    choice ? JSON.stringify([role, choice]).toLowerCase() : [],
  );
  return digest([choices.sort(), settings]);
}

/** Finds each item's earlier self: by its key, by the warning it updates, or by its content. */
export async function matchItems(
  tx: Transaction,
  scopeId: string,
  items: Item[],
): Promise<Match[]> {
  const keysOf = ({ key, warning }: Item): string[] => [key, ...(warning?.replaces ?? [])];
  const contents = items.map(({ content }) => content);
  const records = await findKnownRecords(tx, scopeId, items.flatMap(keysOf), contents);
  const byKey = new Map(records.map((record) => [record.key, record]));
  const byContent = new Map(records.map((record) => [record.content, record]));
  const unmatched = new Set(records);

  return items.map((item) => {
    const candidates = [...keysOf(item).map((key) => byKey.get(key)), byContent.get(item.content)];
    const known = candidates.find((record) => record && unmatched.has(record));
    if (known) unmatched.delete(known);
    return { item, known };
  });
}

export interface Saving {
  scopeId: string;
  stamp: string;
  actor: User | null;
  quiet: boolean;
  /** The scope had no records before this reading of its source. */
  isFirst?: boolean;
  /** `before` is the live object. To bring back a hidden one, return an object with its id. */
  toObject: (match: Match, before?: WholeObject) => WholeObject;
  keepUntil?: (match: Match) => string | null;
}

export interface Saved {
  item: Item;
  objectId: string;
  outcome: 'created' | 'restored' | 'updated' | 'unchanged';
  before?: WholeObject;
  after?: WholeObject;
}

type Draft = Match & { before?: WholeObject; after: WholeObject };

function outcomeOf({ known, before, after }: Draft): Saved['outcome'] {
  if (!before) return after.id === known?.objectId ? 'restored' : 'created';
  const isSame = isDeepStrictEqual(before, { ...after, updatedAt: before.updatedAt });
  return isSame ? 'unchanged' : 'updated';
}

async function writeObjects(
  tx: Transaction,
  saved: Saved[],
  { actor, quiet }: Saving,
): Promise<void> {
  const objectsOf = (wanted: Saved['outcome']): WholeObject[] =>
    saved.flatMap(({ outcome, after }) => (outcome === wanted && after) || []);
  const [created, restored] = [objectsOf('created'), objectsOf('restored')];
  const revisions = saved.flatMap(({ outcome, before, after }) =>
    outcome === 'updated' && before && after ? { before, after } : [],
  );
  if (created.length > 0) await addObjects(tx, actor, created, { quiet });
  if (restored.length > 0) await restoreObjects(tx, actor, restored);
  if (revisions.length > 0) await reviseObjects(tx, actor, revisions);
}

async function remember(tx: Transaction, drafts: Draft[], saving: Saving): Promise<void> {
  const formerKeys = drafts.flatMap(({ item, known }) =>
    known && known.key !== item.key ? known.key : [],
  );
  await forgetKeys(tx, saving.scopeId, formerKeys);
  const now = tx.now.toISOString();
  const rows = drafts.map((draft) => ({
    key: draft.item.key,
    objectId: draft.after.id,
    content: draft.item.content,
    stamp: saving.stamp,
    firstSeenAt: draft.known?.firstSeenAt ?? now,
    keepUntil: saving.keepUntil?.(draft) ?? null,
  }));
  if (saving.isFirst) await insertSourceRows(tx, saving.scopeId, rows);
  else await saveSourceRows(tx, saving.scopeId, rows);
}

/** A record that the source has not changed is left alone, and so are any edits to its object. */
export async function saveMatches(
  tx: Transaction,
  matches: Match[],
  saving: Saving,
): Promise<Saved[]> {
  const untouched: Saved[] = [];
  const changed: Match[] = [];
  for (const { item, known } of matches) {
    const isSame =
      known?.key === item.key && known.content === item.content && known.stamp === saving.stamp;
    if (isSame && known.isLive && known.objectId) {
      untouched.push({ item, objectId: known.objectId, outcome: 'unchanged' });
    } else {
      changed.push({ item, known });
    }
  }

  const ids = changed.flatMap(({ known }) => known?.objectId ?? []);
  const live = new Map((await lockObjects(tx, ids)).map((object) => [object.id, object]));
  const drafts = changed.map((match) => {
    const before = live.get(match.known?.objectId ?? '');
    return { item: match.item, known: match.known, before, after: saving.toObject(match, before) };
  });
  const saved = drafts.map((draft) => ({
    item: draft.item,
    before: draft.before,
    after: draft.after,
    objectId: draft.after.id,
    outcome: outcomeOf(draft),
  }));
  await writeObjects(tx, saved, saving);
  await remember(tx, drafts, saving);
  return [...untouched, ...saved];
}
