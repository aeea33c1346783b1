import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { UsersIcon } from '@/components/ui/icons';
import { SearchField } from '@/components/ui/SearchField';
import { t } from '@/configs/translations';
import { useIsCopying } from '@/hooks/useFreshness';
import { matchesSearch } from '@/utils/matchesSearch';
import { AdminPage } from '../components/AdminPage';
import { MemberRow } from '../components/MemberRow';
import { useOwnMembers } from '../hooks/useOwnMembers';

export function MembersScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const members = useOwnMembers().filter(({ displayName, email = '', role }) =>
    matchesSearch(search, displayName, email, t(`roles.${role}`)),
  );
  const isCopying = useIsCopying();

  return (
    <AdminPage
      title={t('admin.members.title')}
      body="fixed"
      add={{ label: t('admin.members.invite'), onPress: () => router.push('/admin/join-codes') }}
      top={
        <Group inset>
          <SearchField label={t('admin.members.search')} value={search} onChange={setSearch} />
        </Group>
      }
    >
      <List
        items={members}
        isLoading={isCopying}
        empty={{
          icon: UsersIcon,
          title: t('admin.members.noMatch'),
          message: t('admin.members.noMatchMessage'),
        }}
        renderItem={(member) => (
          <MemberRow member={member} onPress={() => router.push(`/admin/members/${member.id}`)} />
        )}
      />
    </AdminPage>
  );
}
