import type { WholeIncident } from '@muster/domain/incidents/incident';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayChangeObject } from '@muster/domain/objects/visibility';
import { isOpenTask } from '@muster/domain/tasks/rules';
import { useState, type ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CheckSquareIcon, WarningIcon } from '@/components/ui/icons';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { toggled } from '@/utils/toggled';
import { useIncidentTasks, useLinkedObjects } from '../../hooks/useIncidentParts';

function OthersHazard({
  hazard: { title, source, ownerDeptId },
}: {
  hazard: MapObject;
}): ReactElement {
  const department = useDepartmentName()(ownerDeptId);
  const message =
    source === 'connector'
      ? t('incidents.resolveFeedHazard', { title })
      : t('incidents.resolveOthersHazard', { title, department });
  return <Banner tone="pending" icon={WarningIcon} message={message} />;
}

interface Props {
  incident: WholeIncident;
  onClose: () => void;
}

export function ResolveDrawer({ incident, onClose }: Props): ReactElement {
  const me = useMe();
  const openTasks = useIncidentTasks(incident.id).filter(isOpenTask);
  const hazards = useLinkedObjects(incident).filter(({ isHazard }) => isHazard);
  const [cancelsTasks, setCancelsTasks] = useState(false);
  const [clearedIds, setClearedIds] = useState<string[]>([]);

  // Resolving comes last, so that after a failure this drawer is still there to try again.
  const resolving = useOnlineAction(async (api) => {
    for (const id of clearedIds) await api.patch(`/objects/${id}`, { isHazard: false });
    for (const { id } of cancelsTasks ? openTasks : [])
      await api.patch(`/tasks/${id}`, { state: 'cancelled' });
    await api.patch(`/incidents/${incident.id}`, { state: 'resolved' });
  });

  return (
    <Drawer
      title={t('incidents.resolveTitle', { title: incident.title })}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('incidents.resolve')}
          busy={resolving.isPending}
          onPress={resolving.mutate}
        />
      }
    >
      <Text color="muted">{t('incidents.resolveMessage')}</Text>
      {openTasks.length > 0 && (
        <SwitchRow
          icon={CheckSquareIcon}
          title={t('incidents.resolveOpenTasks', { count: openTasks.length })}
          detail={t('incidents.resolveOpenTasksDetail')}
          value={cancelsTasks}
          onChange={setCancelsTasks}
        />
      )}
      {hazards.map((hazard) =>
        mayChangeObject(me, hazard) ? (
          <SwitchRow
            key={hazard.id}
            icon={WarningIcon}
            iconColor="danger"
            title={t('incidents.resolveHazard', { title: hazard.title })}
            detail={t('incidents.resolveHazardDetail')}
            value={clearedIds.includes(hazard.id)}
            onChange={() => setClearedIds(toggled(clearedIds, hazard.id))}
          />
        ) : (
          <OthersHazard key={hazard.id} hazard={hazard} />
        ),
      )}
    </Drawer>
  );
}
