import type { MapObject } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import { CheckCircleIcon, SealQuestionIcon, WarningIcon } from '@/components/ui/icons';
import { PendingPill } from '@/components/ui/PendingPill';
import { Pill, PillRow } from '@/components/ui/Pill';
import { t } from '@/configs/translations';
import { useUnits } from '@/hooks/useUnits';
import { SharingPill } from '@/modules/sharing/components/SharingPill';
import type { Local } from '@/store/records';
import { formatHazard } from '../formatHazard';
import { useFields } from '../hooks/useFields';

/** The object's standing at a glance, with each of its yes/no fields that is yes. */
export function ObjectPills({ object }: { object: Local<MapObject> }): ReactElement {
  const { pendingLocal, isHazard, unverified, props } = object;
  const fields = useFields(object);
  const units = useUnits();
  return (
    <PillRow>
      {pendingLocal && <PendingPill />}
      {isHazard && <Pill tone="danger" icon={WarningIcon} label={formatHazard(object, units)} />}
      {unverified && (
        <Pill tone="pending" icon={SealQuestionIcon} label={t('objects.unverified')} />
      )}
      <SharingPill object={object} />
      {Object.entries(fields)
        .filter(([key]) => props[key] === true)
        .map(([key, { title = key }]) => (
          <Pill key={key} tone="action" icon={CheckCircleIcon} label={title} />
        ))}
    </PillRow>
  );
}
