import type { StaffUser, User } from '@muster/domain/accounts/user';
import {
  agreementRecords,
  otherPartyOf,
  partiesOf,
  type Agreement,
  type NewAgreement,
} from '@muster/domain/organizations/agreement';
import { audience } from '@muster/domain/sync/audience';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction';
import { cancelJob, enqueue, type Job } from '../../jobs';
import { conflict, forbidden, idTaken, invalid, notFound } from '../../refusals';
import { requireAdmin } from '../auth/permissions';
import { publishTo, unpublish } from '../feed/publish';
import { concealTypes } from '../objectTypes/service';
import { findDepartments } from '../organizations/queries';
import { tellBothSides } from './news';
import { agreementEnded } from './partners';
import { activateAgreement, deleteAgreement, findAgreement, insertAgreement } from './queries';
import { withdrawObjects } from './withdrawal';

export const expireAgreementJob: Job<{ id: string }> = { name: 'expire_agreement' };

function expiryKeyOf(id: string): string {
  return `${expireAgreementJob.name}:${id}`;
}

function publishAgreement(tx: Transaction, agreement: Agreement): Promise<void> {
  const readersOf = agreement.state === 'active' ? audience.department : audience.admins;
  return publishTo(tx, agreementRecords, agreement, partiesOf(agreement).map(readersOf));
}

async function requireAgreement(tx: Transaction, admin: StaffUser, id: string): Promise<Agreement> {
  const agreement = await findAgreement(tx, id);
  if (agreement && partiesOf(agreement).includes(admin.departmentId)) return agreement;
  throw notFound('agreement');
}

async function checkProposal(tx: Transaction, admin: User, input: NewAgreement): Promise<void> {
  const [partner] = await findDepartments(tx, [input.partnerDeptId]);
  if (!partner || partner.orgId === admin.orgId) {
    throw invalid({ partnerDeptId: 'Choose a department of another organization.' });
  }
  if (input.expiresAt && new Date(input.expiresAt) <= tx.now) {
    throw invalid({ expiresAt: 'Choose a time in the future.' });
  }
}

export async function proposeAgreement(
  tx: Transaction,
  user: User,
  input: NewAgreement,
): Promise<Agreement> {
  const proposerDeptId = requireAdmin(user).departmentId;
  await checkProposal(tx, user, input);

  const { id = randomUUID(), partnerDeptId, expiresAt = null } = input;
  const agreement = await insertAgreement(tx, { id, proposerDeptId, partnerDeptId, expiresAt });
  if (!agreement) {
    const earlier = await findAgreement(tx, id);
    if (earlier?.proposerDeptId === proposerDeptId) return earlier;
    if (earlier) throw idTaken();
    throw conflict('agreement_exists', 'There is already an agreement or a proposal with them.');
  }

  if (expiresAt) {
    const options = { runAt: new Date(expiresAt), key: expiryKeyOf(id) };
    await enqueue(tx, expireAgreementJob, { id }, options);
  }
  await publishAgreement(tx, agreement);
  await tellBothSides(tx, agreement, 'agreement_proposed', user);
  return agreement;
}

export async function acceptAgreement(tx: Transaction, user: User, id: string): Promise<Agreement> {
  const admin = requireAdmin(user);
  const { partnerDeptId } = await requireAgreement(tx, admin, id);
  if (partnerDeptId !== admin.departmentId) {
    throw forbidden('Only the other department’s admin can accept your proposal.');
  }

  const accepted = await activateAgreement(tx, id);
  if (!accepted) return requireAgreement(tx, admin, id);
  await publishAgreement(tx, accepted);
  await tellBothSides(tx, accepted, 'agreement_accepted', admin);
  return accepted;
}

/** Undefined when it had already ended. */
async function dissolve(tx: Transaction, id: string): Promise<Agreement | undefined> {
  const agreement = await deleteAgreement(tx, id);
  await unpublish(tx, agreementRecords, [id]);
  if (agreement?.state !== 'active') return agreement;

  for (const departmentId of partiesOf(agreement)) {
    const parting = { departmentId, formerPartnerId: otherPartyOf(agreement, departmentId) };
    // First, so that no feed is still adding shared objects when they are withdrawn.
    await tx.announce(agreementEnded, parting);
    await withdrawObjects(tx, parting);
    await concealTypes(tx, departmentId, audience.department(parting.formerPartnerId));
  }
  return agreement;
}

/** Also declines or takes back a proposal. */
export async function endAgreement(tx: Transaction, user: User, id: string): Promise<void> {
  await requireAgreement(tx, requireAdmin(user), id);
  const ended = await dissolve(tx, id);
  if (!ended) return;
  await cancelJob(tx, expiryKeyOf(id));
  const action = ended.state === 'active' ? 'agreement_ended' : 'proposal_dropped';
  await tellBothSides(tx, ended, action, user);
}

export async function expireAgreement(tx: Transaction, id: string): Promise<void> {
  const expired = await dissolve(tx, id);
  if (expired) await tellBothSides(tx, expired, 'agreement_expired');
}
