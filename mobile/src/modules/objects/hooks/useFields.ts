import type { MapObject } from '@muster/domain/objects/mapObject';
import type { Field } from '@muster/domain/objectTypes/fields';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { useRecord } from '@/hooks/useRecords';

/** The fields of the object's type, by key, then those that the type once had. */
export function useFields({ typeId }: MapObject): Record<string, Field> {
  const fields = useRecord(objectTypeRecords, typeId)?.fields;
  return { ...fields?.properties, ...fields?.retired };
}
