import { isStaff } from '@muster/domain/accounts/roles';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { MagnifyingGlassIcon, SecurityCameraIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { t } from '@/configs/translations';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { useMe } from '@/hooks/useMe';
import { matchesSearch } from '@/utils/matchesSearch';
import { WallGrid } from '../components/WallGrid';
import { useWallItems } from '../hooks/useWallItems';

function NoVideo(): ReactElement {
  const { role } = useMe();
  const isFirstSync = useIsFirstSync();
  if (isFirstSync) return <Loading />;
  const connect = {
    label: t('video.connect'),
    onPress: () => router.push('/admin/connectors/new'),
  };
  return (
    <Empty
      icon={SecurityCameraIcon}
      title={t('video.none')}
      message={t('video.noneMessage')}
      action={role === 'admin' ? connect : undefined}
    />
  );
}

function Wall(): ReactElement {
  const items = useWallItems();
  const [search, setSearch] = useState('');
  if (items.length === 0) return <NoVideo />;

  const found = items.filter(({ name }) => matchesSearch(search, name));
  return (
    <>
      <Group inset>
        <SearchField label={t('video.search')} value={search} onChange={setSearch} />
      </Group>
      {found.length > 0 ? (
        <WallGrid items={found} />
      ) : (
        <Empty icon={MagnifyingGlassIcon} title={t('video.noMatch')} />
      )}
    </>
  );
}

export function VideoWallScreen(): ReactElement {
  if (!isStaff(useMe())) return <NotFoundScreen />;
  return (
    <Screen title={t('video.title')} body="fixed">
      <Wall />
    </Screen>
  );
}
