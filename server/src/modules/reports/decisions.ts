import type { User } from '@muster/domain/accounts/user';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { Department } from '@muster/domain/organizations/department';
import type { Decision, ReportProgress } from '@muster/domain/reports/report';
import { isOpenReport, latestStepOf } from '@muster/domain/reports/steps';
import { DAY_MS } from '@muster/domain/time';
import { CLEARED } from '@muster/domain/warnings/hazard';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { conflict, invalid, notFound } from '../../refusals';
import { lockObjects } from '../objects/queries';
import { lockForChange } from '../objects/service';
import { removeObjects, reviseObjects } from '../objects/store';
import { findDepartments } from '../organizations/queries';
import { findReport, lockReports } from './queries';
import { addSteps, alertDispatchers } from './store';

// Most decisions only change the object. The step follows from that change, in `reactions.ts`.

export const retireFixedJob: Job<{ id: string }> = { name: 'retire_fixed_report' };

// Taking it off the map at once would take its all-clear along.
const FIXED_ON_MAP_MS = DAY_MS;

function revise(
  tx: Transaction,
  user: User,
  before: WholeObject,
  change: Partial<WholeObject>,
): Promise<void> {
  const after = { ...before, ...change, updatedAt: tx.now.toISOString() };
  return reviseObjects(tx, user, [{ before, after }]);
}

/** Sharing is the new owner's to choose, but no crew of the city stops being warned of a hazard. */
async function sharingUnder(
  tx: Transaction,
  owner: Department,
  object: WholeObject,
): Promise<Partial<WholeObject>> {
  if (object.visibility === 'public') return { sharedWith: [] };
  if (!object.isHazard) return { visibility: 'department', sharedWith: [] };
  const viewers = await findDepartments(tx, [object.ownerDeptId, ...object.sharedWith]);
  const kept = viewers.filter(({ id, orgId }) => orgId === owner.orgId && id !== owner.id);
  return { visibility: 'shared', sharedWith: kept.map(({ id }) => id) };
}

async function handOver(
  tx: Transaction,
  user: User,
  object: WholeObject,
  ownerDeptId: string,
): Promise<void> {
  const [department] = await findDepartments(tx, [ownerDeptId]);
  if (department?.orgId !== user.orgId || ownerDeptId === object.ownerDeptId) {
    throw invalid({ departmentId: 'Choose another department of your organization.' });
  }
  const sharing = await sharingUnder(tx, department, object);
  await revise(tx, user, object, { ...sharing, ownerDeptId });
  await alertDispatchers(tx, { ...object, ownerDeptId });
}

async function markFixed(tx: Transaction, user: User, object: WholeObject): Promise<void> {
  const { id, isHazard } = object;
  if (isHazard) await revise(tx, user, object, CLEARED);
  for (const report of await lockReports(tx, [id])) await addSteps(tx, report, ['fixed']);
  if (object.unverified) await revise(tx, user, object, { unverified: false });
  const runAt = new Date(tx.now.getTime() + FIXED_ON_MAP_MS);
  await enqueue(tx, retireFixedJob, { id }, { runAt, key: `retire report ${id}` });
}

function hide(tx: Transaction, user: User, object: WholeObject): Promise<void> {
  if (object.isHazard) {
    throw conflict('still_a_hazard', 'Clear the hazard first, so that people get an all-clear.');
  }
  return removeObjects(tx, user, [object]);
}

function carryOut(
  tx: Transaction,
  user: User,
  object: WholeObject,
  decision: Decision,
): Promise<void> {
  switch (decision.action) {
    case 'verify':
      return revise(tx, user, object, { unverified: false });
    case 'make_hazard':
      return revise(tx, user, object, { unverified: false, isHazard: true, hazardExpiresAt: null });
    case 'hand_over':
      return handOver(tx, user, object, decision.departmentId);
    case 'mark_fixed':
      return markFixed(tx, user, object);
    case 'hide':
      return hide(tx, user, object);
  }
}

async function requireProgress(tx: Transaction, id: string): Promise<ReportProgress> {
  const report = await findReport(tx, id);
  if (!report) throw notFound('report');
  const { ownerDeptId, steps, createdAt } = report;
  return { id, ownerDeptId, steps, createdAt };
}

export async function decideReport(
  tx: Transaction,
  user: User,
  id: string,
  decision: Decision,
): Promise<ReportProgress> {
  const object = await lockForChange(tx, user, id);
  if (!isOpenReport(await requireProgress(tx, id))) {
    throw conflict('report_closed', 'This report is already closed.');
  }
  await carryOut(tx, user, object, decision);
  return requireProgress(tx, id);
}

export async function retireFixed(tx: Transaction, id: string): Promise<void> {
  const [object] = await lockObjects(tx, [id]);
  const report = await findReport(tx, id);
  const isStillFixed = report && latestStepOf(report) === 'fixed';
  if (object && isStillFixed && !object.isHazard) await removeObjects(tx, null, [object]);
}
