import type { MapObject } from '@muster/domain/objects/mapObject';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { SealQuestionIcon, WarningIcon } from '@/components/ui/icons';
import { PendingPill } from '@/components/ui/PendingPill';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import type { Local } from '@/store/records';
import { useObjectSummary } from '../hooks/useObjectSummary';
import { ObjectTile } from './ObjectTile';

interface Props {
  object: Local<MapObject>;
  trailing?: ReactNode;
  control?: ReactNode;
  /** By default the row opens the object's detail. */
  onPress?: () => void;
}

export function ObjectRow({ object, trailing, control, onPress }: Props): ReactElement {
  const { id, title, isHazard, unverified, pendingLocal } = object;
  return (
    <Row
      leading={<ObjectTile object={object} />}
      title={title}
      detail={useObjectSummary(object)}
      trailing={trailing}
      control={control}
      onPress={onPress ?? (() => router.push(`/objects/${id}`))}
    >
      {(isHazard || unverified || pendingLocal) && (
        <PillRow>
          {isHazard && <Pill tone="danger" icon={WarningIcon} label={t('objects.hazard')} />}
          {unverified && (
            <Pill tone="pending" icon={SealQuestionIcon} label={t('objects.unverified')} />
          )}
          {pendingLocal && <PendingPill />}
        </PillRow>
      )}
    </Row>
  );
}
