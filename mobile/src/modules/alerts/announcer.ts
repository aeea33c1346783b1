import { alertRecords } from '@muster/domain/alerts/alert';
import { pushDataOf } from '@muster/domain/alerts/push';
import { DAY_MS } from '@muster/domain/time';
import { AppState } from 'react-native';
import { oncePerApp, type Services } from '@/services/services';
import { freshnessStore } from '@/store/connection';
import type { StoreDefinition } from '@/store/stores';
import { coalesce } from '@/utils/coalesce';
import { newestFirst } from '@/utils/newestFirst';
import { serverAlerts, sourcesOf } from './feed';
import { localAlertsStore, notify, type ShownAlert } from './localAlerts';
import { pushStore } from './push';

interface Seen {
  id: string;
  /** A reworded alert is announced again. */
  wording: string;
  tag: string;
  createdAt: string;
}

const seenStore: StoreDefinition<{ seen: Seen[] }> = {
  name: 'seenAlerts',
  keep: 'user',
  initial: { seen: [] },
};

// After an outage, the rest wait in the feed.
const MOST_AT_ONCE = 5;

function isOfLastDay({ createdAt }: { createdAt: string }): boolean {
  return Date.now() - Date.parse(createdAt) < DAY_MS;
}

/** The ids of the alerts that have come or changed since the last call. */
function takeUnseenIds({ stores, records }: Services): Set<string> {
  const store = stores.get(seenStore);
  const seen = new Map(store.getState().seen.map((entry) => [entry.id, entry]));
  const unseenIds = new Set<string>();
  for (const alert of records.all(alertRecords).filter(isOfLastDay)) {
    const { id, text, createdAt } = alert;
    if (seen.get(id)?.wording !== text.en.title) unseenIds.add(id);
    seen.set(id, { id, wording: text.en.title, tag: pushDataOf(alert).tag, createdAt });
  }
  if (unseenIds.size > 0) store.setState({ seen: [...seen.values()].filter(isOfLastDay) });
  return unseenIds;
}

/** The server withdraws an alert whose subject the user may no longer see. */
function dismissWithdrawn({ stores, records, device }: Services, changedIds: string[]): void {
  const held = [...records.all(alertRecords), ...stores.get(localAlertsStore).getState().alerts];
  const heldTags = new Set(held.map((alert) => pushDataOf(alert).tag));
  for (const { id, tag } of stores.get(seenStore).getState().seen) {
    const isWithdrawn = !heldTags.has(tag) && changedIds.includes(id);
    if (isWithdrawn) device.notifications.dismiss(tag).catch(device.reportError);
  }
}

/** A gateway can be down, so an urgent alert that reaches a pocket does not wait for its push. */
function isLeftToPush({ stores }: Services, { urgent }: ShownAlert): boolean {
  if (urgent && AppState.currentState === 'background') return false;
  return stores.get(pushStore).getState().push === 'on';
}

/** Shows as local notifications the alerts from the server that no push can be trusted to bring. */
export const announceAlerts = oncePerApp((services) => {
  const { stores, records, account, device } = services;
  const waitingIds = new Set<string>();

  // It runs once the whole page of the feed is in, when an alert's reading or twin is known.
  const announceWaiting = coalesce(async () => {
    const news = serverAlerts(sourcesOf(services))
      .filter(({ id, kind, isRead }) => waitingIds.has(id) && !isRead && kind !== 'proximity')
      .filter((alert) => !isLeftToPush(services, alert));
    waitingIds.clear();
    const chosen = newestFirst(news).filter(({ urgent }, place) => urgent || place < MOST_AT_ONCE);
    for (const alert of chosen.reverse()) await notify(services, alert);
  });

  records.subscribe(alertRecords, (changedIds) => {
    dismissWithdrawn(services, changedIds);
    const unseenIds = takeUnseenIds(services);
    const isFirstSync = stores.get(freshnessStore).getState().syncedAt === null;
    if (isFirstSync || unseenIds.size === 0) return;
    for (const id of unseenIds) waitingIds.add(id);
    void announceWaiting();
  });
  account.beforeWipe(() => device.notifications.dismissAll());
});
