import { canDispatch, isStaff } from '@muster/domain/accounts/roles';
import type { StaffUser, User } from '@muster/domain/accounts/user';
import type { TimelineKind } from '@muster/domain/incidents/timeline';
import { toList, type List } from '@muster/domain/input/list';
import {
  buildTask,
  finishedProblem,
  mayEditTask,
  mayMoveTask,
  taskAsSeenBy,
  taskMoveProblem,
} from '@muster/domain/tasks/rules';
import type { NewTask, Task, TaskChange, TaskQuery, TaskState } from '@muster/domain/tasks/task';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { conflict, forbidden, idTaken, notFound } from '../../refusals';
import { requireStaff } from '../auth/permissions';
import { lockForWork } from '../incidents/access';
import { lockLinkable } from '../incidents/links';
import { findSharing } from '../incidents/queries';
import { assignTask, lockAssignee, returnToDispatch } from './assignment';
import { tellAssignee } from './notices';
import { findVisibleTask, insertTask, listVisibleTasks, lockTask } from './queries';
import { publishTask, recordOnTimeline, reviseTask } from './store';

export async function listTasks(db: Queryable, user: User, query: TaskQuery): Promise<List<Task>> {
  if (!isStaff(user)) return toList([], query.limit);
  const tasks = await listVisibleTasks(db, user.departmentId, query);
  const linkedIds = tasks.flatMap((task) => task.objectId ?? []);
  const objects = await findSharing(db, linkedIds);
  const seen = tasks.map((task) => taskAsSeenBy(user.departmentId, task, objects));
  return toList(seen, query.limit);
}

export async function getTask(db: Queryable, user: User, id: string): Promise<Task> {
  const task = await findVisibleTask(db, user.departmentId, id);
  if (!task || !isStaff(user)) throw notFound('task');
  const objects = await findSharing(db, task.objectId ? [task.objectId] : []);
  return taskAsSeenBy(user.departmentId, task, objects);
}

/** Locks the object and the assignee that a write names, and returns the assignee. */
async function lockNamed(
  tx: Transaction,
  user: User,
  input: TaskChange,
): Promise<StaffUser | null> {
  await lockLinkable(tx, user, input.objectId ? [input.objectId] : [], 'objectId');
  return lockAssignee(tx, input.assigneeId);
}

export async function createTask(tx: Transaction, user: User, input: NewTask): Promise<Task> {
  const actor = requireStaff(user);
  const { id = randomUUID(), assigneeId, incidentId, doneAt } = input;
  if (assigneeId && assigneeId !== actor.id && !canDispatch(actor)) {
    throw forbidden('Only a dispatcher can assign a task to someone else.');
  }
  const earlier = await findVisibleTask(tx, actor.departmentId, id);
  if (earlier?.createdBy === actor.id) return getTask(tx, actor, id);

  const assignee = await lockNamed(tx, actor, input);
  const incident = incidentId ? await lockForWork(tx, actor, incidentId) : null;
  if (incident?.state === 'resolved') {
    throw conflict('incident_resolved', 'Reopen this incident to add a task.');
  }

  const task = buildTask({ ...input, id }, actor, tx.now);
  const readerIds = incident?.departmentIds ?? [actor.departmentId];
  if (!(await insertTask(tx, task, readerIds))) throw idTaken();
  await publishTask(tx, task);
  if (assignee) await assignTask(tx, task, { actor, assignee, incident, doneAt });
  else await recordOnTimeline(tx, task, { kind: 'task_created', actor, doneAt });
  return getTask(tx, actor, id);
}

async function editTask(
  tx: Transaction,
  actor: User,
  before: Task,
  change: TaskChange,
): Promise<Task> {
  const { title, dueAt, objectId, doneAt } = { ...before, ...change };
  const isReworded = title !== before.title || dueAt !== before.dueAt;
  if (!isReworded && objectId === before.objectId) return before;
  if (!mayEditTask(actor, before)) {
    throw forbidden('Only its author or a dispatcher can edit a task.');
  }
  const task = await reviseTask(tx, before, { title, dueAt, objectId });
  if (isReworded) await recordOnTimeline(tx, task, { kind: 'task_edited', actor, doneAt });
  return task;
}

function kindOfMove(state: TaskState): TimelineKind {
  if (state === 'cancelled') return 'task_cancelled';
  return state === 'done' ? 'task_done' : 'task_started';
}

async function moveTask(
  tx: Transaction,
  actor: User,
  task: Task,
  { state, doneAt }: { state: TaskState; doneAt?: string },
): Promise<void> {
  const problem = taskMoveProblem(task.state, state);
  if (problem) throw conflict('illegal_move', problem);
  if (!mayMoveTask(actor, task, state)) {
    throw forbidden(
      state === 'cancelled'
        ? 'Only a dispatcher can cancel a task.'
        : 'This task is assigned to someone else.',
    );
  }
  await reviseTask(tx, task, { state });
  await recordOnTimeline(tx, task, { kind: kindOfMove(state), actor, doneAt });
  if (state === 'cancelled') await tellAssignee(tx, actor, task, 'cancelled');
}

export async function changeTask(
  tx: Transaction,
  actor: User,
  id: string,
  change: TaskChange,
): Promise<Task> {
  const { assigneeId, state, doneAt } = change;
  const { incidentId, objectId: seenObjectId } = await getTask(tx, actor, id);
  const assignee = await lockNamed(tx, actor, change);
  const incident = incidentId ? await lockForWork(tx, actor, incidentId) : null;
  const before = await lockTask(tx, id);
  const problem = finishedProblem(before.state);
  if (problem) throw conflict('illegal_move', problem);

  // A link that the actor cannot see reads as null, and sending that back must not remove it.
  const edit = change.objectId === seenObjectId ? { ...change, objectId: before.objectId } : change;
  let task = await editTask(tx, actor, before, edit);
  const isReassigned = assigneeId !== undefined && assigneeId !== task.assigneeId;
  if (isReassigned) {
    if (!canDispatch(actor)) throw forbidden('Only a dispatcher can reassign a task.');
    await tellAssignee(tx, actor, task, 'takenBack');
    task = assignee
      ? await assignTask(tx, task, { actor, assignee, incident, doneAt })
      : await returnToDispatch(tx, actor, task);
  }
  const isMovedAlready = isReassigned && state === task.state;
  if (state && !isMovedAlready) await moveTask(tx, actor, task, { state, doneAt });
  return getTask(tx, actor, id);
}
