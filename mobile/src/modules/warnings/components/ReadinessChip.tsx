import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { MapChip } from '@/modules/map/components/MapChip';
import { useReadiness } from '../hooks/useReadiness';

export function ReadinessChip(): ReactElement | null {
  const readiness = useReadiness();
  if (!readiness) return null;

  return (
    <MapChip
      icon={readiness.icon}
      tone={readiness.tone}
      label={t(`warnings.chip.${readiness.summary}`)}
      hint={t('warnings.readiness.title')}
      onPress={() => router.push('/warnings')}
    />
  );
}
