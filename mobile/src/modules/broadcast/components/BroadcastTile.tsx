import { canDispatch } from '@muster/domain/accounts/roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FeatureTile } from '@/components/layouts/FeatureTile';
import { VideoCameraIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';

export function BroadcastTile(): ReactElement | null {
  if (!canDispatch(useMe())) return null;
  return (
    <FeatureTile
      title={t('broadcast.title')}
      detail={t('broadcast.tileDetail')}
      icon={VideoCameraIcon}
      gradient="rust"
      onPress={() => router.push('/broadcasts/new')}
    />
  );
}
