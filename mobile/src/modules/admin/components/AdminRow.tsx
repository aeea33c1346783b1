import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IdentificationBadgeIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';

export function AdminRow(): ReactElement | null {
  if (useMe().role !== 'admin') return null;
  return (
    <Row
      icon={IdentificationBadgeIcon}
      title={t('admin.title')}
      detail={t('admin.summary')}
      onPress={() => router.push('/admin')}
    />
  );
}
