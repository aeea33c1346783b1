import { agreementRecords, otherPartyOf } from '@muster/domain/organizations/agreement';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { FactRow } from '@/components/ui/FactRow';
import { PillRow } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import { AwaitedRecord } from '@/modules/admin/components/AwaitedRecord';
import { formatMoment } from '@/utils/formatTime';
import { AgreementButtons } from '../components/AgreementButtons';
import { StandingPill } from '../components/StandingPill';
import { Terms } from '../components/Terms';
import { standingOf } from '../standing';

export function AgreementScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { departmentId } = useMe();
  const nameOf = useDepartmentName();
  const agreement = useRecord(agreementRecords, id);
  if (!agreement) return <AwaitedRecord title={t('agreements.one')} />;

  const { proposerDeptId, createdAt, expiresAt } = agreement;
  const standing = standingOf(agreement, departmentId);
  const partnerName = nameOf(otherPartyOf(agreement, departmentId));
  return (
    <AdminPage
      title={t('agreements.one')}
      footer={<AgreementButtons id={id} standing={standing} partnerName={partnerName} />}
    >
      <Group>
        <Text variant="title">{partnerName}</Text>
        <PillRow>
          <StandingPill standing={standing} />
        </PillRow>
      </Group>
      <View>
        <FactRow label={t('agreements.proposedBy')} value={nameOf(proposerDeptId)} />
        <FactRow label={t('agreements.proposedOn')} value={formatMoment(createdAt)} />
        <FactRow
          label={t('agreements.ends')}
          value={expiresAt ? formatMoment(expiresAt) : t('agreements.noEnd')}
        />
      </View>
      <Terms />
    </AdminPage>
  );
}
