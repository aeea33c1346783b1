import { taskRecords } from '@muster/domain/tasks/task';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

/** The user's tasks that they have not started. */
export function useNewTaskCount(): number {
  const { id } = useMe();
  return useRecords(taskRecords).filter(
    ({ assigneeId, state }) => assigneeId === id && state === 'assigned',
  ).length;
}
