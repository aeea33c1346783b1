import type { User } from '@muster/domain/accounts/user';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import type { Transaction } from '../../database/transaction';
import { conflict, invalid } from '../../refusals';
import { partnerIdsOf } from '../agreements/partners';
import { findDepartments } from '../organizations/queries';
import { addTimelineEntry } from '../timeline/store';
import { lockToRun } from './access';
import { tellBroughtIn } from './notices';
import { lockIncidentsBeyond } from './queries';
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
  keptIds: string[],
): Promise<void> {
  for (const id of before.departmentIds.filter((each) => !keptIds.includes(each))) {
    const subject = await nameOf(tx, id);
    await addTimelineEntry(tx, before.id, { kind: 'department_removed', actor, subject });
  }
  await reviseIncident(tx, before, {
    departmentIds: before.departmentIds.filter((id) => keptIds.includes(id)),
    participants: before.participants.filter((person) => keptIds.includes(person.departmentId)),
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
  const keptIds = incident.departmentIds.filter((each) => each !== departmentId);
  await withdraw(tx, user, incident, keptIds);
}

/** Takes former partners off every incident that a department leads, closed ones too. */
export async function withdrawFormerPartners(tx: Transaction, leadDeptId: string): Promise<void> {
  const partnerIds = await partnerIdsOf(tx, leadDeptId);
  for (const incident of await lockIncidentsBeyond(tx, leadDeptId, partnerIds)) {
    await withdraw(tx, null, incident, partnerIds);
  }
}
