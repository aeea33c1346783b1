import { incidentRecords } from '@muster/domain/incidents/incident';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { isOpenTask } from '@muster/domain/tasks/rules';
import { taskRecords } from '@muster/domain/tasks/task';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/configs/translations';
import { useRecords } from '@/hooks/useRecords';
import { TaskRow } from '@/modules/tasks/components/TaskRow';
import { IncidentRow } from './IncidentRow';

/** The incidents and open tasks that link an object, as rows from edge to edge. */
export function ObjectWork({ object: { id } }: { object: MapObject }): ReactElement | null {
  const incidents = useRecords(incidentRecords).filter(
    ({ state, objectIds }) => state !== 'closed' && objectIds?.includes(id),
  );
  const tasks = useRecords(taskRecords).filter((task) => task.objectId === id && isOpenTask(task));
  if (incidents.length + tasks.length === 0) return null;
  return (
    <View>
      <SectionTitle inset title={t('incidents.objectWork')} />
      {incidents.map((incident) => (
        <IncidentRow key={incident.id} incident={incident} />
      ))}
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </View>
  );
}
