import { objectRecords } from '@muster/domain/objects/mapObject';
import { arrivalRecords } from '@muster/domain/warnings/arrival';
import { dropLocalAlertsAbout, localAlertsStore } from '@/modules/alerts/localAlerts';
import type { Core } from '@/services/core';
import { connectionStore, freshnessStore } from '@/store/connection';
import { dropWarnings, myWarnings } from './myWarnings';

/** Drops the warnings, alerts and notifications about objects that were deleted or unshared. */
export function forgetObjects(core: Core, ids: string[]): void {
  const lostIds = new Set(ids);
  dropWarnings(core, lostIds);
  dropLocalAlertsAbout(core, lostIds);
}

/** Otherwise a missing object may only be unread, on its way, or skipped by the background task. */
function holdsAllObjects({ stores, copy }: Core): boolean {
  return (
    stores.get(connectionStore).getState().status === 'online' &&
    stores.get(freshnessStore).getState().isCaughtUp &&
    copy.progress.getState().isLoaded
  );
}

function forgetLostObjects(core: Core): void {
  if (!holdsAllObjects(core)) return;
  const { stores, records } = core;
  const { alerts } = stores.get(localAlertsStore).getState();
  const mentionedIds = [
    ...myWarnings(core).map(({ hazardId }) => hazardId),
    ...alerts.flatMap(({ refId }) => refId ?? []),
  ];
  // A full copy has no room for a new object, and knows it only by its arrival.
  const lostIds = mentionedIds.filter(
    (id) => !records.get(objectRecords, id) && !records.get(arrivalRecords, id),
  );
  forgetObjects(core, lostIds);
}

/** An object can leave unnoticed: before the lookout starts, or unread when a fresh copy begins. */
export function keepForgettingLostObjects(core: Core): void {
  core.stores.get(freshnessStore).subscribe(() => forgetLostObjects(core));
  core.copy.progress.subscribe(() => forgetLostObjects(core));
  forgetLostObjects(core);
}
