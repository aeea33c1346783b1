import type { NewIncident, WholeIncident } from '@muster/domain/incidents/incident';
import type { TimelineEntry } from '@muster/domain/incidents/timeline';
import type { NewTask, Task } from '@muster/domain/tasks/task';
import { metresAway } from './builders';
import type { Caller } from './caller';
import type { World } from './world';

/** Led by Fire, with Fire dispatch in command. */
export function openIncident(
  world: World,
  changes: Partial<NewIncident> = {},
): Promise<WholeIncident> {
  const incident = { title: 'Gas main strike on Mill Street', severity: 1, ...metresAway(0) };
  return world.fireDispatch.post('/incidents', { ...incident, ...changes });
}

/** Given to Engine 4, unless told otherwise. */
export function assignTask(world: World, changes: Partial<NewTask> = {}): Promise<Task> {
  const task = { title: 'Close Mill Street', assigneeId: world.engine4.id };
  return world.fireDispatch.post('/tasks', { ...task, ...changes });
}

/** An incident of Fire's on which Patrol 12, and so Police, has a task. */
export async function activeIncident(
  world: World,
  changes: Partial<NewIncident> = {},
): Promise<{ id: string; path: string; task: Task }> {
  const { id } = await openIncident(world, changes);
  const task = await assignTask(world, { incidentId: id, assigneeId: world.patrol12.id });
  return { id, path: `/incidents/${id}`, task };
}

export async function timelineOf(caller: Caller, incidentId: string): Promise<TimelineEntry[]> {
  return (await caller.get(`/incidents/${incidentId}/timeline`)).items;
}
