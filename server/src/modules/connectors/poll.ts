import type { Fault } from '@muster/domain/sources/faults';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/transaction';
import { cancelJob, enqueue, type Job } from '../../jobs';
import { findObjectType } from '../objectTypes/queries';
import { SourceError } from '../sources/faults';
import { unpack } from '../sources/packing';
import { checkMapped, placeItems } from '../sources/placing';
import type { Reader } from '../sources/reader';
import { findConnector, lockConnector, type StoredConnector } from './queries';
import { readFeed } from './readFeed';
import { applyItems, removeMissing, type Poll, type Seen } from './results/apply';
import { recordFailure, recordSuccess } from './status';

const pollJob: Job<{ id: string }> = { name: 'poll_connector' };

// A quiet feed's one record may lack a location. When this many all fail, the feed itself is broken.
const ENOUGH_TO_JUDGE = 10;

const jobKeyOf = (id: string): string => `poll ${id}`;

/** A connector has one waiting poll at most, and its polls never overlap. */
function oneAtATime(id: string): { key: string; queue: string } {
  return { key: jobKeyOf(id), queue: jobKeyOf(id) };
}

export function schedulePoll(tx: Transaction, id: string): Promise<void> {
  return enqueue(tx, pollJob, { id }, oneAtATime(id));
}

export function cancelPoll(tx: Transaction, id: string): Promise<void> {
  return cancelJob(tx, jobKeyOf(id));
}

/** A poll that an admin asked for meanwhile is not put off. */
async function scheduleNextPoll(tx: Transaction, id: string, startedAt: Date): Promise<void> {
  const connector = await lockConnector(tx, id);
  if (!connector || connector.paused) return;
  const runAt = addSeconds(startedAt, connector.pollSec);
  await enqueue(tx, pollJob, { id }, { ...oneAtATime(id), runAt, keepsWaitingTime: true });
}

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
  if (feed.itemCount > 0 || feed.refused.length < enough) return;
  const lacksLocations = feed.refused.every(({ code }) => code === 'no_location');
  throw new SourceError(lacksLocations ? 'no_location_fields' : 'nothing_usable');
}

async function saveFeed(db: Database, poll: Poll): Promise<void> {
  const { connector, feed } = poll;
  const seen: Seen = { keys: [], videoIds: [] };
  const placing = { epsg: feed.epsg, repairs: true };
  let refusedCount = feed.refused.length;

  for (const chunk of feed.chunks) {
    const listed = unpack(chunk);
    const { items, refused } = await placeItems(db, listed, placing);
    refusedCount += refused.length;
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
