import { RowError, SourceError } from '../faults';
import { staffTitleOf, WGS84, type Item, type Mapped, type Mapping } from '../item';
import { Packer } from '../packing';
import type { SourceRecord } from '../source';
import { readContent, type Column } from './content';
import { readDetails } from './details';
import { mayRepeatIds } from './guess';
import type { Identity } from './identity';
import { readLocation } from './location';
import { checkInDegrees, extentOf, toGeometry, type Extent } from './shapes';
import { checkForSlip } from './slips';

interface Plan {
  mapping: Mapping;
  columns: Column[];
  epsg: number;
  identify: (record: SourceRecord) => Identity;
}

export interface Outcome extends Pick<
  Mapped,
  'refused' | 'refusedKeys' | 'notices' | 'tooOldCount'
> {
  keys: Set<string>;
  packer: Packer;
  /** Of each sensor or vehicle. They are packed last, as a further report may change one. */
  reports: Map<string, Item>;
  extents: Record<Extent, number>;
}

/** The later report stands, and a sensor keeps the readings of both. */
function mergeReports(first: Item, second: Item): Item {
  const later = (second.time ?? '') >= (first.time ?? '') ? second : first;
  first.measurement?.readings.push(...(second.measurement?.readings ?? []));
  return { ...later, measurement: first.measurement };
}

function keep(outcome: Outcome, item: Item, record: SourceRecord, mapping: Mapping): void {
  const { keys, packer, reports } = outcome;
  const earlier = reports.get(item.key);
  const isFurtherReport = earlier !== undefined && item.time !== earlier.time;
  if (keys.has(item.key) && !isFurtherReport) {
    const field = mapping.fieldMap.id ?? '';
    const id = record.fields.get(field);
    if (mapping.kind === 'file') throw new SourceError('id_repeats', `${field}: ${id}`);
    throw new RowError('repeated_id', id);
  }
  keys.add(item.key);
  if (item.time && mapping.keptSince && item.time <= mapping.keptSince) {
    outcome.tooOldCount += 1;
  } else if (mayRepeatIds(mapping.kind)) {
    reports.set(item.key, earlier ? mergeReports(earlier, item) : item);
  } else {
    packer.add(item);
  }
}

function mapRecord(outcome: Outcome, record: SourceRecord, row: number, plan: Plan): void {
  const { mapping, columns, epsg, identify } = plan;
  const { fields, warning } = record;
  let identity: Identity | undefined;
  try {
    identity = identify(record);
    if (record.fault) throw new RowError(record.fault);
    const geometry = toGeometry(readLocation(record, mapping.fieldMap));
    outcome.extents[extentOf(geometry)] += 1;
    if (epsg === WGS84) {
      checkInDegrees(geometry);
      checkForSlip(geometry, mapping.home);
    }

    const { key, content } = identity;
    const { title, staffTitle, notes, props } = readContent(fields, columns, mapping);
    const details = readDetails(record, mapping);
    const item = {
      row,
      key,
      content,
      title,
      staffTitle,
      notes,
      props,
      geometry,
      warning,
      ...details,
    };
    keep(outcome, item, record, mapping);
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    if (warning && identity && error.code !== 'repeated_id') {
      const title = staffTitleOf(readContent(fields, [], mapping));
      outcome.notices.push({ key: identity.key, title, ...warning });
      return;
    }
    outcome.refused.push({ row, code: error.code, detail: error.detail });
    if (identity) outcome.refusedKeys.push(identity.key);
  }
}

export function mapRecords(records: SourceRecord[], plan: Plan): Outcome {
  const outcome: Outcome = {
    keys: new Set(),
    packer: new Packer(),
    reports: new Map(),
    refused: [],
    refusedKeys: [],
    notices: [],
    tooOldCount: 0,
    extents: { degrees: 0, swapped: 0, projected: 0 },
  };
  records.forEach((record, index) => mapRecord(outcome, record, record.row ?? index + 1, plan));
  for (const item of outcome.reports.values()) {
    item.measurement?.readings.sort((a, b) => (a.at ?? '').localeCompare(b.at ?? ''));
    outcome.packer.add(item);
  }
  return outcome;
}
