import type { Incident } from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { TopBar } from '@/components/layouts/TopBar';
import { SirenIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { useServices } from '@/hooks/useServices';
import { showOnMap } from '@/modules/map/showOnMap';
import { useIncidentList, type Listing } from '../hooks/useIncidentList';
import { IncidentRow } from './IncidentRow';

const MOST_SEVERE_FIRST: Listing = { search: '', sort: 'severity', filters: {} };

/** What a dispatcher's tablet keeps beside the map while nothing is selected. */
export function IncidentsPanel(): ReactElement {
  const services = useServices();
  const incidents = useIncidentList(MOST_SEVERE_FIRST);
  const isLoading = useIsFirstSync();

  function show({ id, lat, lng }: Incident): void {
    showOnMap(services, { place: { lat, lng }, selection: { kind: 'incident', id } });
  }

  return (
    <>
      <TopBar kind="tab" title={t('incidents.title')} />
      <List
        items={incidents}
        isLoading={isLoading}
        empty={{ icon: SirenIcon, title: t('incidents.none'), message: t('incidents.noneMessage') }}
        renderItem={(incident) => (
          <IncidentRow incident={incident} onPress={() => show(incident)} />
        )}
      />
    </>
  );
}
