import type { User } from '@muster/domain/accounts/user';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import type { Transaction } from '../../database/transaction';
import { conflict, invalid } from '../../refusals';
import { partnerIdsOf, type Parting } from '../agreements/partners';
import { findDepartments } from '../organizations/queries';
import { addTimelineEntry } from '../timeline/store';
import { lockToRun } from './access';
import { tellBroughtIn } from './notices';
import { lockIncidentsSharedUnder } from './queries';
import { reviseIncident } from './store';

async function nameOf(tx: Transaction, departmentId: string): Promise<string | undefined> {
  const [department] = await findDepartments(tx, [departmentId]);
  return department?.name;
}

export async function bringIn(
  tx: Transaction,
  actor: User,
  before: WholeIncident,
  departmentId: string,
): Promise<WholeIncident> {
  if (before.departmentIds.includes(departmentId)) return before;
  if (!(await partnerIdsOf(tx, before.leadDeptId)).includes(departmentId)) {
    throw invalid({
      departmentIds: 'Another jurisdiction needs a sharing agreement with the lead department.',
    });
  }
  const subject = await nameOf(tx, departmentId);
  await addTimelineEntry(tx, before.id, { kind: 'department_added', actor, subject });
  await tellBroughtIn(tx, before, departmentId);
  return reviseIncident(tx, before, { departmentIds: [...before.departmentIds, departmentId] });
}

async function withdraw(
  tx: Transaction,
  actor: User | null,
  before: WholeIncident,
  departmentId: string,
): Promise<void> {
  if (!before.departmentIds.includes(departmentId)) return;
  const subject = await nameOf(tx, departmentId);
  await addTimelineEntry(tx, before.id, { kind: 'department_removed', actor, subject });
  await reviseIncident(tx, before, {
    departmentIds: before.departmentIds.filter((id) => id !== departmentId),
    participants: before.participants.filter((person) => person.departmentId !== departmentId),
  });
}

export async function addDepartment(
  tx: Transaction,
  user: User,
  id: string,
  departmentId: string,
): Promise<void> {
  await bringIn(tx, user, await lockToRun(tx, user, id), departmentId);
}

export async function removeDepartment(
  tx: Transaction,
  user: User,
  id: string,
  departmentId: string,
): Promise<void> {
  const incident = await lockToRun(tx, user, id);
  if (departmentId === incident.leadDeptId) {
    throw conflict('lead_department', 'The lead department stays on its incident.');
  }
  await withdraw(tx, user, incident, departmentId);
}

/** Takes a former partner off every incident that a department leads, closed ones too. */
export async function withdrawFormerPartner(tx: Transaction, parting: Parting): Promise<void> {
  for (const incident of await lockIncidentsSharedUnder(tx, parting)) {
    await withdraw(tx, null, incident, parting.formerPartnerId);
  }
}
