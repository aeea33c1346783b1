import type { Database } from '@muster/server/database/transaction';
import { randomUUID } from 'node:crypto';
import { seedEmptyTown, type Town } from '../town/town';
import { readRows, replaceRows, type Rows } from './tables';

interface SeededTown {
  town: Town;
  rows: Rows;
}

const UUIDS = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

// Seeding takes some 500 queries, so it is done once for a database and then copied.
const originals = new WeakMap<Database, SeededTown>();

async function seed(db: Database): Promise<SeededTown> {
  await db.transaction((tx) => replaceRows(tx, {}));
  const town = await db.transaction(seedEmptyTown);
  return { town, rows: await db.transaction(readRows) };
}

/** The server remembers ids, as in its rate limits, so no two tests may share one. */
function withNewIds(seeded: SeededTown): SeededTown {
  let json = JSON.stringify(seeded);
  for (const id of new Set(json.match(UUIDS))) json = json.replaceAll(id, randomUUID());
  return JSON.parse(json) as SeededTown;
}

/** Leaves the database holding only the town's departments, members and types. */
export async function startFreshTown(db: Database): Promise<Town> {
  const original = originals.get(db) ?? (await seed(db));
  originals.set(db, original);
  const { town, rows } = withNewIds(original);
  await db.transaction((tx) => replaceRows(tx, rows));
  return town;
}
