import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { AdminPage } from '../components/AdminPage';
import { AwaitedRecord } from '../components/AwaitedRecord';
import { MemberAccess } from '../components/MemberAccess';
import { MemberDevices } from '../components/MemberDevices';
import { useOwnMembers } from '../hooks/useOwnMembers';

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useOwnMembers().find((each) => each.id === id);
  if (!member) return <AwaitedRecord title={t('admin.members.title')} />;

  return (
    <AdminPage title={member.displayName} body="fixed">
      <MemberDevices member={member} above={<MemberAccess member={member} />} />
    </AdminPage>
  );
}
