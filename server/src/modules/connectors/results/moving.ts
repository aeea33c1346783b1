import { hash } from 'node:crypto';
import type { Transaction } from '../../../database/transaction';
import { savePositions } from '../../positions/store';
import { placeOf, staffTitleOf, type Item } from '../../sources/item';
import type { StoredConnector } from '../queries';
import { staffOf } from '../views';

/** The same vehicle of the same feed always gets the same id. */
export function subjectIdOf(connectorId: string, key: string): string {
  return hash('sha256', connectorId + key).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  );
}

export async function saveFeedPositions(
  tx: Transaction,
  connector: StoredConnector,
  subjectKind: 'vehicle' | 'drone',
  items: Item[],
): Promise<void> {
  const audiences = staffOf(connector);
  const positions = items.map((item) => ({
    ...placeOf(item),
    subjectId: subjectIdOf(connector.id, item.key),
    subjectKind,
    label: staffTitleOf(item),
    departmentId: connector.departmentId,
    connectorId: connector.id,
    audiences,
    accuracyM: 0,
    heading: item.heading ?? null,
    recordedAt: item.time ?? tx.now.toISOString(),
  }));
  await savePositions(tx, positions);
}
