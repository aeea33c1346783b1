import type { Fault } from '@muster/domain/sources/faults';
import { audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import { raiseAlert } from '../alerts/service';
import { updateConnector, type StoredConnector } from './queries';
import { FAILURES_FOR_ERROR, publishConnector } from './views';
import { outageAlert } from './wording';

type Findings = Pick<StoredConnector, 'recordCount' | 'refusedCount' | 'cursor' | 'fieldMap'>;

/** Keeps the guessed fields, so that a later poll cannot come to go by another id. */
export async function recordSuccess(
  tx: Transaction,
  before: StoredConnector,
  findings: Findings,
): Promise<void> {
  const after = {
    ...before,
    ...findings,
    failures: 0,
    lastFault: null,
    lastSyncAt: tx.now.toISOString(),
  };
  await updateConnector(tx, after);
  const isNews =
    before.lastSyncAt === null || before.failures > 0 || before.recordCount !== after.recordCount;
  if (isNews) await publishConnector(tx, after);
}

export async function recordFailure(
  tx: Transaction,
  before: StoredConnector,
  fault: Fault,
): Promise<void> {
  const after = { ...before, failures: before.failures + 1, lastFault: fault };
  await updateConnector(tx, after);
  const isNews = after.failures <= FAILURES_FOR_ERROR || before.lastFault?.code !== fault.code;
  if (isNews) await publishConnector(tx, after);

  if (after.failures !== FAILURES_FOR_ERROR) return;
  await raiseAlert(tx, {
    kind: 'connector',
    to: [audience.admins(after.departmentId)],
    text: outageAlert(after.name),
    refId: after.id,
    refKind: 'connector',
    link: `/admin/connectors/${after.id}`,
  });
}
