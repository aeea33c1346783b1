import type { Incident } from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { ArchiveIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useFetchedList } from '@/hooks/useFetchedList';
import { IncidentRow } from '../components/IncidentRow';

export function ClosedIncidentsScreen(): ReactElement {
  const incidents = useFetchedList<Incident>('/incidents?state=closed');
  return (
    <Screen title={t('incidents.closedList')} body="fixed">
      <List
        {...incidents}
        empty={{
          icon: ArchiveIcon,
          title: t('incidents.noneClosed'),
          message: t('incidents.noneClosedMessage'),
        }}
        renderItem={(incident) => <IncidentRow incident={incident} />}
      />
    </Screen>
  );
}
