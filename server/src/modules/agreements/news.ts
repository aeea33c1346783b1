import type { User } from '@muster/domain/accounts/user';
import { otherPartyOf, partiesOf, type Agreement } from '@muster/domain/organizations/agreement';
import { audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import { recordAudit } from '../audit/record';
import { sendPush } from '../push/service';
import { findPartyName } from './queries';
import { agreementPush, type AgreementNews } from './wording';

/** Notifies each side's admins, and writes to each side's log, which names only its own people. */
export async function tellBothSides(
  tx: Transaction,
  agreement: Agreement,
  action: AgreementNews,
  actor?: User,
): Promise<void> {
  for (const departmentId of partiesOf(agreement)) {
    const otherId = otherPartyOf(agreement, departmentId);
    const actorId = actor?.departmentId === departmentId ? actor.id : undefined;
    await recordAudit(tx, { departmentId, action, actorId, departmentIds: [otherId] });
    await sendPush(tx, {
      to: [audience.admins(departmentId)],
      exceptUserIds: actor && [actor.id],
      text: agreementPush(action, await findPartyName(tx, otherId)),
      link: '/admin/agreements',
    });
  }
}
