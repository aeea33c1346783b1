import { agreementRecords, partiesOf } from '@muster/domain/organizations/agreement';
import { departmentRecords, type Department } from '@muster/domain/organizations/department';
import { organizationRecords } from '@muster/domain/organizations/organization';
import { useMemo } from 'react';
import { useMe } from './useMe';
import { useRecords } from './useRecords';

/** Names departments as the user knows them: "Police", or "Sheriff (Polk County)" from outside. */
export function useDepartmentName(): (id: string | null | undefined) => string {
  const { orgId } = useMe();
  const departments = useRecords(departmentRecords);
  const organizations = useRecords(organizationRecords);

  return useMemo(() => {
    const names = new Map<string | null | undefined, string>();
    for (const { id, name, orgId: ownerId } of departments) {
      const outside = ownerId !== orgId && organizations.find((each) => each.id === ownerId);
      names.set(id, outside ? `${name} (${outside.name})` : name);
    }
    return (id) => names.get(id) ?? '';
  }, [departments, organizations, orgId]);
}

/** The other departments that the user's own may share and work with, by name. */
export function usePartnerDepartments(): Department[] {
  const { orgId, departmentId } = useMe();
  const departments = useRecords(departmentRecords);
  const agreements = useRecords(agreementRecords);
  return useMemo(() => {
    const agreedIds = agreements.filter(({ state }) => state === 'active').flatMap(partiesOf);
    return departments
      .filter((department) => department.orgId === orgId || agreedIds.includes(department.id))
      .filter((department) => department.id !== departmentId)
      .sort((a, b) => a.name.localeCompare(b.name));
  }, [departments, agreements, orgId, departmentId]);
}

/** The other departments of the user's own organization, by name. */
export function useSisterDepartments(): Department[] {
  const me = useMe();
  return usePartnerDepartments().filter(({ orgId }) => orgId === me.orgId);
}
