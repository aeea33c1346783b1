import { canDispatch, isStaff } from '@muster/domain/accounts/roles';
import { takesPart } from '@muster/domain/incidents/access';
import { incidentRecords } from '@muster/domain/incidents/incident';
import { taskRecords, type Task } from '@muster/domain/tasks/task';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { UnderlinedTabs } from '@/components/layouts/UnderlinedTabs';
import { SelectField } from '@/components/ui/SelectField';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { incidentOptions } from '@/modules/incidents/labels';
import { SortedTasks } from '../components/SortedTasks';

const SCOPES = ['mine', 'department', 'incident'] as const;
type Scope = (typeof SCOPES)[number];

export function TasksScreen(): ReactElement {
  const me = useMe();
  const tasks = useRecords(taskRecords);
  const incidents = useRecords(incidentRecords).filter(
    (each) => each.state !== 'closed' && takesPart(me, each),
  );
  const [scope, setScope] = useState<Scope>(canDispatch(me) ? 'department' : 'mine');
  const [chosenId, setChosenId] = useState<string>();
  if (!isStaff(me)) return <NotFoundScreen />;

  const options = scope === 'incident' ? incidentOptions(incidents) : [];
  const incidentId = (options.find(({ value }) => value === chosenId) ?? options[0])?.value;
  const isInScope: Record<Scope, (task: Task) => boolean> = {
    mine: (task) => task.assigneeId === me.id,
    department: (task) => task.departmentId === me.departmentId,
    incident: (task) => task.incidentId === incidentId,
  };
  const newTaskRoute = incidentId ? `/tasks/new?incidentId=${incidentId}` : '/tasks/new';

  return (
    <Screen
      kind="tab"
      body="fixed"
      title={t('tasks.title')}
      add={{ label: t('tasks.new'), onPress: () => router.push(newTaskRoute) }}
      top={
        <UnderlinedTabs
          options={SCOPES.map((value) => ({ value, label: t(`tasks.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      }
    >
      {options.length > 0 && (
        <Group inset>
          <SelectField
            label={t('tasks.ofIncident')}
            options={options}
            value={incidentId}
            onChange={setChosenId}
          />
        </Group>
      )}
      <SortedTasks
        tasks={tasks.filter(isInScope[scope])}
        namesIncident={scope !== 'incident'}
        emptyTitle={
          scope === 'incident' && !incidentId ? t('tasks.noIncident') : t(`tasks.none.${scope}`)
        }
      />
    </Screen>
  );
}
