import { compassPointOf } from '@muster/domain/geometry/distance';
import type { Fix } from '@muster/domain/geometry/fix';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FactRow } from '@/components/ui/FactRow';
import { t } from '@/configs/translations';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/useUnits';
import { formatDistance } from '@/utils/formatDistance';
import { formatAge } from '@/utils/formatTime';

export function FixFacts({ fix: { recordedAt, accuracyM, heading } }: { fix: Fix }): ReactElement {
  const now = useNow();
  const distance = formatDistance(accuracyM, useUnits());
  return (
    <View>
      <FactRow label={t('positions.reported')} value={formatAge(recordedAt, now)} />
      {accuracyM > 0 && (
        <FactRow label={t('positions.accuracy')} value={t('positions.within', { distance })} />
      )}
      {heading !== null && (
        <FactRow label={t('positions.heading')} value={t(`compass.${compassPointOf(heading)}`)} />
      )}
    </View>
  );
}
