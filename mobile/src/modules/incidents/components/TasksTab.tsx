import type { Task } from '@muster/domain/tasks/task';
import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { useFetchedList } from '@/hooks/useFetchedList';
import { TaskList } from '@/modules/tasks/components/TaskList';
import { useIncidentTasks } from '../hooks/useIncidentParts';
import type { TabProps } from '../tabs';

function FetchedTasks({ incident, header }: TabProps): ReactElement {
  const tasks = useFetchedList<Task>(`/tasks?incidentId=${incident.id}`);
  return <TaskList {...tasks} header={header} emptyTitle={t('tasks.none.incident')} />;
}

export function TasksTab(props: TabProps): ReactElement {
  const tasks = useIncidentTasks(props.incident.id);
  if (props.incident.archived) return <FetchedTasks {...props} />;
  return <TaskList items={tasks} header={props.header} emptyTitle={t('tasks.none.incident')} />;
}
