import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FeatureTile } from '@/components/layouts/FeatureTile';
import { SecurityCameraIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useWallItems } from '../hooks/useWallItems';

export function VideoWallTile(): ReactElement {
  const items = useWallItems();
  const counts = { live: items.filter(({ live }) => live).length, total: items.length };
  return (
    <FeatureTile
      title={t('video.title')}
      detail={counts.total > 0 ? t('video.liveCount', counts) : t('video.none')}
      icon={SecurityCameraIcon}
      gradient="slate"
      onPress={() => router.push('/video')}
    />
  );
}
