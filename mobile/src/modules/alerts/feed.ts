import {
  alertReadingRecords,
  alertRecords,
  type AlertReading,
  type SharedAlert,
} from '@muster/domain/alerts/alert';
import type { Language } from '@muster/domain/language';
import { limits } from '@muster/domain/limits';
import { QUIET_MS } from '@muster/domain/warnings/warning';
import { t } from '@/configs/translations';
import { currentUser } from '@/services/profile';
import type { Services } from '@/services/services';
import { effect } from '@/store/outbox/write';
import { localAlertsStore, type ShownAlert } from './localAlerts';

interface Sources {
  local: readonly ShownAlert[];
  shared: readonly SharedAlert[];
  readings: readonly AlertReading[];
  language: Language;
}

function areTwins(mine: ShownAlert, theirs: SharedAlert): boolean {
  if (mine.refId !== theirs.refId || mine.kind !== theirs.kind) return false;
  return Math.abs(Date.parse(mine.createdAt) - Date.parse(theirs.createdAt)) < QUIET_MS;
}

/** The server's alerts, without those that the phone also raised by itself. */
export function serverAlerts({ local, shared, readings, language }: Sources): ShownAlert[] {
  const readIds = new Set(readings.flatMap(({ alertIds }) => alertIds));
  return shared
    .filter((alert) => !local.some((mine) => areTwins(mine, alert)))
    .map(({ text, lat, lng, ...alert }) => ({
      ...alert,
      ...text[language],
      place: lat !== null && lng !== null ? { lat, lng } : null,
      isRead: readIds.has(alert.id),
    }));
}

export function sourcesOf(services: Services): Sources {
  return {
    local: services.stores.get(localAlertsStore).getState().alerts,
    shared: services.records.all(alertRecords),
    readings: services.records.all(alertReadingRecords),
    language: currentUser(services)?.language ?? 'en',
  };
}

export function markRead({ stores, records, outbox, device }: Services, ids: string[]): void {
  stores.get(localAlertsStore).setState(({ alerts }) => ({
    alerts: alerts.map((alert) => (ids.includes(alert.id) ? { ...alert, isRead: true } : alert)),
  }));

  const alertIds = ids.filter((id) => records.get(alertRecords, id)).slice(0, limits.pageSize);
  if (alertIds.length === 0) return;
  const reading = { id: device.randomId(), alertIds };
  outbox
    .add({
      label: t('alerts.markRead', { count: alertIds.length }),
      subjectId: reading.id,
      request: { via: 'http', method: 'POST', path: '/alerts/read', body: reading },
      effects: [effect.add(alertReadingRecords, reading)],
    })
    .catch(device.reportError);
}
