import { limits } from '@muster/domain/limits';
import type { Fault } from '@muster/domain/sources/faults';
import { SECOND_MS } from '@muster/domain/time';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/transaction';
import { cancelJob, enqueue, type Job } from '../../jobs';
import { findObjectType } from '../objectTypes/queries';
import { SourceError } from '../sources/faults';
import { checkMapped, placeChunk } from '../sources/placing';
import type { Reader } from '../sources/reader';
import { isBeingPolled, lockConnector, setPollingUntil, type StoredConnector } from './queries';
import { readFeed } from './readFeed';
import { applyItems, removeMissing, type Poll, type Seen } from './results/apply';
import { recordFailure, recordSuccess } from './status';

const pollJob: Job<{ id: string }> = { name: 'poll_connector' };

// Half of the job queue's workers, so that feeds that hang never hold up an alert.
const POLLS_AT_ONCE = 12;
const TURN_CHECK_MS = 2 * SECOND_MS;
const LEASE_MS = limits.pollTimeMs + limits.readTimeMs;
// A quiet feed's one record may lack a location. When this many all fail, the feed itself is broken.
const ENOUGH_TO_JUDGE = 10;

const jobKeyOf = (id: string): string => `poll ${id}`;

export function schedulePoll(tx: Transaction, id: string, delayMs: number = 0): Promise<void> {
  return enqueue(
    tx,
    pollJob,
    { id },
    { runAt: addMilliseconds(tx.now, delayMs), key: jobKeyOf(id) },
  );
}

export function cancelPoll(tx: Transaction, id: string): Promise<void> {
  return cancelJob(tx, jobKeyOf(id));
}

/** Schedules the next poll first, so that polling goes on even if this process dies. */
async function claimPoll(
  tx: Transaction,
  id: string,
  isBusy: boolean,
): Promise<StoredConnector | undefined> {
  const connector = await lockConnector(tx, id);
  if (!connector || connector.paused) return undefined;
  const mustWait = isBusy || (await isBeingPolled(tx, id));
  await schedulePoll(tx, id, mustWait ? TURN_CHECK_MS : connector.pollSec * SECOND_MS);
  if (mustWait) return undefined;
  await setPollingUntil(tx, id, addMilliseconds(tx.now, LEASE_MS));
  return connector;
}

/** Does nothing, and returns false, once the connector has been changed, paused or deleted. */
function whileUnchanged(
  db: Database,
  { id, revision }: StoredConnector,
  work: (tx: Transaction) => Promise<void>,
): Promise<boolean> {
  return db.transaction(async (tx) => {
    if ((await lockConnector(tx, id))?.revision !== revision) return false;
    await setPollingUntil(tx, id, addMilliseconds(tx.now, LEASE_MS));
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
  let refusedCount = feed.refused.length;

  for (const chunk of feed.chunks) {
    const { items, refused } = await placeChunk(db, chunk, { epsg: feed.epsg, repairs: true });
    refusedCount += refused.length;
    seen.keys.push(...items.map(({ key }) => key));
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
  } finally {
    await setPollingUntil(db, connector.id, null);
  }
}

export function handlePolls(context: Context, reader: Reader): void {
  let running = 0;
  context.jobs.handle(pollJob, async ({ id }) => {
    running += 1;
    const isBusy = running > POLLS_AT_ONCE;
    try {
      const connector = await context.db.transaction((tx) => claimPoll(tx, id, isBusy));
      if (connector) await pollConnector(context, reader, connector);
    } finally {
      running -= 1;
    }
  });
}
