import type { Participant } from '@muster/domain/incidents/incident';
import { assignmentTo, buildTask } from '@muster/domain/tasks/rules';
import { taskRecords, type NewTask, type Task, type TaskChange } from '@muster/domain/tasks/task';
import { t } from '@/configs/translations';
import { effect, type Write } from '@/store/outbox/write';

export function addTask(
  input: NewTask & { id: string },
  author: Participant,
  assignee: Participant | null,
): Write {
  const now = new Date();
  const task = { ...buildTask(input, author, now), ...assignmentTo(assignee) };
  const body = { ...input, assigneeId: task.assigneeId, doneAt: now.toISOString() };
  return {
    label: t('tasks.writes.add', { title: task.title }),
    text: task.title,
    subjectId: task.id,
    needs: task.objectId ? [task.objectId] : [],
    request: { via: 'http', method: 'POST', path: '/tasks', body },
    effects: [effect.add(taskRecords, task)],
  };
}

function changeTask(
  { id }: Task,
  label: string,
  change: TaskChange,
  shown: Partial<Task> = change,
): Write {
  const body = { ...change, doneAt: new Date().toISOString() };
  return {
    label,
    text: change.title,
    subjectId: id,
    needs: change.objectId ? [change.objectId] : [],
    request: { via: 'http', method: 'PATCH', path: `/tasks/${id}`, body },
    effects: [effect.change(taskRecords, id, shown)],
  };
}

export function editTask(task: Task, change: TaskChange): Write {
  return changeTask(task, t('tasks.writes.edit', { title: task.title }), change);
}

export function moveTask(task: Task, state: 'in_progress' | 'done' | 'cancelled'): Write {
  return changeTask(task, t(`tasks.writes.${state}`, { title: task.title }), { state });
}

export function reassignTask(task: Task, assignee: Participant | null): Write {
  const label = t('tasks.writes.assign', { title: task.title });
  return changeTask(task, label, { assigneeId: assignee?.id ?? null }, assignmentTo(assignee));
}
