import { canDispatch } from '@muster/domain/accounts/roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FeatureTile } from '@/components/layouts/FeatureTile';
import { MegaphoneIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { usePublicAlerts } from '../hooks/usePublicAlerts';

export function PublicAlertTile(): ReactElement | null {
  const count = usePublicAlerts().length;
  if (!canDispatch(useMe())) return null;
  return (
    <FeatureTile
      title={t('publicAlerts.title')}
      detail={count > 0 ? t('publicAlerts.inForce', { count }) : t('publicAlerts.summary')}
      icon={MegaphoneIcon}
      gradient="teal"
      onPress={() => router.push('/public-alerts')}
    />
  );
}
