import { limits } from '@muster/domain/limits';
import { isOpenTask, taskViews } from '@muster/domain/tasks/rules';
import { taskRecords, type Task } from '@muster/domain/tasks/task';
import type { Transaction } from '../../database/transaction';
import { enqueue, type Job } from '../../jobs';
import { publish, unpublish } from '../feed/publish';
import { findSharing } from '../incidents/queries';
import { addTimelineEntry, type TimelineEvent } from '../timeline/store';
import { findReaderIds, markArchived, updateTask } from './queries';

/** A task of an incident needs no such job: it leaves phones with its incident. */
export const archiveTaskJob: Job<{ id: string }> = { name: 'archive_task' };

export async function publishTask(tx: Transaction, task: Task): Promise<void> {
  const objects = await findSharing(tx, task.objectId ? [task.objectId] : []);
  const views = taskViews(task, await findReaderIds(tx, task.id), objects);
  await publish(tx, taskRecords, [{ id: task.id, views }]);
}

export async function reviseTask(
  tx: Transaction,
  before: Task,
  change: Partial<Task>,
): Promise<Task> {
  const after = { ...before, ...change, updatedAt: tx.now.toISOString() };
  await updateTask(tx, after);
  await publishTask(tx, after);
  if (!after.incidentId && !isOpenTask(after)) {
    const runAt = new Date(tx.now.getTime() + limits.finishedWorkOnPhoneMs);
    await enqueue(tx, archiveTaskJob, { id: after.id }, { runAt });
  }
  return after;
}

export async function recordOnTimeline(
  tx: Transaction,
  { incidentId, title }: Task,
  event: TimelineEvent,
): Promise<void> {
  if (incidentId) await addTimelineEntry(tx, incidentId, { ...event, subject: title });
}

export async function archiveTasks(tx: Transaction, ids: string[]): Promise<void> {
  await markArchived(tx, ids);
  await unpublish(tx, taskRecords, ids);
}
