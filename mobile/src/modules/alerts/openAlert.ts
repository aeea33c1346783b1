import type { AlertKind } from '@muster/domain/alerts/alert';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { router } from 'expo-router';
import { showOnMap } from '@/modules/map/showOnMap';
import type { Services } from '@/services/services';
import { markRead } from './feed';
import type { ShownAlert } from './localAlerts';

// These ask the reader to act, which they do on the record's own screen.
const OPENS_ITS_SCREEN: AlertKind[] = ['task', 'incident', 'emergency'];

/** Centres the map on an alert, or opens the screen of one that has no place. */
export function openAlert(services: Services, alert: ShownAlert): void {
  const { id, kind, place, link, refId, isRead } = alert;
  if (!isRead) markRead(services, [id]);

  if (link && (!place || OPENS_ITS_SCREEN.includes(kind))) return router.navigate(link);
  if (!place) return;
  const isOfObject = refId !== null && services.records.get(objectRecords, refId);
  showOnMap(services, { place, selection: isOfObject ? { kind: 'object', id: refId } : undefined });
}
