import { isWholeIncident } from '@muster/domain/incidents/access';
import { incidentRecords, type Incident } from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/layouts/RecordLoader';
import { Screen } from '@/components/layouts/Screen';
import { LockSimpleIcon } from '@/components/ui/icons';
import { Empty } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { IncidentDetail } from '../components/IncidentDetail';
import { IncidentSummary } from '../components/IncidentSummary';
import { IncidentTiles } from '../components/IncidentTiles';

function IncidentOutline({ incident }: { incident: Incident }): ReactElement {
  return (
    <Screen title={t('incidents.numbered', { number: incident.number })}>
      <IncidentSummary incident={incident} />
      <IncidentTiles incident={incident} />
      <Empty
        icon={LockSimpleIcon}
        title={t('incidents.outsider')}
        message={t('incidents.outsiderMessage')}
      />
    </Screen>
  );
}

export function IncidentScreen(): ReactElement {
  return (
    <RecordLoader kind={incidentRecords} path="/incidents" title={t('incidents.one')}>
      {(incident) =>
        isWholeIncident(incident) ? (
          <IncidentDetail incident={incident} />
        ) : (
          <IncidentOutline incident={incident} />
        )
      }
    </RecordLoader>
  );
}
