import type { MapObject } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useWayTo } from '@/hooks/useMyFix';
import { useRecord } from '@/hooks/useRecords';
import { joinParts } from '@/utils/joinParts';

/** "Hydrant · Fire · 140 m northwest" */
export function useObjectSummary({ title, typeId, ownerDeptId, geometry }: MapObject): string {
  const type = useRecord(objectTypeRecords, typeId);
  const nameOf = useDepartmentName();
  return joinParts(type?.name !== title && type?.name, nameOf(ownerDeptId), useWayTo(geometry));
}
