import { limits } from '@muster/domain/limits';
import { sensorPropKeys } from '@muster/domain/sensors/sensor';
import type { FieldRole } from '@muster/domain/sources/fieldMap';
import type { Item, Mapping } from '../item';
import { RowError } from '../faults';
import type { Cell, Fields, Source } from '../source';
import { shorten } from '../text';
import { fitterFor, type Fitter } from './fitting';
import { isGeoJsonText } from './location';
import { plainName } from './names';

/** Where one of the source's fields goes in an object's `props`. */
export interface Column {
  name: string;
  key: string;
  fit?: Fitter;
}

// These have a place of their own, so they are not repeated among the fields.
const PLACED_ROLES: FieldRole[] = ['lat', 'lng', 'location', 'streamUrl', 'imageUrl'];
const SENSOR_ROLES: FieldRole[] = ['value', 'metric', 'unit', 'time'];

export function planColumns(
  source: Source,
  names: string[],
  { kind, fieldMap, type }: Mapping,
): Column[] {
  const roles = kind === 'iot' ? [...PLACED_ROLES, ...SENSOR_ROLES] : PLACED_ROLES;
  const columns: Column[] = names
    .filter((name) => roles.every((role) => fieldMap[role] !== name))
    .filter((name) => kind !== 'iot' || !sensorPropKeys.includes(name))
    .map((name) => ({ name, key: name }));

  for (const [key, field] of Object.entries(type.fields.properties)) {
    const spellings = [key, field.title ?? key].map(plainName);
    const column =
      columns.find(({ name }) => name === key) ??
      columns.find((each) => !each.fit && spellings.includes(plainName(each.name)));
    if (column) Object.assign(column, { key, fit: fitterFor(field, source, column.name) });
  }
  return columns;
}

/** A title or notes would show the public a field that was not ticked, so it stays a mere field. */
function shownField(role: 'title' | 'notes', { fieldMap, isPublic }: Mapping): string {
  const name = fieldMap[role] ?? '';
  return !isPublic || fieldMap.publicFields?.includes(name) ? name : '';
}

/** A file can be corrected and imported again, but a feed's warning must get through as it is. */
function fitText(cell: Cell, name: string, { kind }: Mapping): Cell {
  if (typeof cell !== 'string' || cell.length <= limits.notesLength) return cell;
  if (kind === 'file') throw new RowError('text_too_long', name);
  return shorten(cell, limits.notesLength);
}

/** Any address in a camera's record may lead to its picture, which residents never see. */
function withoutAddresses(fields: Fields): Fields {
  const others = new Map<string, Cell>();
  fields.forEach((cell, name) => {
    if (!String(cell).includes('://')) others.set(name, cell);
  });
  return others;
}

function titleIn(fields: Fields, name: string, { type }: Mapping): string {
  return String(fields.get(name) ?? type.name).replace(/\s+/g, ' ');
}

export function readContent(
  allFields: Fields,
  columns: Column[],
  mapping: Mapping,
): Pick<Item, 'title' | 'staffTitle' | 'notes' | 'props'> {
  const fields = mapping.kind === 'camera' ? withoutAddresses(allFields) : allFields;
  const [titleField, notesField] = [shownField('title', mapping), shownField('notes', mapping)];
  const wholeTitle = titleIn(fields, titleField, mapping);
  const title = shorten(wholeTitle, limits.titleLength);
  const ownField = mapping.fieldMap.title ?? '';
  const staffTitle =
    ownField === titleField
      ? undefined
      : shorten(titleIn(fields, ownField, mapping), limits.titleLength);
  const notes = String(fitText(fields.get(notesField) ?? '', notesField, mapping));

  const props: [string, Cell][] = [];
  for (const { name, key, fit } of columns) {
    const cell = fields.get(name);
    const isShown = name === notesField || (name === titleField && title === wholeTitle);
    if (cell === undefined || isShown || isGeoJsonText(cell)) continue;
    props.push([key, fitText(fit?.(cell) ?? cell, name, mapping)]);
  }
  return {
    title,
    staffTitle,
    notes: notes === title ? '' : notes,
    props: Object.fromEntries(props),
  };
}
