import { canDispatch } from '@muster/domain/accounts/roles';
import type { PublicAlert } from '@muster/domain/alerts/publicAlert';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { MegaphoneIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { useMe } from '@/hooks/useMe';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { useHowFar, usePublicAlerts } from '../hooks/usePublicAlerts';

function PublicAlertRow({ id, title, area, expiresAt }: PublicAlert): ReactElement {
  const until = t('publicAlerts.until', { moment: formatMoment(expiresAt) });
  return (
    <Row
      icon={MegaphoneIcon}
      iconColor="info"
      title={title}
      detail={joinParts(until, useHowFar(area))}
      detailLines={2}
      onPress={() => router.push(`/public-alerts/${id}`)}
    />
  );
}

export function PublicAlertsScreen(): ReactElement {
  const add = { label: t('publicAlerts.new'), onPress: () => router.push('/public-alerts/new') };
  return (
    <Screen title={t('publicAlerts.all')} body="fixed" add={canDispatch(useMe()) ? add : undefined}>
      <List
        items={usePublicAlerts()}
        isLoading={useIsFirstSync()}
        renderItem={(alert) => <PublicAlertRow {...alert} />}
        empty={{
          icon: MegaphoneIcon,
          title: t('publicAlerts.none'),
          message: t('publicAlerts.noneMessage'),
        }}
      />
    </Screen>
  );
}
