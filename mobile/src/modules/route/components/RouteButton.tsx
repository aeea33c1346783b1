import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { PathIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';

export function RouteButton(): ReactElement {
  return (
    <IconButton icon={PathIcon} label={t('route.title')} onPress={() => router.push('/route')} />
  );
}
