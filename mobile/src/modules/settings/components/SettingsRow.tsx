import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { GearIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';

export function SettingsRow(): ReactElement {
  return (
    <Row
      icon={GearIcon}
      title={t('settings.title')}
      detail={t('settings.summary')}
      onPress={() => router.push('/settings')}
    />
  );
}
