import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { LinkIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/configs/translations';
import { TaskRow } from '@/modules/tasks/components/TaskRow';
import { HazardReach } from '@/modules/warnings/components/HazardReach';
import { useIncidentActions } from '../../hooks/useIncidentActions';
import { useIncidentTasks, useLinkedObjects } from '../../hooks/useIncidentParts';
import { useMayRun } from '../../hooks/useIncidentRights';
import type { TabProps } from '../../tabs';
import { ObjectPicker } from '../ObjectPicker';
import { RollCallBanner } from '../rollCall/RollCallBanner';
import { EndBanner } from './EndBanner';
import { LinkedObjectRow } from './LinkedObjectRow';

const TASKS_SHOWN = 4;

export function OverviewTab({ incident, header, onOpenTab }: TabProps): ReactElement {
  const tasks = useIncidentTasks(incident.id);
  const objects = useLinkedObjects(incident);
  const hazards = objects.filter(({ isHazard }) => isHazard);
  const mayRun = useMayRun(incident);
  const actions = useIncidentActions(incident.id);
  const [isLinking, setLinking] = useState(false);
  const link = { label: t('incidents.links.add'), onPress: () => setLinking(true) };

  const aboveObjects = (
    <>
      {header}
      <Group inset>
        <EndBanner incident={incident} />
        <RollCallBanner incident={incident} onShow={() => onOpenTab('people')} />
        {hazards.map(({ id }) => (
          <HazardReach key={id} objectId={id} />
        ))}
      </Group>
      {tasks.slice(0, TASKS_SHOWN).map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {tasks.length > TASKS_SHOWN && (
        <Row
          title={t('tasks.seeAll', { count: tasks.length })}
          onPress={() => onOpenTab('tasks')}
        />
      )}
      <SectionTitle inset title={t('incidents.links.title')} action={mayRun ? link : undefined} />
    </>
  );

  return (
    <>
      <List
        items={objects}
        header={aboveObjects}
        empty={{
          icon: LinkIcon,
          title: t('incidents.links.none'),
          message: t('incidents.links.noneMessage'),
        }}
        renderItem={(object) => <LinkedObjectRow incident={incident} object={object} />}
      />
      {isLinking && (
        <ObjectPicker
          near={incident}
          exceptIds={incident.objectIds}
          onPick={(id) => actions.add('objects', id)}
          onClose={() => setLinking(false)}
        />
      )}
    </>
  );
}
