import { agreementRecords, partiesOf } from '@muster/domain/organizations/agreement';
import { departmentRecords } from '@muster/domain/organizations/department';
import type { Option } from '@/components/ui/option';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

/** Other organizations' departments with which there is no agreement or proposal yet. */
export function usePossiblePartners(): Option<string>[] {
  const me = useMe();
  const nameOf = useDepartmentName();
  const engagedIds = useRecords(agreementRecords).flatMap(partiesOf);
  return useRecords(departmentRecords)
    .filter(({ id, orgId }) => orgId !== me.orgId && !engagedIds.includes(id))
    .map(({ id }) => ({ value: id, label: nameOf(id) }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
