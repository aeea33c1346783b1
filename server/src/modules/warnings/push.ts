import { SECOND_MS } from '@muster/domain/time';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { findAlerts } from '../alerts/queries';
import { pushAlerts } from '../alerts/service';
import { findWarningsOf, type WarningRow } from './queries';

type Sounded = Pick<WarningRow, 'id' | 'userId' | 'soundedAt'>;

export const pushWarningsJob: Job<{ sounded: Sounded[] }> = { name: 'push_warnings' };

/** A connected phone sounds by itself and says so within this time. A push would sound it twice. */
const CONFIRMATION_MS = 2 * SECOND_MS;

export function schedulePush(tx: Transaction, warnings: WarningRow[]): Promise<void> {
  const sounded = warnings.map(({ id, userId, soundedAt }) => ({ id, userId, soundedAt }));
  const runAt = new Date(tx.now.getTime() + CONFIRMATION_MS);
  return enqueue(tx, pushWarningsJob, { sounded }, { runAt });
}

/** A warning that has sounded again since has a job of its own. */
export async function pushUnconfirmed(tx: Transaction, sounded: Sounded[]): Promise<void> {
  const soundedAtOf = new Map(sounded.map(({ id, soundedAt }) => [id, soundedAt]));
  const userIds = sounded.map(({ userId }) => userId);
  const ids = (await findWarningsOf(tx, userIds))
    .filter(({ id, soundedAt, isDelivered }) => !isDelivered && soundedAtOf.get(id) === soundedAt)
    .map(({ id }) => id);
  await pushAlerts(tx, await findAlerts(tx, ids));
}
