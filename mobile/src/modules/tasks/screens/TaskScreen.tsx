import { canDispatch } from '@muster/domain/accounts/roles';
import { isOpenTask, mayEditTask, nextMoveOf } from '@muster/domain/tasks/rules';
import { taskRecords, type Task } from '@muster/domain/tasks/task';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { RecordLoader } from '@/components/layouts/RecordLoader';
import { Screen } from '@/components/layouts/Screen';
import { FactRow } from '@/components/ui/FactRow';
import { Pill, PillRow } from '@/components/ui/Pill';
import { RecordTitle } from '@/components/ui/RecordTitle';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { IncidentRow } from '@/modules/incidents/components/IncidentRow';
import { ObjectRow } from '@/modules/objects/components/ObjectRow';
import type { Local } from '@/store/records';
import { formatMoment } from '@/utils/formatTime';
import { MoveButton } from '../components/MoveButton';
import { ReassignButton } from '../components/ReassignButton';
import { TaskMenu } from '../components/TaskMenu';
import { useTaskLinks } from '../hooks/useTaskLinks';
import { marksOf, statePillOf } from '../pills';

function TaskDetail({ task }: { task: Local<Task> }): ReactElement {
  const me = useMe();
  const now = useNow();
  const nameOf = useDepartmentName();
  const { incident, object } = useTaskLinks(task);
  const move = nextMoveOf(me, task);
  const mayReassign = isOpenTask(task) && canDispatch(me);

  const buttons = (
    <>
      {mayReassign && <ReassignButton task={task} />}
      {move && <MoveButton isMain task={task} to={move} />}
    </>
  );
  return (
    <Screen
      body="rows"
      title={t('tasks.one')}
      actions={isOpenTask(task) && mayEditTask(me, task) && <TaskMenu task={task} />}
      footer={(mayReassign || move) && buttons}
    >
      <Group inset>
        <RecordTitle title={task.title} role="heading" />
        <PillRow>
          {[statePillOf(task), ...marksOf(task, now)].map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </PillRow>
        <View>
          <FactRow
            label={t('tasks.fields.assignee')}
            value={task.assigneeName ?? t('tasks.form.none')}
          />
          <FactRow label={t('tasks.fields.department')} value={nameOf(task.departmentId)} />
          {task.dueAt !== null && (
            <FactRow label={t('tasks.fields.due')} value={formatMoment(task.dueAt)} />
          )}
          <FactRow label={t('tasks.fields.created')} value={formatMoment(task.createdAt)} />
          <FactRow label={t('tasks.fields.updated')} value={formatMoment(task.updatedAt)} />
        </View>
      </Group>
      {object && (
        <>
          <SectionTitle inset title={t('tasks.linkedObject')} />
          <ObjectRow object={object} />
        </>
      )}
      {incident && (
        <>
          <SectionTitle inset title={t('tasks.fields.incident')} />
          <IncidentRow incident={incident} />
        </>
      )}
    </Screen>
  );
}

export function TaskScreen(): ReactElement {
  return (
    <RecordLoader kind={taskRecords} path="/tasks" title={t('tasks.one')}>
      {(task) => <TaskDetail task={task} />}
    </RecordLoader>
  );
}
