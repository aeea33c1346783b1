import { limits } from '../limits';
import type { Field, TypeFields } from './fields';

const KEY_LENGTH = 40;

/** "Last flushed" gives `lastFlushed`. It is never a key under which objects may hold values. */
export function freeKeyFor(title: string, versions: TypeFields[]): string {
  const taken: object = Object.assign(
    {},
    ...versions.flatMap(({ properties, retired }) => [properties, retired]),
  );
  const [first = 'field', ...rest] = title.toLowerCase().match(/[a-z][a-z0-9]*/g) ?? [];
  const capitalised = rest.map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  const stem = [first, ...capitalised].join('').slice(0, KEY_LENGTH);

  let key = stem;
  // `in` also rules out what every object inherits, such as `constructor`.
  for (let number = 2; key in taken; number++) key = `${stem}${number}`;
  return key;
}

export function withField(
  fields: TypeFields,
  key: string,
  field: Field,
  isRequired: boolean,
): TypeFields {
  const others = fields.required.filter((each) => each !== key);
  return {
    ...fields,
    properties: { ...fields.properties, [key]: field },
    required: isRequired ? [...others, key] : others,
  };
}

export function withoutField(fields: TypeFields, key: string): TypeFields {
  const kept = Object.entries(fields.properties).filter(([each]) => each !== key);
  const required = fields.required.filter((each) => each !== key);
  return { ...fields, properties: Object.fromEntries(kept), required };
}

export function withFieldMovedUp(fields: TypeFields, key: string): TypeFields {
  const entries = Object.entries(fields.properties);
  const index = entries.findIndex(([each]) => each === key);
  if (index > 0) entries.splice(index - 1, 0, ...entries.splice(index, 1));
  return { ...fields, properties: Object.fromEntries(entries) };
}

/** Remembers the fields that a change drops, as older objects still hold their values. */
export function retireDropped(before: TypeFields, after: TypeFields): TypeFields {
  const dropped = Object.entries({ ...before.retired, ...before.properties })
    .filter(([key]) => !Object.hasOwn(after.properties, key))
    .slice(-limits.propCount);
  return { ...after, retired: dropped.length > 0 ? Object.fromEntries(dropped) : undefined };
}
