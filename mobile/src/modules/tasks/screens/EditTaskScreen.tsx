import { mayEditTask } from '@muster/domain/tasks/rules';
import { taskRecords, type Task } from '@muster/domain/tasks/task';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { RecordLoader } from '@/components/layouts/RecordLoader';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { changedFields } from '@/utils/changedFields';
import { DueField, ObjectField, TitleField } from '../components/TaskFields';
import { useTaskForm, type TaskValues } from '../hooks/useTaskForm';
import { editTask } from '../writes';

function EditTask({ task }: { task: Task }): ReactElement {
  const me = useMe();
  const [before] = useState<TaskValues>(task);
  const { control, isSaving, submit } = useTaskForm(before, (values) =>
    editTask(task, changedFields(before, values)),
  );
  if (!mayEditTask(me, task)) return <NotFoundScreen />;
  return (
    <Screen
      kind="form"
      title={t('tasks.edit')}
      footer={<Button grow label={t('tasks.save')} busy={isSaving} onPress={submit} />}
    >
      <TitleField control={control} />
      <DueField control={control} />
      <ObjectField control={control} />
    </Screen>
  );
}

export function EditTaskScreen(): ReactElement {
  return (
    <RecordLoader kind={taskRecords} path="/tasks" title={t('tasks.edit')}>
      {(task) => <EditTask task={task} />}
    </RecordLoader>
  );
}
