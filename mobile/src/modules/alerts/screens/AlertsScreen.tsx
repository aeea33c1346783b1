import { useState, type ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import {
  passesFilter,
  SortAndFilter,
  type FilterGroup,
  type Filters,
} from '@/components/layouts/SortAndFilter';
import { IconButton } from '@/components/ui/IconButton';
import { BellIcon, ChecksIcon, FunnelIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { AlertRow } from '../components/AlertRow';
import { markRead } from '../feed';
import { useAlerts } from '../hooks/useAlerts';
import type { ShownAlert } from '../localAlerts';

const SORTS = ['newest', 'unread'] as const;
const READ_STATES = ['unread', 'read'] as const;
type FilterKey = 'state' | 'kind';

function filterGroups(alerts: ShownAlert[]): FilterGroup<FilterKey>[] {
  const kinds = [...new Set(alerts.map(({ kind }) => kind))].sort();
  return [
    {
      key: 'state',
      label: t('alerts.show'),
      options: READ_STATES.map((value) => ({ value, label: t(`alerts.states.${value}`) })),
    },
    {
      key: 'kind',
      label: t('alerts.kind'),
      options: kinds.map((value) => ({ value, label: t(`alerts.kinds.${value}`) })),
    },
  ];
}

function Alerts({ kind }: { kind: 'page' | 'tab' }): ReactElement {
  const services = useServices();
  const now = useNow();
  const alerts = useAlerts();
  const [sort, setSort] = useState<(typeof SORTS)[number]>('newest');
  const [filters, setFilters] = useState<Filters<FilterKey>>({});

  const shown = alerts
    .filter((alert) => passesFilter(filters.kind, alert.kind))
    .filter(({ isRead }) => passesFilter(filters.state, isRead ? 'read' : 'unread'));
  const unread = shown.filter(({ isRead }) => !isRead);
  const unreadIds = unread.map(({ id }) => id);

  const none = { icon: BellIcon, title: t('alerts.none'), message: t('alerts.noneMessage') };
  const noneMatch = {
    icon: FunnelIcon,
    title: t('alerts.noneMatch'),
    action: { label: t('alerts.clearFilters'), onPress: () => setFilters({}) },
  };

  return (
    <Screen
      title={t('alerts.title')}
      kind={kind}
      body="fixed"
      actions={
        unread.length > 0 && (
          <IconButton
            icon={ChecksIcon}
            label={t('alerts.markAllRead')}
            onPress={() => markRead(services, unreadIds)}
          />
        )
      }
      top={
        alerts.length > 0 && (
          <SortAndFilter
            summary={t('alerts.unreadCount', { count: unread.length })}
            sorts={SORTS.map((value) => ({ value, label: t(`alerts.sorts.${value}`) }))}
            sort={sort}
            onSort={setSort}
            groups={filterGroups(alerts)}
            filters={filters}
            onFilter={setFilters}
          />
        )
      }
    >
      <List
        items={sort === 'newest' ? shown : [...unread, ...shown.filter(({ isRead }) => isRead)]}
        empty={alerts.length > 0 ? noneMatch : none}
        renderItem={(alert) => <AlertRow alert={alert} now={now} />}
      />
    </Screen>
  );
}

export function AlertsScreen(): ReactElement {
  return <Alerts kind="page" />;
}

export function AlertsTab(): ReactElement {
  return <Alerts kind="tab" />;
}
