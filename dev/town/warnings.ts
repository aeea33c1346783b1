import { acknowledge } from '@muster/domain/warnings/warning';
import type { Transaction } from '@muster/server/database/transaction';
import { findWarningsOf } from '@muster/server/modules/warnings/queries';
import { reportWarning } from '@muster/server/modules/warnings/service';
import type { Scene } from './scene';

/** The units' positions have warned them already. Most answer, and one phone is out of touch. */
export async function seedWarnings(tx: Transaction, { people }: Scene): Promise<void> {
  const { engine4, patrol12, gasCrew2, streetCrew1, ladder2 } = people;
  const answeringIds = [engine4.id, patrol12.id, gasCrew2.id, streetCrew1.id];
  for (const warning of await findWarningsOf(tx, [...answeringIds, ladder2.id])) {
    const { userId, hazardId } = warning;
    const report = answeringIds.includes(userId) ? acknowledge(warning, tx.now.getTime()) : warning;
    await reportWarning(tx, userId, hazardId, report);
  }
}
