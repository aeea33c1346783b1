import type { MapObject } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { useRecord } from '@/hooks/useRecords';
import { formatProp } from '../formatProp';

/** The type's fields in its order, then whatever else an import or a feed brought. */
export function FieldFacts({ object }: { object: MapObject }): ReactElement[] {
  const { props } = object;
  const fields = useRecord(objectTypeRecords, object.typeId)?.fields.properties ?? {};
  const shownAsPills = Object.keys(fields).filter((key) => props[key] === true);

  return Object.keys({ ...fields, ...props })
    .filter((key) => !shownAsPills.includes(key))
    .map((key) => ({ key, text: formatProp(props[key] ?? null, fields[key]) }))
    .filter(({ text }) => text !== '')
    .map(({ key, text }) => <FactRow key={key} label={fields[key]?.title ?? key} value={text} />);
}
