import { incidentRecords, type Incident } from '@muster/domain/incidents/incident';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { RecordLoader } from '@/components/layouts/RecordLoader';
import { t } from '@/configs/translations';
import { changedFields } from '@/utils/changedFields';
import { IncidentForm } from '../components/IncidentForm';
import { useMayRun } from '../hooks/useIncidentRights';

function EditIncident({ incident }: { incident: Incident }): ReactElement {
  const [{ id, title, severity, lat, lng }] = useState(incident);
  if (!useMayRun(incident)) return <NotFoundScreen />;
  return (
    <IncidentForm
      title={t('incidents.edit')}
      saveLabel={t('common.save')}
      details={{ title, severity }}
      place={{ lat, lng }}
      save={(api, values) =>
        api.patch(`/incidents/${id}`, changedFields({ title, severity, lat, lng }, values))
      }
    />
  );
}

export function EditIncidentScreen(): ReactElement {
  return (
    <RecordLoader kind={incidentRecords} path="/incidents" title={t('incidents.edit')}>
      {(incident) => <EditIncident incident={incident} />}
    </RecordLoader>
  );
}
