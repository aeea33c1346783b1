import { canDispatch, type Viewer } from '../accounts/roles';
import { isSeenBy, type ObjectSharing } from '../incidents/access';
import type { Participant } from '../incidents/incident';
import { audience, type View } from '../sync/audience';
import type { NewTask, Task, TaskState } from './task';

export function isOpenTask({ state }: Task): boolean {
  return state !== 'done' && state !== 'cancelled';
}

export function isOverdue(task: Task, now: number): boolean {
  return isOpenTask(task) && task.dueAt !== null && Date.parse(task.dueAt) < now;
}

/** Why a task in this state can no longer be changed, or null while it can. */
export function finishedProblem(state: TaskState): string | null {
  if (state === 'done') return 'This task is already done.';
  return state === 'cancelled' ? 'This task was cancelled.' : null;
}

/** Why a task cannot make this move, or null when it can. */
export function taskMoveProblem(from: TaskState, to: TaskState): string | null {
  const finished = finishedProblem(from);
  if (finished) return finished;
  switch (to) {
    case 'new':
      return 'A task goes back to dispatch when its assignee is removed.';
    case 'assigned':
      return 'A task becomes assigned when it is given to someone.';
    case 'in_progress':
      if (from === 'new') return 'Assign this task before starting it.';
      return from === 'in_progress' ? 'This task is already in progress.' : null;
    case 'done':
      return from === 'in_progress' ? null : 'Start this task before marking it done.';
    case 'cancelled':
      return null;
  }
}

export function mayMoveTask(viewer: Viewer, task: Task, to: TaskState): boolean {
  return to === 'cancelled' ? canDispatch(viewer) : task.assigneeId === viewer.id;
}

export type ForwardMove = 'in_progress' | 'done';

/** The one move that a task's assignee can make now. */
export function nextMoveOf(viewer: Viewer, { assigneeId, state }: Task): ForwardMove | null {
  if (assigneeId !== viewer.id) return null;
  if (state === 'assigned') return 'in_progress';
  return state === 'in_progress' ? 'done' : null;
}

export function mayEditTask(viewer: Viewer, task: Task): boolean {
  return canDispatch(viewer) || task.createdBy === viewer.id;
}

/** The fields that change when a task is given to someone, or goes back to dispatch. */
export function assignmentTo(assignee: Participant | null): Partial<Task> {
  if (!assignee) return { state: 'new', assigneeId: null, assigneeName: null };
  const { id, displayName, departmentId } = assignee;
  return { state: 'assigned', assigneeId: id, assigneeName: displayName, departmentId };
}

/** The task before anyone is assigned. */
export function buildTask(input: NewTask & { id: string }, author: Participant, now: Date): Task {
  return {
    id: input.id,
    title: input.title,
    incidentId: input.incidentId ?? null,
    objectId: input.objectId ?? null,
    dueAt: input.dueAt ?? null,
    departmentId: author.departmentId,
    assigneeId: null,
    assigneeName: null,
    state: 'new',
    createdBy: author.id,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** A department that cannot see the linked object gets the task without its link. */
export function taskAsSeenBy(departmentId: string, task: Task, objects: ObjectSharing[]): Task {
  const object = objects.find(({ id }) => id === task.objectId);
  return object && isSeenBy(departmentId, object) ? task : { ...task, objectId: null };
}

export function taskViews(
  task: Task,
  departmentIds: string[],
  objects: ObjectSharing[],
): View<Task>[] {
  return departmentIds.map((departmentId) => ({
    audiences: [audience.department(departmentId)],
    record: taskAsSeenBy(departmentId, task, objects),
  }));
}
