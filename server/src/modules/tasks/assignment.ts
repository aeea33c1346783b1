import type { StaffUser, User } from '@muster/domain/accounts/user';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import { assignmentTo } from '@muster/domain/tasks/rules';
import type { Task } from '@muster/domain/tasks/task';
import type { Transaction } from '../../database/transaction';
import { invalid, type Refusal } from '../../refusals';
import { lockActiveMember } from '../accounts/queries';
import { admit, isKnownTo } from '../incidents/participants';
import { activate } from '../incidents/states';
import { tellAssignee, tellDispatch } from './notices';
import { recordOnTimeline, reviseTask } from './store';

interface Assignment {
  actor: User;
  assignee: StaffUser;
  incident: WholeIncident | null;
  doneAt?: string;
}

function notAssignable(): Refusal {
  return invalid({
    assigneeId: 'Choose an active member. Without an incident, they must be in your department.',
  });
}

export async function lockAssignee(tx: Transaction, id?: string | null): Promise<StaffUser | null> {
  if (!id) return null;
  const member = await lockActiveMember(tx, id);
  if (!member) throw notAssignable();
  return member;
}

export async function assignTask(
  tx: Transaction,
  before: Task,
  { actor, assignee, incident, doneAt }: Assignment,
): Promise<Task> {
  const isAssignable = incident
    ? isKnownTo(actor, assignee, incident)
    : assignee.departmentId === before.departmentId;
  if (!isAssignable) throw notAssignable();

  const joined = incident && (await admit(tx, actor, incident, assignee));
  const task = await reviseTask(tx, before, assignmentTo(assignee));
  await recordOnTimeline(tx, task, {
    kind: 'task_assigned',
    actor,
    value: task.assigneeName,
    namedId: task.assigneeId,
    doneAt,
  });
  if (joined?.state === 'open') await activate(tx, joined);

  await tellAssignee(tx, actor, task, 'assigned');
  return task;
}

/** Without an actor it follows from someone's leaving, so no dispatcher knows of it yet. */
export async function returnToDispatch(
  tx: Transaction,
  actor: User | null,
  task: Task,
): Promise<Task> {
  await recordOnTimeline(tx, task, {
    kind: 'task_unassigned',
    actor,
    value: task.assigneeName,
    namedId: task.assigneeId,
  });
  if (!actor) await tellDispatch(tx, task);
  return reviseTask(tx, task, assignmentTo(null));
}
