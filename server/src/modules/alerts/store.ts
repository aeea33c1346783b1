import { alertRecords } from '@muster/domain/alerts/alert';
import type { Transaction } from '../../database/transaction';
import { publish, unpublish } from '../feed/publish';
import { deleteAlerts, saveAlerts, type AlertRow } from './queries';

/** Saves and publishes alerts. One that has no audience left is removed. */
export async function storeAlerts(tx: Transaction, alerts: AlertRow[]): Promise<void> {
  const unaddressedIds = alerts.flatMap(({ id, audiences }) => (audiences.length === 0 ? id : []));
  await deleteAlerts(tx, unaddressedIds);
  await unpublish(tx, alertRecords, unaddressedIds);

  const addressed = alerts.filter(({ audiences }) => audiences.length > 0);
  if (addressed.length === 0) return;
  const publications = (await saveAlerts(tx, addressed)).map(({ audiences, ...record }) => ({
    id: record.id,
    views: [{ audiences, record }],
  }));
  await publish(tx, alertRecords, publications);
}
