import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FeatureTile } from '@/components/layouts/FeatureTile';
import { NewspaperIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useUnreadPosts } from '../hooks/useUnreadPosts';

export function BoardsTile(): ReactElement {
  const count = useUnreadPosts().length;
  return (
    <FeatureTile
      title={t('boards.title')}
      detail={count > 0 ? t('boards.newCount', { count }) : t('boards.nothingNew')}
      icon={NewspaperIcon}
      gradient="olive"
      onPress={() => router.push('/boards')}
    />
  );
}
