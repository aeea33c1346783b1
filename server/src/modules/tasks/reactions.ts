import type { WholeIncident } from '@muster/domain/incidents/incident';
import { isOpenTask } from '@muster/domain/tasks/rules';
import type { Task } from '@muster/domain/tasks/task';
import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { hasLeft, userChanged, type UserRevision } from '../accounts/service';
import { changesReaders, incidentChanged, type IncidentRevision } from '../incidents/store';
import { objectsChanged } from '../objects/store';
import { returnToDispatch } from './assignment';
import { tellAssignee } from './notices';
import {
  lockTasksLinkedTo,
  lockTasksOfAssignee,
  lockTasksOfIncident,
  updateReaders,
} from './queries';
import { archiveTaskJob, archiveTasks, publishTask, recordOnTimeline, reviseTask } from './store';

/** No task stays open on a closed incident, or with someone who is no longer on it. */
async function settleOpenTask(tx: Transaction, task: Task, incident: WholeIncident): Promise<void> {
  if (incident.state === 'closed') {
    await reviseTask(tx, task, { state: 'cancelled' });
    await recordOnTimeline(tx, task, { kind: 'task_cancelled', actor: null });
    return tellAssignee(tx, null, task, 'cancelled');
  }
  const owned = incident.departmentIds.includes(task.departmentId)
    ? task
    : await reviseTask(tx, task, { departmentId: incident.leadDeptId });
  if (owned.assigneeId && !incident.participantIds.includes(owned.assigneeId)) {
    await returnToDispatch(tx, null, owned);
  }
}

async function followIncident(tx: Transaction, revision: IncidentRevision): Promise<void> {
  const incident = revision.after;
  if (changesReaders(revision)) await updateReaders(tx, incident.id, incident.departmentIds);
  const tasks = await lockTasksOfIncident(tx, incident.id);
  const ids = tasks.map(({ id }) => id);
  if (incident.archived) return archiveTasks(tx, ids);

  if (changesReaders(revision)) for (const task of tasks) await publishTask(tx, task);
  for (const task of tasks.filter(isOpenTask)) await settleOpenTask(tx, task, incident);
}

async function followAssignee(tx: Transaction, revision: UserRevision): Promise<void> {
  const { before, after } = revision;
  const isGone = hasLeft(revision);
  if (!isGone && after.displayName === before.displayName) return;
  for (const task of (await lockTasksOfAssignee(tx, after.id)).filter(isOpenTask)) {
    if (isGone) await returnToDispatch(tx, null, task);
    else await reviseTask(tx, task, { assigneeName: after.displayName });
  }
}

export function keepTasksInStep({ db, jobs, reactions }: Context): void {
  jobs.handle(archiveTaskJob, ({ id }) => db.transaction((tx) => archiveTasks(tx, [id])));
  reactions.on(incidentChanged, followIncident);
  reactions.on(userChanged, followAssignee);
  reactions.on(objectsChanged, async (tx, { linkableIds }) => {
    if (linkableIds.length === 0) return;
    for (const task of await lockTasksLinkedTo(tx, linkableIds)) await publishTask(tx, task);
  });
}
