import { DAY_MS } from '@muster/domain/time';
import type { Transaction } from '@muster/server/database/transaction';
import { issuePublicAlert } from '@muster/server/modules/publicAlerts/service';
import type { Scene } from './scene';
import { area } from './shapes';

export async function seedPublicAlerts(tx: Transaction, { people }: Scene): Promise<void> {
  await issuePublicAlert(tx, people.utilitiesDispatch, {
    title: 'Boil tap water',
    message:
      'A broken main has lowered the pressure. Boil water for one minute before you drink it or cook with it.',
    area: area(5, 3, 11, 8),
    expiresAt: new Date(tx.now.getTime() + 2 * DAY_MS).toISOString(),
  });
}
