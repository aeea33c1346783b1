import { objectTypeRecords, type ObjectType } from '@muster/domain/objectTypes/objectType';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

/** The department's types by name, archived ones included. */
export function useOwnTypes(): ObjectType[] {
  const { departmentId } = useMe();
  return useRecords(objectTypeRecords)
    .filter((type) => type.departmentId === departmentId)
    .sort((a, b) => a.name.localeCompare(b.name));
}
