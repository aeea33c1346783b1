import type { SourceKind } from '@muster/domain/connectors/kinds';
import { limits } from '@muster/domain/limits';
import { fieldRoleSchema, type FieldRole } from '@muster/domain/sources/fieldMap';
import { SourceError } from '../faults';
import { nothingMapped, WGS84, type Mapped, type Mapping } from '../item';
import type { Source } from '../source';
import { shorten } from '../text';
import { planColumns } from './content';
import { hasLockedVideo } from './details';
import { completeFieldMap, examplesOf, hasOwnShapes, locationCandidates } from './guess';
import type { Examples } from './guessLocation';
import { createIdentifier } from './identity';
import { isGeoJsonText, systemNamedIn } from './location';
import { mapRecords, type Outcome } from './mapRecords';
import { checkForCommonSlip } from './slips';

const EXAMPLE_LENGTH = 60;

/** A feed may leave out a field that is empty in every record, but a table keeps its header. */
function neededRoles({ columns }: Source, kind: SourceKind): FieldRole[] {
  if (kind === 'file') return fieldRoleSchema.options;
  return columns ? ['id', 'lat', 'lng', 'location'] : ['id'];
}

function checkFields(source: Source, examples: Examples, { kind, fieldMap }: Mapping): void {
  if (source.records.length > limits.importRecords) throw new SourceError('too_many_records');
  if (source.recordPaths && !source.roles) throw new SourceError('no_records_path');
  if (source.records.length === 0 && kind === 'file') throw new SourceError('no_records');
  if (source.records.length === 0 && !source.columns) return;

  const needed = neededRoles(source, kind);
  const missing = needed.map((role) => fieldMap[role]).find((name) => name && !examples.has(name));
  if (missing) throw new SourceError('missing_field', missing);
  if (kind === 'iot' && !fieldMap.value) throw new SourceError('needs_value_field');

  const { lat, lng, location, place } = fieldMap;
  if ((lat && lng) || location || place || hasOwnShapes(source)) return;
  const rivals = locationCandidates(fieldMap, examples).flatMap(Object.values);
  if (rivals.length === 0) throw new SourceError('no_location_fields');
  throw new SourceError('rival_location_fields', rivals.join(', '));
}

/** When most coordinates are not degrees, the few that fit do so by chance. */
function checkExtents({ degrees, swapped, projected }: Outcome['extents']): void {
  if (projected > degrees + swapped) throw new SourceError('needs_projection');
  if (swapped > degrees) throw new SourceError('swapped_coordinates');
}

function toItems(
  source: Source,
  examples: Examples,
  mapping: Mapping,
  isIdChosen: boolean,
): Partial<Mapped> {
  const { fieldMap, isPublic } = mapping;
  const names = [...examples.keys()];
  const columns = planColumns(source, names, mapping);
  const [firstLocation] = examples.get(fieldMap.location ?? '') ?? [];
  const ownSystem = fieldMap.lat || fieldMap.location ? systemNamedIn(firstLocation) : source.epsg;
  const epsg = ownSystem ?? fieldMap.epsg ?? WGS84;

  const identify = createIdentifier(source, names, mapping, isIdChosen);
  const { extents, ...outcome } = mapRecords(source.records, { mapping, columns, epsg, identify });
  if (epsg === WGS84) checkExtents(extents);
  checkForCommonSlip(outcome.refused, outcome.keys.size);

  const reports = [...outcome.reports.values()];
  const ticked = columns.filter(({ name }) => fieldMap.publicFields?.includes(name));
  const locked = source.records.filter(({ fields }) => hasLockedVideo(fields, fieldMap));
  const metrics = new Set(reports.flatMap(({ measurement }) => measurement?.metric || []));
  return {
    epsg,
    looksLikeDegrees: extents.degrees > extents.projected,
    metrics: [...metrics].slice(0, limits.choiceCount),
    lockedVideoCount: locked.length,
    propKeys: columns.map(({ key }) => key),
    publicProps: isPublic ? ticked.map(({ key }) => key) : null,
    chunks: outcome.packer.finish(),
    itemCount: outcome.keys.size - outcome.tooOldCount,
    tooOldCount: outcome.tooOldCount,
    endedCount: source.endedCount ?? 0,
    refused: outcome.refused,
    refusedKeys: outcome.refusedKeys,
    notices: outcome.notices,
  };
}

/** A fault that a different field map could mend comes back with the fields to choose from. */
export function mapSource(source: Source, chosen: Mapping): Mapped {
  const examples = examplesOf(source);
  const mapping = { ...chosen, fieldMap: completeFieldMap(source, examples, chosen) };
  const described: Mapped = {
    ...nothingMapped,
    fields: [...examples].map(([name, [cell = '']]) => ({
      name,
      example: isGeoJsonText(cell) ? '' : shorten(hidePassword(String(cell)), EXAMPLE_LENGTH),
    })),
    fieldMap: mapping.fieldMap,
    hasShapes: hasOwnShapes(source),
    recordPaths: source.recordPaths?.slice(0, limits.choiceCount) ?? [],
  };
  try {
    checkFields(source, examples, mapping);
    return { ...described, ...toItems(source, examples, mapping, Boolean(chosen.fieldMap.id)) };
  } catch (error) {
    if (error instanceof SourceError) return { ...described, fault: error.fault };
    throw error;
  }
}

function hidePassword(text: string): string {
  return text.replace(/:\/\/[^/\s]*@/, '://');
}
