import { connectorRecords } from '@muster/domain/connectors/connector';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { objectTypeRecords, type ObjectType } from '@muster/domain/objectTypes/objectType';
import { departmentRecords } from '@muster/domain/organizations/department';
import { useMemo } from 'react';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

export interface ListedLayer {
  id: string;
  name: string;
  /** How many objects it holds. */
  count: number;
  type?: ObjectType;
}

function useObjectCounts(): Map<string | null, number> {
  const objects = useRecords(objectRecords);
  return useMemo(() => {
    const counts = new Map<string | null, number>();
    for (const { typeId, ownerDeptId, connectorId } of objects) {
      for (const id of [typeId, ownerDeptId, connectorId])
        counts.set(id, (counts.get(id) ?? 0) + 1);
    }
    return counts;
  }, [objects]);
}

/** The layers worth a switch: those that hold something, and those of the user's own department. */
export function useLayerLists(): Record<'departments' | 'types' | 'feeds', ListedLayer[]> {
  const { departmentId } = useMe();
  const departments = useRecords(departmentRecords);
  const types = useRecords(objectTypeRecords);
  const connectors = useRecords(connectorRecords);
  const nameOf = useDepartmentName();
  const counts = useObjectCounts();

  function listed(layers: Omit<ListedLayer, 'count'>[]): ListedLayer[] {
    return layers
      .map((layer) => ({ ...layer, count: counts.get(layer.id) ?? 0 }))
      .sort((a, b) => a.name.localeCompare(b.name));
  }

  return {
    departments: listed(
      departments
        .filter(({ id }) => counts.has(id) || id === departmentId)
        .map(({ id }) => ({ id, name: nameOf(id) })),
    ),
    feeds: listed(connectors.map(({ id, name }) => ({ id, name }))),
    types: listed(
      types
        .filter(
          (type) => counts.has(type.id) || (type.departmentId === departmentId && !type.archived),
        )
        .map((type) => ({ id: type.id, name: type.name, type })),
    ),
  };
}
