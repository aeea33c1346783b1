import { canDispatch } from '@muster/domain/accounts/roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlagIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useOpenReports } from '../hooks/useOpenReports';

export function ReportsRow(): ReactElement | null {
  const me = useMe();
  const count = useOpenReports().length;
  if (me.role === 'responder') return null;

  const openCount = count > 0 ? t('reports.openCount', { count }) : t('reports.noneOpen');
  return (
    <Row
      icon={FlagIcon}
      title={t(canDispatch(me) ? 'reports.inbox' : 'reports.mine')}
      detail={canDispatch(me) ? openCount : t('reports.mineSummary')}
      onPress={() => router.push('/reports')}
    />
  );
}
