import { aboutObject } from '@muster/domain/alerts/subject';
import type { LatLng } from '@muster/domain/geometry/schema';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { arrivalRecords, arrivesNear } from '@muster/domain/warnings/arrival';
import { isLiveHazard } from '@muster/domain/warnings/hazard';
import { t } from '@/configs/translations';
import {
  keepLocalAlerts,
  localAlertsStore,
  notify,
  type ShownAlert,
} from '@/modules/alerts/localAlerts';
import type { Core } from '@/services/core';
import { serverNow, toServerTime } from '@/services/serverTime';
import { areHazardsFresh, hazardsCheckedAt } from './hazardRefresh';
import { dropWarnings, myWarnings } from './myWarnings';

function tell(core: Core, news: Omit<ShownAlert, 'urgent' | 'isRead'>): void {
  const alert = { ...news, urgent: false, isRead: false };
  keepLocalAlerts(core, [alert]);
  void notify(core, alert);
}

function giveAllClear(core: Core, object: MapObject): void {
  const expiredAt = object.isHazard ? object.hazardExpiresAt : null;
  const checkedAt = toServerTime(core, hazardsCheckedAt(core));
  const mayBeExtended = expiredAt !== null && checkedAt < Date.parse(expiredAt);
  // A phone that is in touch is about to learn whether it was. Any other can say only that it expired.
  if (mayBeExtended && areHazardsFresh(core, Date.now())) return;

  const ending = mayBeExtended ? 'expired' : 'allClear';
  dropWarnings(core, new Set([object.id]));
  tell(core, {
    ...aboutObject(object),
    id: core.device.randomId(),
    kind: 'hazard',
    title: t(`warnings.${ending}.title`, { title: object.title }),
    body: t(`warnings.${ending}.body`),
    createdAt: expiredAt ?? object.updatedAt,
  });
}

/** Ends each warning whose hazard has been cleared or has expired. */
export function giveAllClears(core: Core): void {
  for (const { hazardId } of myWarnings(core)) {
    const object = core.records.get(objectRecords, hazardId);
    const isOver = object && !object.pendingLocal && !isLiveHazard(object, serverNow(core));
    if (isOver) giveAllClear(core, object);
  }
}

/** Tells once of each new object of a followed type within the alert radius. */
export function tellOfArrivals(core: Core, place: LatLng, alertRadiusM: number): void {
  const { alerts } = core.stores.get(localAlertsStore).getState();
  for (const arrival of core.records.all(arrivalRecords)) {
    const isTold = alerts.some(({ id }) => id === arrival.id);
    if (isTold || !arrivesNear(arrival, place, alertRadiusM)) continue;
    tell(core, {
      ...aboutObject(arrival),
      id: arrival.id,
      kind: 'notice',
      title: t('warnings.arrival', { title: arrival.title }),
      body: arrival.typeName,
      createdAt: new Date().toISOString(),
    });
  }
}
