import { organizationRecords, type Organization } from '@muster/domain/organizations/organization';
import { useMe } from './useMe';
import { useRecord, useRecords } from './useRecords';

export function useOrganization(): Organization | undefined {
  return useRecord(organizationRecords, useMe().orgId);
}

/** The cities that a resident can pick, by name. */
export function useCities(): Organization[] {
  return useRecords(organizationRecords)
    .filter(({ kind }) => kind === 'city')
    .sort((a, b) => a.name.localeCompare(b.name));
}
