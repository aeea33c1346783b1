import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import type { Change, FeedPage } from '@muster/domain/sync/feed';
import { MINUTE_MS, SECOND_MS } from '@muster/domain/time';
import type { Core } from '@/services/core';
import { CallFailure } from '@/services/failure';
import { fetchFeedPage } from '@/services/feedSync';
import { serverNow } from '@/services/serverTime';
import type { Services } from '@/services/services';
import { freshnessStore } from '@/store/connection';
import type { OutboxEntry } from '@/store/outbox/entry';
import { refreshStore } from './stores';

// Half of the promised minute, so that one failed call does not break the promise.
const REFRESH_MS = 30 * SECOND_MS;
const FRESH_FOR_MS = 2 * MINUTE_MS;

/** When the phone's hazards last matched the server's. Zero if they never have. */
export function hazardsCheckedAt({ stores }: Core): number {
  const { syncedAt } = stores.get(freshnessStore).getState();
  const { refreshedAt } = stores.get(refreshStore).getState();
  return Math.max(refreshedAt, syncedAt ? Date.parse(syncedAt) : 0);
}

export function areHazardsFresh(core: Core, now: number): boolean {
  return now - hazardsCheckedAt(core) < FRESH_FOR_MS;
}

function holdsHazard({ copy }: Core, id: string): boolean {
  return (copy.get(objectRecords.name, id) as MapObject | undefined)?.isHazard === true;
}

/**
 * Ordinary objects lie on shelves that the task has not loaded and so must not write. A cleared
 * hazard therefore stays on the first shelf, as an expired one, until the app next syncs.
 */
function forFirstShelf(core: Core, change: Change): Change[] {
  const object = change.kind === objectRecords.name ? (change.record as MapObject | null) : null;
  if (!object || object.isHazard) return [change];
  if (!holdsHazard(core, change.id)) return [];
  // On a slow clock, the server's time of clearing is still to come.
  const endedAt = new Date(Math.min(Date.parse(object.updatedAt), serverNow(core)));
  const record: MapObject = { ...object, isHazard: true, hazardExpiresAt: endedAt.toISOString() };
  return [{ ...change, record }];
}

/**
 * A sent write still lies over its record, where it would hide what others have changed since. If
 * it had to be sent again, an earlier page may have brought its hazard, and no later one will.
 */
function settle(core: Core, sent: OutboxEntry[], { changes, more }: FeedPage): Promise<void> {
  const settled = sent.filter(
    ({ subjectId }) =>
      changes.some(({ id }) => id === subjectId) || (!more && holdsHazard(core, subjectId)),
  );
  return core.outbox.remove(settled.map(({ id }) => id));
}

/** Returns whether more pages follow. The copy keeps its cursor, so the app later reads all it skipped. */
async function pullPage(services: Services): Promise<boolean> {
  const { copy, stores, sync, account, outbox } = services;
  const progress = stores.get(refreshStore);
  const { cursor: ownCursor, startedFrom } = progress.getState();
  const copyCursor = copy.cursor ?? '';
  const userId = account.user?.id;
  const sent = outbox.entries.filter(({ state }) => state === 'sent');

  const params = { cursor: startedFrom === copyCursor ? ownCursor : copyCursor };
  const page = await fetchFeedPage(services, { params, timeout: REFRESH_MS });
  if (sync.isRunning || account.user?.id !== userId) return false;

  const cursor = page.fresh ? '' : copyCursor;
  const changes = page.changes.flatMap((change) => forFirstShelf(services, change));
  if (!page.more) progress.setState({ refreshedAt: Date.now() });
  copy.apply({ ...page, changes, cursor });
  await copy.save();
  await settle(services, sent, { ...page, changes });
  progress.setState({ cursor: page.cursor, startedFrom: cursor });
  return page.more;
}

/** Fetches new hazards and alerts from the background task. It sends no position. */
export async function refreshHazardsIfDue(services: Services): Promise<void> {
  const progress = services.stores.get(refreshStore);
  if (Math.abs(Date.now() - progress.getState().triedAt) < REFRESH_MS) return;
  progress.setState({ triedAt: Date.now() });

  // Its own timers stand still while Android has the app in the background.
  if (services.sync.isRunning) return services.sync.catchUp();
  try {
    let hasMore = true;
    while (hasMore) hasMore = await pullPage(services);
  } catch (error) {
    if (!(error instanceof CallFailure)) throw error;
  }
}
