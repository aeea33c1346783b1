import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CloudArrowUpIcon, CloudCheckIcon, CloudWarningIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useSyncCounts } from '../hooks/useSyncCounts';

export function SyncRow(): ReactElement {
  const { waiting, stuck } = useSyncCounts();
  const row = { title: t('sync.title'), onPress: () => router.push('/sync') };

  if (stuck > 0) {
    const detail = t('sync.stuckCount', { count: stuck });
    return <Row {...row} icon={CloudWarningIcon} iconColor="danger" detail={detail} />;
  }
  if (waiting > 0) {
    const detail = t('sync.waitingCount', { count: waiting });
    return <Row {...row} icon={CloudArrowUpIcon} iconColor="pending" detail={detail} />;
  }
  return <Row {...row} icon={CloudCheckIcon} detail={t('sync.allSent')} />;
}
