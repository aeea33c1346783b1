import { ALERT_LIFE_MS, type AlertText, type SharedAlert } from '@muster/domain/alerts/alert';
import { pushDataOf } from '@muster/domain/alerts/push';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { Core } from '@/services/core';
import type { StoreDefinition } from '@/store/stores';

/** An alert as the feed shows it, in the user's language. */
export interface ShownAlert extends Omit<SharedAlert, 'text' | 'lat' | 'lng'>, AlertText {
  place: LatLng | null;
  isRead: boolean;
}

/** What the phone raised by itself. The server hears nothing of these, as they tell where it was. */
export const localAlertsStore: StoreDefinition<{ alerts: ShownAlert[] }> = {
  name: 'localAlerts',
  keep: 'user',
  initial: { alerts: [] },
};

const MOST_KEPT = 300;

/** An alert with a known id replaces the earlier one. */
export function keepLocalAlerts({ stores }: Core, added: ShownAlert[]): void {
  const addedIds = new Set(added.map(({ id }) => id));
  const stays = ({ id, createdAt }: ShownAlert): boolean =>
    !addedIds.has(id) && Date.now() - Date.parse(createdAt) < ALERT_LIFE_MS;
  stores.get(localAlertsStore).setState(({ alerts }) => ({
    alerts: [...added, ...alerts.filter(stays)].slice(0, MOST_KEPT),
  }));
}

export function notify({ device }: Core, alert: ShownAlert): Promise<void> {
  const { title, body } = alert;
  return device.notifications
    .show({ title, body, data: pushDataOf(alert) })
    .catch(device.reportError);
}

function dismissNotification({ device }: Core, alert: ShownAlert): void {
  device.notifications.dismiss(pushDataOf(alert).tag).catch(device.reportError);
}

export function dropLocalAlertsAbout(core: Core, refIds: ReadonlySet<string | null>): void {
  const store = core.stores.get(localAlertsStore);
  const { alerts } = store.getState();
  const dropped = alerts.filter(({ refId }) => refIds.has(refId));
  if (dropped.length === 0) return;
  store.setState({ alerts: alerts.filter((alert) => !dropped.includes(alert)) });
  for (const alert of dropped) dismissNotification(core, alert);
}
