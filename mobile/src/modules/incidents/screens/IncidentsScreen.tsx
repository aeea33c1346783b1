import { canDispatch, isStaff } from '@muster/domain/accounts/roles';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { UnderlinedTabs } from '@/components/layouts/UnderlinedTabs';
import { IconButton } from '@/components/ui/IconButton';
import { ClockCounterClockwiseIcon, MagnifyingGlassIcon, SirenIcon } from '@/components/ui/icons';
import type { EmptyProps } from '@/components/ui/Placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { t } from '@/configs/translations';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { useMe } from '@/hooks/useMe';
import { IncidentRow } from '../components/IncidentRow';
import { IncidentsMap } from '../components/IncidentsMap';
import { IncidentSortAndFilter } from '../components/IncidentSortAndFilter';
import { useIncidentList, type Listing } from '../hooks/useIncidentList';

const VIEWS = ['list', 'map'] as const;

function emptyFor({ search, filters }: Listing, isDispatcher: boolean): EmptyProps {
  if (search !== '' || Object.values(filters).some((chosen) => chosen.length > 0)) {
    return {
      icon: MagnifyingGlassIcon,
      title: t('incidents.noMatch'),
      message: t('incidents.noMatchMessage'),
    };
  }
  const message = t(isDispatcher ? 'incidents.noneMessageDispatcher' : 'incidents.noneMessage');
  return { icon: SirenIcon, title: t('incidents.none'), message };
}

export function IncidentsScreen(): ReactElement {
  const me = useMe();
  const isLoading = useIsFirstSync();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [listing, setListing] = useState<Listing>({ search: '', sort: 'severity', filters: {} });
  const incidents = useIncidentList(listing);
  if (!isStaff(me)) return <NotFoundScreen />;

  const add = { label: t('incidents.new'), onPress: () => router.push('/incidents/new') };
  return (
    <Screen
      kind="tab"
      body="fixed"
      title={t('incidents.title')}
      add={canDispatch(me) ? add : undefined}
      actions={
        <IconButton
          icon={ClockCounterClockwiseIcon}
          label={t('incidents.closedList')}
          onPress={() => router.push('/incidents/closed')}
        />
      }
      top={
        <>
          <UnderlinedTabs
            options={VIEWS.map((value) => ({ value, label: t(`common.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <Group inset>
            <SearchField
              label={t('incidents.search')}
              value={listing.search}
              onChange={(search) => setListing({ ...listing, search })}
            />
          </Group>
          <IncidentSortAndFilter count={incidents.length} listing={listing} onChange={setListing} />
        </>
      }
    >
      {view === 'map' ? (
        <IncidentsMap incidents={incidents} />
      ) : (
        <List
          items={incidents}
          isLoading={isLoading}
          empty={emptyFor(listing, canDispatch(me))}
          renderItem={(incident) => <IncidentRow incident={incident} />}
        />
      )}
    </Screen>
  );
}
