import {
  agreementRecords,
  otherPartyOf,
  type Agreement,
} from '@muster/domain/organizations/agreement';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { HandshakeIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useIsCopying } from '@/hooks/useFreshness';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import { formatMoment } from '@/utils/formatTime';
import { newestFirst } from '@/utils/newestFirst';
import { StandingPill } from '../components/StandingPill';
import { standingOf } from '../standing';

function describeEnd({ expiresAt }: Agreement): string {
  return expiresAt
    ? t('agreements.until', { when: formatMoment(expiresAt) })
    : t('agreements.noEnd');
}

export function AgreementsScreen(): ReactElement {
  const { departmentId } = useMe();
  const nameOf = useDepartmentName();
  const isCopying = useIsCopying();
  const agreements = newestFirst(useRecords(agreementRecords));

  return (
    <AdminPage
      title={t('agreements.title')}
      body="fixed"
      add={{ label: t('agreements.propose'), onPress: () => router.push('/admin/agreements/new') }}
    >
      <List
        items={agreements}
        isLoading={isCopying}
        empty={{
          icon: HandshakeIcon,
          title: t('agreements.none'),
          message: t('agreements.noneMessage'),
        }}
        renderItem={(agreement) => (
          <Row
            icon={HandshakeIcon}
            title={nameOf(otherPartyOf(agreement, departmentId))}
            detail={describeEnd(agreement)}
            trailing={<StandingPill standing={standingOf(agreement, departmentId)} />}
            onPress={() => router.push(`/admin/agreements/${agreement.id}`)}
          />
        )}
      />
    </AdminPage>
  );
}
