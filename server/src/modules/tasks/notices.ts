import type { User } from '@muster/domain/accounts/user';
import { audience, type Audience } from '@muster/domain/sync/audience';
import type { Task } from '@muster/domain/tasks/task';
import type { Transaction } from '../../database/transaction';
import { raiseAlert } from '../alerts/service';
import { taskHeadings } from './wording';

type News = keyof typeof taskHeadings;

function tell(tx: Transaction, to: Audience, task: Task, news: News): Promise<void> {
  const { en, es } = taskHeadings[news];
  return raiseAlert(tx, {
    kind: 'task',
    to: [to],
    text: { en: { title: en, body: task.title }, es: { title: es, body: task.title } },
    // A department that leaves an incident loses the alerts that refer to it.
    refId: task.incidentId ?? task.id,
    refKind: task.incidentId ? 'incident' : 'task',
    link: `/tasks/${task.id}`,
  });
}

/** Nobody is told of what they did themselves. */
export async function tellAssignee(
  tx: Transaction,
  actor: User | null,
  task: Task,
  news: News,
): Promise<void> {
  if (!task.assigneeId || task.assigneeId === actor?.id) return;
  await tell(tx, audience.user(task.assigneeId), task, news);
}

export function tellDispatch(tx: Transaction, task: Task): Promise<void> {
  return tell(tx, audience.dispatchers(task.departmentId), task, 'returned');
}
