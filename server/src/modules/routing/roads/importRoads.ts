import sql from 'sql-template-tag';
import { toJsonRows } from '../../../database/database';
import type { Database, Transaction } from '../../../database/transaction';
import type { Extract } from './extract';
import { readWays, splitAtJunctions, type Way } from './network';

const WAYS_PER_INSERT = 5000;
// A separate network of this many junctions is an island's. A smaller one is a car park behind a gate.
const ISLAND_JUNCTIONS = 500;

type Report = (step: string) => void;

async function enablePgRouting(db: Database): Promise<void> {
  const isInstalled = await db.first(
    sql`select name from pg_available_extensions where name = 'pgrouting'`,
  );
  if (!isInstalled) throw new Error('Install pgRouting on the database server, then try again.');
  await db.run(sql`create extension if not exists pgrouting`);
}

async function insertRoads(tx: Transaction, ways: Way[], report: Report): Promise<void> {
  let lastId = 0;
  for (let done = 0; done < ways.length; done += WAYS_PER_INSERT) {
    report(`Saving: ${Math.floor((100 * done) / ways.length)}%`);
    const roads = ways
      .slice(done, done + WAYS_PER_INSERT)
      .flatMap(splitAtJunctions)
      .map((road, index) => ({ ...road, id: lastId + index + 1 }));
    lastId += roads.length;
    await tx.run(sql`
      insert into roads select * from json_populate_recordset(null::roads, ${toJsonRows(roads)})`);
  }
}

/** Keeps the roads that a car can both reach and leave, so that no route starts on a dead piece. */
async function dropUnconnectedRoads(tx: Transaction): Promise<void> {
  await tx.run(sql`
    create temporary table junctions on commit drop as
    select node, component, count(*) over (partition by component) as size
    from pgr_strongcomponents(
      'select id, source, target, 1 as cost, case when is_one_way then -1 else 1 end as reverse_cost
       from roads')`);
  await tx.run(sql`analyze junctions`);
  await tx.run(sql`
    delete from roads using junctions head, junctions tail
    where head.node = source and tail.node = target and (
      head.component <> tail.component
      or head.size < (select least(max(size), ${ISLAND_JUNCTIONS}) from junctions))`);
}

/** Replaces the road network, and returns its length. Routes use the old one until it is done. */
export async function importRoads(
  db: Database,
  extract: Extract,
  report: Report,
): Promise<{ lengthM: number }> {
  await enablePgRouting(db);
  const ways = await readWays(extract, report);

  return db.transaction(async (tx) => {
    // Another import waits, and readers do not.
    await tx.run(sql`lock table roads in exclusive mode`);
    await tx.run(sql`delete from roads`);
    await insertRoads(tx, ways, report);
    await tx.run(sql`analyze roads`);
    report('Checking which roads connect');
    await dropUnconnectedRoads(tx);

    const { lengthM } = await tx.one<{ lengthM: number | null }>(
      sql`select sum(length_m) as length_m from roads`,
    );
    if (!lengthM) throw new Error('That file holds no roads for cars. Nothing was changed.');
    return { lengthM };
  });
}
