import { agreementRecords, awaitsAnswerFrom } from '@muster/domain/organizations/agreement';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HandshakeIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

export function AgreementsRow(): ReactElement {
  const { departmentId } = useMe();
  const count = useRecords(agreementRecords).filter((each) =>
    awaitsAnswerFrom(each, departmentId),
  ).length;
  return (
    <Row
      icon={HandshakeIcon}
      title={t('agreements.title')}
      detail={t('agreements.summary')}
      trailing={count > 0 && <Pill tone="pending" label={t('agreements.toAnswer', { count })} />}
      onPress={() => router.push('/admin/agreements')}
    />
  );
}
