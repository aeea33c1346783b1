import type { ReactElement } from 'react';
import { CloudCheckIcon, CloudSlashIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useNow } from '@/hooks/useNow';
import { useStored } from '@/hooks/useStored';
import { connectionStore, freshnessStore } from '@/store/connection';
import { formatAge } from '@/utils/formatTime';

export function CopyStatus(): ReactElement {
  const status = useStored(connectionStore, (state) => state.status);
  const { syncedAt, isCaughtUp } = useStored(freshnessStore, (state) => state);
  const now = useNow();
  const title = t(`sync.status.${status}`);

  if (status === 'online') {
    const detail = isCaughtUp ? t('sync.upToDate') : t('sync.copying');
    return <Row icon={CloudCheckIcon} iconColor="action" title={title} detail={detail} />;
  }
  const detail = syncedAt
    ? t('sync.updated', { age: formatAge(syncedAt, now) })
    : t('sync.neverUpdated');
  return <Row icon={CloudSlashIcon} iconColor="pending" title={title} detail={detail} />;
}
