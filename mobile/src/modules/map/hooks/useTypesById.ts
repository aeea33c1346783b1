import { objectTypeRecords, type ObjectType } from '@muster/domain/objectTypes/objectType';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/useRecords';

export function useTypesById(): ReadonlyMap<string, ObjectType> {
  const types = useRecords(objectTypeRecords);
  return useMemo(() => new Map(types.map((type) => [type.id, type])), [types]);
}
