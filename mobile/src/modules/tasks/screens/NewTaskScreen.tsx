import { canDispatch, isStaff } from '@muster/domain/accounts/roles';
import type { StaffUser } from '@muster/domain/accounts/user';
import { incidentRecords } from '@muster/domain/incidents/incident';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useColleagues } from '@/modules/incidents/hooks/useColleagues';
import type { Write } from '@/store/outbox/write';
import { AssigneeField, IncidentField } from '../components/AssignmentFields';
import { DueField, ObjectField, TitleField } from '../components/TaskFields';
import { useTaskForm, type TaskValues } from '../hooks/useTaskForm';
import { addTask } from '../writes';

function NewTask({ me }: { me: StaffUser }): ReactElement {
  const { device } = useServices();
  const { incidentId = null, objectId = null } = useLocalSearchParams<{
    incidentId?: string;
    objectId?: string;
  }>();
  const incidents = useRecords(incidentRecords);
  const colleaguesOn = useColleagues();
  const [id] = useState(() => device.randomId());

  function toWrite(values: TaskValues): Write {
    const incident = incidents.find((each) => each.id === values.incidentId);
    const assignee = colleaguesOn(incident).find((person) => person.id === values.assigneeId);
    return addTask({ ...values, id }, me, assignee ?? null);
  }

  const assigneeId = canDispatch(me) ? null : me.id;
  const blank = { title: '', incidentId, objectId, assigneeId, dueAt: null };
  const { control, isSaving, submit } = useTaskForm(blank, toWrite);

  return (
    <Screen
      kind="form"
      title={t('tasks.new')}
      footer={<Button grow label={t('tasks.save')} busy={isSaving} onPress={submit} />}
    >
      <TitleField control={control} />
      <IncidentField control={control} />
      <AssigneeField control={control} />
      <DueField control={control} />
      <ObjectField control={control} />
    </Screen>
  );
}

export function NewTaskScreen(): ReactElement {
  const me = useMe();
  return isStaff(me) ? <NewTask me={me} /> : <NotFoundScreen />;
}
