import { isMovingKind, rolesByKind, type SourceKind } from '@muster/domain/connectors/kinds';
import { limits } from '@muster/domain/limits';
import { fieldRoleSchema, type FieldMap, type FieldRole } from '@muster/domain/sources/fieldMap';
import { SourceError } from '../faults';
import { WGS84, type Mapping } from '../item';
import type { Cell, Source } from '../source';
import { guessLocation, type Examples } from './guessLocation';
import { EVENT_TITLE_NAMES, idNamesFor, leafName, plainName, USUAL_NAMES } from './names';
import { findDateOrder } from './times';

const EXAMPLE_COUNT = 20;

export function examplesOf({ records, columns }: Source): Examples {
  const examples: Examples = new Map(columns?.map((name) => [name, []]));
  // Without a header, any record may bring a new field.
  let wanted = columns ? columns.length * EXAMPLE_COUNT : Infinity;
  for (const { fields } of records) {
    fields.forEach((cell, name) => {
      const cells = examples.get(name) ?? [];
      if (cells.length === EXAMPLE_COUNT) return;
      examples.set(name, [...cells, cell]);
      wanted -= 1;
    });
    if (examples.size > limits.propCount) throw new SourceError('too_many_fields');
    if (wanted === 0) break;
  }
  return examples;
}

export function cellsOf({ records }: Source, name: string | null | undefined): Cell[] {
  if (!name) return [];
  return records.map(({ fields }) => fields.get(name)).filter((cell) => cell !== undefined);
}

/** A sensor or vehicle may report several times in one answer. */
export function mayRepeatIds(kind: SourceKind): boolean {
  return kind === 'iot' || (kind !== 'file' && isMovingKind(kind));
}

function usualNames(role: FieldRole, { kind, type }: Mapping): string[] {
  if (role === 'id') return idNamesFor(kind, type.name);
  const names = USUAL_NAMES[role] ?? [];
  if (role !== 'title') return names;
  if (kind === 'file') return [...names, `${plainName(type.name)}name`];
  return [...names, ...(mayRepeatIds(kind) ? idNamesFor(kind, type.name) : EVENT_TITLE_NAMES)];
}

/** Most records have it, and no two share it. Reports may, unless they are of the same moment. */
function identifies(name: string, { records }: Source, { kind, fieldMap }: Mapping): boolean {
  const moment = mayRepeatIds(kind) ? [fieldMap.metric, fieldMap.time] : [];
  const ids = new Set<string>();
  for (const { fields } of records) {
    const cell = fields.get(name);
    if (cell === undefined) continue;
    let id = String(cell);
    for (const part of moment) id += `\n${fields.get(part ?? '')}`;
    if (ids.has(id)) return false;
    ids.add(id);
  }
  return ids.size > records.length / 2;
}

function guessRole(
  role: FieldRole,
  source: Source,
  names: string[],
  mapping: Mapping,
): string | undefined {
  const usual = usualNames(role, mapping);
  const candidates = [plainName, leafName].flatMap((spell) =>
    usual.flatMap((wanted) => names.filter((name) => spell(name) === wanted)),
  );
  if (role !== 'id') return candidates[0];
  const unique = candidates.find((name) => identifies(name, source, mapping));
  return unique ?? (mayRepeatIds(mapping.kind) ? candidates[0] : undefined);
}

/** The admin's choices, spelled as this source spells them. */
function respell(chosen: FieldMap, names: string[]): FieldMap {
  const spelling = (given: string): string =>
    names.includes(given)
      ? given
      : (names.find((name) => plainName(name) === plainName(given)) ?? given);
  const fieldMap = { ...chosen, publicFields: chosen.publicFields?.map(spelling) };
  for (const role of fieldRoleSchema.options) {
    const given = chosen[role];
    if (given) fieldMap[role] = spelling(given);
  }
  return fieldMap;
}

export function hasOwnShapes({ records }: Source): boolean {
  return records.some(({ shape, warning }) => shape || warning);
}

export function locationCandidates({ epsg }: FieldMap, examples: Examples): FieldMap[] {
  return guessLocation(examples, Boolean(epsg) && epsg !== WGS84);
}

/** Fills the roles that the admin left open. Those that no field fits stay open. */
export function completeFieldMap(source: Source, examples: Examples, mapping: Mapping): FieldMap {
  const names = [...examples.keys()];
  const fieldMap: FieldMap = { ...source.roles, ...respell(mapping.fieldMap, names) };
  // The id comes last, as what must be unique about it depends on the time and the metric.
  const otherRoles = rolesByKind[mapping.kind].filter((role) => role !== 'id');
  for (const role of [...otherRoles, 'id'] as const) {
    if (fieldMap[role] !== undefined) continue;
    fieldMap[role] = guessRole(role, source, names, { ...mapping, fieldMap });
  }
  const times = [fieldMap.time, fieldMap.expires].flatMap((name) => cellsOf(source, name));
  fieldMap.dateOrder ??= findDateOrder(times);

  const isChosen = [fieldMap.lat, fieldMap.lng, fieldMap.location].some(
    (name) => name !== undefined,
  );
  if (isChosen || hasOwnShapes(source)) return fieldMap;
  const candidates = locationCandidates(fieldMap, examples);
  return candidates.length === 1 ? { ...fieldMap, ...candidates[0] } : fieldMap;
}
