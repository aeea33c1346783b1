import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { UnderlinedTabs } from '@/components/layouts/UnderlinedTabs';
import { ArchiveIcon, ShapesIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useIsCopying } from '@/hooks/useFreshness';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import { StarterSetRow } from '../components/StarterSetRow';
import { TypeRow } from '../components/TypeRow';
import { useOwnTypes } from '../hooks/useOwnTypes';

export function TypesScreen(): ReactElement {
  const [showsArchived, setShowsArchived] = useState(false);
  const types = useOwnTypes().filter(({ archived }) => archived === showsArchived);
  const isCopying = useIsCopying();
  const tabs = [
    { value: false, label: t('objectTypes.current') },
    { value: true, label: t('objectTypes.archived') },
  ];
  const empty = showsArchived
    ? {
        icon: ArchiveIcon,
        title: t('objectTypes.noneArchived'),
        message: t('objectTypes.noneArchivedMessage'),
      }
    : { icon: ShapesIcon, title: t('objectTypes.none'), message: t('objectTypes.noneMessage') };

  return (
    <AdminPage
      title={t('objectTypes.title')}
      body="fixed"
      top={<UnderlinedTabs options={tabs} value={showsArchived} onChange={setShowsArchived} />}
      add={{ label: t('objectTypes.new'), onPress: () => router.push('/admin/types/new') }}
    >
      <List
        items={types}
        isLoading={isCopying}
        header={showsArchived ? undefined : <StarterSetRow />}
        empty={empty}
        renderItem={(type) => <TypeRow type={type} />}
      />
    </AdminPage>
  );
}
