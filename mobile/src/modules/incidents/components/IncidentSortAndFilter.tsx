import {
  incidentRecords,
  incidentStateSchema,
  SEVERITIES,
} from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';
import { SortAndFilter, type FilterGroup } from '@/components/layouts/SortAndFilter';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useRecords } from '@/hooks/useRecords';
import {
  AGES,
  INCIDENT_SORTS,
  type IncidentFilterKey,
  type Listing,
} from '../hooks/useIncidentList';

function useFilterGroups(): FilterGroup<IncidentFilterKey>[] {
  const nameOf = useDepartmentName();
  const departmentIds = useRecords(incidentRecords).flatMap((each) => each.departmentIds ?? []);
  const departments = [...new Set(departmentIds)]
    .map((value) => ({ value, label: nameOf(value) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const states = incidentStateSchema.options;

  const groups: Omit<FilterGroup<IncidentFilterKey>, 'label'>[] = [
    {
      key: 'severity',
      options: SEVERITIES.map((each) => ({
        value: String(each),
        label: t(`incidents.severities.${each}`),
      })),
    },
    {
      key: 'state',
      options: states.map((value) => ({ value, label: t(`incidents.states.${value}`) })),
    },
    { key: 'age', options: AGES.map((value) => ({ value, label: t(`incidents.ages.${value}`) })) },
    { key: 'department', options: departments },
    { key: 'tasks', options: [{ value: 'unassigned', label: t('incidents.filters.unassigned') }] },
  ];
  return groups
    .filter(({ options }) => options.length > 0)
    .map((group) => ({ ...group, label: t(`incidents.filters.${group.key}`) }));
}

interface Props {
  count: number;
  listing: Listing;
  onChange: (listing: Listing) => void;
}

export function IncidentSortAndFilter({ count, listing, onChange }: Props): ReactElement {
  return (
    <SortAndFilter
      summary={t('incidents.count', { count })}
      sorts={INCIDENT_SORTS.map((value) => ({ value, label: t(`incidents.sorts.${value}`) }))}
      sort={listing.sort}
      onSort={(sort) => onChange({ ...listing, sort })}
      groups={useFilterGroups()}
      filters={listing.filters}
      onFilter={(filters) => onChange({ ...listing, filters })}
    />
  );
}
