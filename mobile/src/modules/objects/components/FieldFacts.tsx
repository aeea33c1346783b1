import type { MapObject } from '@muster/domain/objects/mapObject';
import { sensorOf, sensorPropKeys } from '@muster/domain/sensors/sensor';
import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { formatProp } from '../formatProp';
import { useFields } from '../hooks/useFields';

/** The type's fields in its order, then whatever else an import or a feed brought. */
export function FieldFacts({ object }: { object: MapObject }): ReactElement[] {
  const { props } = object;
  const fields = useFields(object);
  const shownAsPills = Object.keys(fields).filter((key) => props[key] === true);
  const shownAsReading = sensorOf(object) ? sensorPropKeys : [];

  return Object.keys({ ...fields, ...props })
    .filter((key) => !shownAsPills.includes(key) && !shownAsReading.includes(key))
    .map((key) => ({ key, text: formatProp(props[key] ?? null, fields[key]) }))
    .filter(({ text }) => text !== '')
    .map(({ key, text }) => <FactRow key={key} label={fields[key]?.title ?? key} value={text} />);
}
