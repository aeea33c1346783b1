import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { BellIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useUnreadAlertCount } from '../hooks/useAlerts';

export function AlertsBell(): ReactElement {
  const count = useUnreadAlertCount();
  return (
    <IconButton
      floating
      icon={BellIcon}
      count={count}
      label={count > 0 ? t('alerts.bell', { count }) : t('alerts.title')}
      onPress={() => router.push('/alerts')}
    />
  );
}
