import { canDispatch } from '@muster/domain/accounts/roles';
import { isSeenBy } from '@muster/domain/incidents/access';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import { anchorsOf } from '@muster/domain/map/anchors';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Banner } from '@/components/ui/Banner';
import { DepartmentChips } from '@/components/ui/DepartmentChips';
import { Field } from '@/components/ui/Field';
import { LinkIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useSisterDepartments } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';
import { useRoutePlace } from '@/hooks/useRoutePlace';
import { useServices } from '@/hooks/useServices';
import type { Api } from '@/services/api';
import { changedFields } from '@/utils/changedFields';
import { IncidentForm, type IncidentValues } from '../components/IncidentForm';

export function NewIncidentScreen(): ReactElement {
  const me = useMe();
  const { device } = useServices();
  const { objectId } = useLocalSearchParams<{ objectId?: string }>();
  const object = useRecord(objectRecords, objectId);
  const place = useRoutePlace() ?? (object && anchorsOf(object.geometry)[0]);
  const neighbourIds = useSisterDepartments().map((department) => department.id);
  // The same id on every try, so that a lost answer cannot open a second incident.
  const [id] = useState(() => device.randomId());
  const [departmentIds, setDepartmentIds] = useState<string[]>([]);
  if (!canDispatch(me)) return <NotFoundScreen />;

  // The whole organization reads an incident's title.
  const lendsTitle = object && neighbourIds.every((each) => isSeenBy(each, object));
  const objectIds = object ? [object.id] : [];

  async function create(api: Api, values: IncidentValues): Promise<void> {
    const body = { ...values, id, objectIds, departmentIds };
    const { data: stored } = await api.post<WholeIncident>('/incidents', body);

    // An earlier try whose answer was lost may have opened it with older values.
    const changes = changedFields<IncidentValues>(stored, values);
    if (Object.keys(changes).length > 0) await api.patch(`/incidents/${id}`, changes);
    const missingIds = departmentIds.filter((each) => !stored.departmentIds.includes(each));
    for (const each of missingIds) await api.put(`/incidents/${id}/departments/${each}`);
  }

  return (
    <IncidentForm
      title={t('incidents.new')}
      saveLabel={t('incidents.form.create')}
      details={{ title: lendsTitle ? object.title : '', severity: object?.isHazard ? 2 : 3 }}
      place={place}
      save={create}
      leadsTo={`/incidents/${id}`}
    >
      {neighbourIds.length > 0 && (
        <Field label={t('incidents.form.departments')} hint={t('incidents.form.departmentsHint')}>
          <DepartmentChips
            offeredIds={neighbourIds}
            chosenIds={departmentIds}
            onChange={setDepartmentIds}
          />
        </Field>
      )}
      {object && (
        <Banner
          tone="info"
          icon={LinkIcon}
          message={t('incidents.form.linked', { title: object.title })}
        />
      )}
    </IncidentForm>
  );
}
