import { isOpenTask } from '@muster/domain/tasks/rules';
import type { Task } from '@muster/domain/tasks/task';

const dueTimeOf = ({ dueAt }: Task): number =>
  dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;

const comparisons = {
  due: (a, b) => dueTimeOf(a) - dueTimeOf(b),
  newest: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  assignee: (a, b) => (a.assigneeName ?? '').localeCompare(b.assigneeName ?? ''),
} satisfies Record<string, (a: Task, b: Task) => number>;

export type TaskSort = keyof typeof comparisons;
export const TASK_SORTS = Object.keys(comparisons) as TaskSort[];

/** Open tasks always come before finished ones. */
export function sortTasks<Item extends Task>(tasks: Item[], sort: TaskSort): Item[] {
  return [...tasks].sort(
    (a, b) =>
      Number(isOpenTask(b)) - Number(isOpenTask(a)) ||
      comparisons[sort](a, b) ||
      comparisons.newest(a, b),
  );
}
