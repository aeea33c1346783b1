import { isOverdue } from '@muster/domain/tasks/rules';
import { taskStateSchema, type Task } from '@muster/domain/tasks/task';
import { useState, type ReactElement } from 'react';
import {
  passesFilter,
  SortAndFilter,
  type FilterGroup,
  type Filters,
} from '@/components/layouts/SortAndFilter';
import { t } from '@/configs/translations';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { useNow } from '@/hooks/useNow';
import { sortTasks, TASK_SORTS, type TaskSort } from '../sortTasks';
import { TaskList } from './TaskList';

type FilterKey = 'state' | 'due';

function filterGroups(): FilterGroup<FilterKey>[] {
  const states = taskStateSchema.options.map((value) => ({
    value,
    label: t(`tasks.states.${value}`),
  }));
  return [
    { key: 'state', label: t('tasks.state'), options: states },
    {
      key: 'due',
      label: t('tasks.fields.due'),
      options: [{ value: 'overdue', label: t('tasks.overdue') }],
    },
  ];
}

interface Props {
  tasks: Task[];
  emptyTitle: string;
  namesIncident: boolean;
}

export function SortedTasks({ tasks, emptyTitle, namesIncident }: Props): ReactElement {
  const now = useNow();
  const isLoading = useIsFirstSync();
  const [sort, setSort] = useState<TaskSort>('due');
  const [filters, setFilters] = useState<Filters<FilterKey>>({});
  const shown = tasks.filter(
    (task) =>
      passesFilter(filters.state, task.state) &&
      passesFilter(filters.due, isOverdue(task, now) ? 'overdue' : 'onTime'),
  );

  return (
    <>
      {tasks.length > 0 && (
        <SortAndFilter
          summary={t('tasks.count', { count: shown.length })}
          sorts={TASK_SORTS.map((value) => ({ value, label: t(`tasks.sorts.${value}`) }))}
          sort={sort}
          onSort={setSort}
          groups={filterGroups()}
          filters={filters}
          onFilter={setFilters}
        />
      )}
      <TaskList
        items={sortTasks(shown, sort)}
        isLoading={isLoading}
        namesIncident={namesIncident}
        emptyTitle={tasks.length > 0 ? t('tasks.noMatch') : emptyTitle}
        emptyMessage={tasks.length > 0 ? undefined : t('tasks.noneMessage')}
      />
    </>
  );
}
