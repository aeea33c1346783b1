import type { Fault, RowFault } from '@muster/domain/sources/faults';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/transaction';
import { findObjectType } from '../objectTypes/queries';
import { SourceError } from '../sources/faults';
import { staffTitleOf, type Item, type Notice } from '../sources/item';
import { unpack } from '../sources/packing';
import { checkMapped, placeItems } from '../sources/placing';
import type { Reader } from '../sources/reader';
import { findConnector, lockConnector, type StoredConnector } from './queries';
import { readFeed } from './readFeed';
import { applyItems, removeMissing, type Poll, type Seen } from './results/apply';
import { pollJob, scheduleNextPoll } from './schedule';
import { recordFailure, recordSuccess } from './status';

// A quiet feed's one record may lack a location. When this many all fail, the feed itself is broken.
const ENOUGH_TO_JUDGE = 10;

/** Does nothing, and returns false, once the connector has been changed, paused or deleted. */
function whileUnchanged(
  db: Database,
  { id, revision }: StoredConnector,
  work: (tx: Transaction) => Promise<void>,
): Promise<boolean> {
  return db.transaction(async (tx) => {
    if ((await lockConnector(tx, id))?.revision !== revision) return false;
    await work(tx);
    return true;
  });
}

function checkUsable({ connector, feed }: Poll): void {
  const enough = connector.lastSyncAt ? ENOUGH_TO_JUDGE : 1;
  if (feed.itemCount + feed.tooOldCount > 0 || feed.refused.length < enough) return;
  const lacksLocations = feed.refused.every(({ code }) => code === 'no_location');
  throw new SourceError(lacksLocations ? 'no_location_fields' : 'nothing_usable');
}

/** Dispatch must hear of an official warning even when its shape is past mending. */
function noticesAmong(items: Item[], refused: RowFault[]): Notice[] {
  const rows = new Set(refused.map(({ row }) => row));
  return items.flatMap((item) =>
    item.warning && rows.has(item.row)
      ? { ...item.warning, key: item.key, title: staffTitleOf(item) }
      : [],
  );
}

async function saveFeed(db: Database, poll: Poll): Promise<void> {
  const { connector, feed } = poll;
  const seen: Seen = { keys: [], videoIds: [], notices: [...feed.notices] };
  const placing = { epsg: feed.epsg, repairs: true };
  let refusedCount = feed.refused.length;

  for (const chunk of feed.chunks) {
    const listed = unpack(chunk);
    const { items, refused } = await placeItems(db, listed, placing);
    refusedCount += refused.length;
    seen.notices.push(...noticesAmong(listed, refused));
    seen.keys.push(...listed.map(({ key }) => key));
    const isSaved = await whileUnchanged(db, connector, async (tx) => {
      seen.videoIds.push(...(await applyItems(tx, poll, items)));
    });
    if (!isSaved) return;
  }

  await whileUnchanged(db, connector, async (tx) => {
    const recordCount = await removeMissing(tx, poll, seen);
    const { cursor, fieldMap } = feed;
    await recordSuccess(tx, connector, { recordCount, refusedCount, cursor, fieldMap });
  });
}

async function pollConnector(
  context: Context,
  reader: Reader,
  connector: StoredConnector,
): Promise<void> {
  const { db, log } = context;
  try {
    const type = connector.typeId ? await findObjectType(db, connector.typeId) : undefined;
    const poll = { connector, type, feed: await readFeed(context, reader, connector, type) };
    await checkMapped(db, poll.feed);
    checkUsable(poll);
    await saveFeed(db, poll);
  } catch (error) {
    if (!(error instanceof SourceError)) log.error(error);
    const fault: Fault = error instanceof SourceError ? error.fault : { code: 'server_error' };
    await whileUnchanged(db, connector, (tx) => recordFailure(tx, connector, fault));
  }
}

export function handlePolls(context: Context, reader: Reader): void {
  const { db, clock, jobs } = context;
  jobs.handleApart(pollJob, async ({ id }) => {
    const connector = await findConnector(db, id);
    if (!connector || connector.paused) return;
    const startedAt = clock.now();
    await pollConnector(context, reader, connector);
    await db.transaction((tx) => scheduleNextPoll(tx, id, startedAt));
  });
}
