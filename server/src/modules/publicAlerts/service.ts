import type { User } from '@muster/domain/accounts/user';
import {
  expiryProblem,
  publicAlertRecords,
  type NewPublicAlert,
  type PublicAlert,
} from '@muster/domain/alerts/publicAlert';
import { audience } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { idTaken, invalid, notFound } from '../../refusals';
import { raiseAlert } from '../alerts/service';
import { withdrawAlerts } from '../alerts/withdrawal';
import { requireDispatcher } from '../auth/permissions';
import { publish, unpublish } from '../feed/publish';
import { findShapeFault } from '../objects/queries';
import { findPublicAlert, insertPublicAlert, markEnded } from './queries';
import { issuedText, withdrawnText } from './wording';

export const expirePublicAlertJob: Job<{ id: string }> = { name: 'expire_public_alert' };

export async function getPublicAlert(db: Queryable, user: User, id: string): Promise<PublicAlert> {
  const alert = await findPublicAlert(db, id);
  if (!alert || alert.orgId !== user.orgId) throw notFound('alert');
  return alert;
}

async function announce(tx: Transaction, record: PublicAlert): Promise<void> {
  const { id, alertId, orgId, expiresAt } = record;
  const audiences = [audience.community(orgId)];
  await publish(tx, publicAlertRecords, [{ id, views: [{ audiences, record }], urgent: true }]);
  await raiseAlert(tx, {
    id: alertId,
    refId: alertId,
    refKind: 'publicAlert',
    kind: 'broadcast',
    to: audiences,
    text: issuedText(record),
    link: `/public-alerts/${id}`,
    urgent: true,
  });
  await enqueue(tx, expirePublicAlertJob, { id }, { runAt: new Date(expiresAt) });
}

/** Sending the same id again alerts nobody twice. */
export async function issuePublicAlert(
  tx: Transaction,
  user: User,
  { id = randomUUID(), ...input }: NewPublicAlert,
): Promise<PublicAlert> {
  const { orgId, departmentId } = requireDispatcher(user);
  const problem = expiryProblem(input.expiresAt, tx.now.getTime());
  if (problem) throw invalid({ expiresAt: problem });
  if (await findShapeFault(tx, input.area)) {
    throw invalid({ area: 'Draw an area whose outline does not cross itself.' });
  }

  const times = { createdAt: tx.now.toISOString(), endedAt: null };
  const alert = { ...input, ...times, id, orgId, departmentId, alertId: randomUUID() };
  if (await insertPublicAlert(tx, { ...alert, createdBy: user.id })) await announce(tx, alert);
  const stored = await findPublicAlert(tx, id);
  if (stored?.departmentId !== departmentId) throw idTaken();
  return stored;
}

/** False when it had already ended. */
export async function endPublicAlert(tx: Transaction, id: string): Promise<boolean> {
  const alert = await markEnded(tx, id);
  if (!alert) return false;
  await unpublish(tx, publicAlertRecords, [id]);
  await withdrawAlerts(tx, 'publicAlert', [alert.alertId]);
  return true;
}

/** Any of the city's dispatchers may, as a wrong alert cannot wait for its author's next shift. */
export async function withdrawPublicAlert(tx: Transaction, user: User, id: string): Promise<void> {
  const alert = await getPublicAlert(tx, user, id);
  requireDispatcher(user);
  if (!(await endPublicAlert(tx, id))) return;
  await raiseAlert(tx, {
    kind: 'notice',
    to: [audience.community(alert.orgId)],
    text: withdrawnText(alert),
    refId: alert.alertId,
    refKind: 'publicAlert',
  });
}
