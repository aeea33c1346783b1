import type { Task } from '@muster/domain/tasks/task';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { CheckSquareIcon } from '@/components/ui/icons';
import type { FetchedList } from '@/hooks/useFetchedList';
import { TaskRow } from './TaskRow';

interface Props extends Partial<FetchedList<Task>> {
  items: Task[];
  emptyTitle: string;
  emptyMessage?: string;
  header?: ReactElement;
  namesIncident?: boolean;
}

export function TaskList({
  emptyTitle,
  emptyMessage,
  namesIncident,
  ...list
}: Props): ReactElement {
  return (
    <List
      {...list}
      empty={{ icon: CheckSquareIcon, title: emptyTitle, message: emptyMessage }}
      renderItem={(task) => <TaskRow task={task} namesIncident={namesIncident} />}
    />
  );
}
