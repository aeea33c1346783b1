import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CloudArrowUpIcon, CloudWarningIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useSyncCounts } from '@/modules/sync/hooks/useSyncCounts';
import { MapChip } from './MapChip';

export function UnsentChip(): ReactElement | null {
  const { waiting, stuck } = useSyncCounts();
  if (waiting + stuck === 0) return null;

  const chip = { hint: t('sync.title'), onPress: () => router.push('/sync') };
  return stuck > 0 ? (
    <MapChip
      {...chip}
      icon={CloudWarningIcon}
      tone="danger"
      label={t('map.stuck', { count: stuck })}
    />
  ) : (
    <MapChip
      {...chip}
      icon={CloudArrowUpIcon}
      tone="pending"
      label={t('map.unsent', { count: waiting })}
    />
  );
}
