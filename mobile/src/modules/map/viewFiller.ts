import { accountRecords } from '@muster/domain/accounts/user';
import type { List } from '@muster/domain/input/list';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { oncePerApp } from '@/services/services';
import { onConnectionChange } from '@/services/subscriptions';
import { freshnessStore, type FreshnessState } from '@/store/connection';
import { coalesce } from '@/utils/coalesce';
import { viewportStore } from './stores';

const MOST_OBJECTS = 2000;
const REFILL_MS = 4000;

function isIncomplete({ isCaughtUp, hasOverflowed }: FreshnessState): boolean {
  return !isCaughtUp || hasOverflowed;
}

/** Borrows the objects in view from the server, for as long as the copy may lack some. */
export const keepViewFilled = oncePerApp(({ api, copy, records, stores }) => {
  const freshness = stores.get(freshnessStore);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let borrowedIds = new Set<string>();
  // The feed can take an object away while an answer that still holds it is on its way.
  let sinceAsking = { changedIds: new Set<string>(), haveRightsChanged: false };

  function borrow(objects: MapObject[]): void {
    if (objects.length === 0 && borrowedIds.size === 0) return;
    borrowedIds = new Set(objects.map(({ id }) => id));
    records.borrow(objectRecords, objects);
  }

  const fill = coalesce(async () => {
    const { viewport } = stores.get(viewportStore).getState();
    sinceAsking = { changedIds: new Set(), haveRightsChanged: false };
    if (!viewport || !isIncomplete(freshness.getState())) return borrow([]);

    const params = { bbox: viewport.bounds.join(), limit: MOST_OBJECTS };
    // The connection banner tells of a failure, and the next move or reconnection asks again.
    const answer = await api.get<List<MapObject>>('/objects', { params }).catch(() => null);
    const { changedIds, haveRightsChanged } = sinceAsking;
    if (!answer || haveRightsChanged || !isIncomplete(freshness.getState())) return;
    borrow(answer.data.items.filter(({ id }) => !changedIds.has(id)));
  });

  // What the copy had no room for may lie in view, though it mostly does not.
  function fillSoon(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      void fill();
    }, REFILL_MS);
  }

  copy.subscribe((kind, ids) => {
    if (kind === accountRecords.name) {
      sinceAsking.haveRightsChanged = true;
      borrow([]);
      void fill();
    } else if (kind === objectRecords.name && isIncomplete(freshness.getState())) {
      for (const id of ids) sinceAsking.changedIds.add(id);
      const unheldIds = ids.filter((id) => !copy.get(kind, id));
      if (unheldIds.some((id) => borrowedIds.has(id))) void fill();
      else if (unheldIds.length > 0) fillSoon();
    }
  });
  freshness.subscribe((now, before) => isIncomplete(now) !== isIncomplete(before) && fill());
  onConnectionChange({ stores }, fill);
  stores.get(viewportStore).subscribe(fill);
});
