import { limits } from '@muster/domain/limits';
import { SourceError } from '../faults';
import { isLocationName } from '../mapping/names';
import type { Cell, Source, SourceRecord } from '../source';
import { toCell, toFieldName } from './fields';
import { TableRow } from './tableRow';

/** Titles and notes may stand above a header, up to this many rows. */
export const HEADER_SEARCH_ROWS = 30;

function filledCells(row: unknown[]): Cell[] {
  return row.flatMap((value) => toCell(value) ?? []);
}

/** The width of a row that names a location column, or else zero. */
export function headerScore(row: unknown[]): number {
  const cells = filledCells(row);
  return cells.some((cell) => isLocationName(String(cell))) ? cells.length : 0;
}

function findHeader(rows: unknown[][]): number {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const widest = Math.max(...top.map((row) => filledCells(row).length));
  const isWide = (row: unknown[]): boolean => filledCells(row).length > widest / 2;
  const isAllText = (row: unknown[]): boolean =>
    filledCells(row).every((cell) => !/^-?\d+[.,]\d+$/.test(String(cell)));

  const scores = top.map((row) => (isWide(row) && isAllText(row) ? headerScore(row) : 0));
  const best = Math.max(...scores);
  return best > 0 ? scores.indexOf(best) : top.findIndex(isWide);
}

function nameColumns(header: unknown[]): string[] {
  const width = header.findLastIndex((value) => toCell(value) !== undefined) + 1;
  if (width > limits.propCount) throw new SourceError('too_many_fields');
  const names: string[] = [];
  for (const value of header.slice(0, width)) {
    const name = toFieldName(String(toCell(value) ?? ''));
    const isUsable = name !== '' && !names.includes(name);
    names.push(isUsable ? name : toFieldName(`(${names.length + 1}) ${name}`));
  }
  return names;
}

/** Undefined for an empty row. */
function toRecord(
  values: unknown[],
  positions: Map<string, number>,
  row: number,
): SourceRecord | undefined {
  const cells = values.map(toCell);
  const width = cells.findLastIndex((cell) => cell !== undefined) + 1;
  if (width === 0) return undefined;
  // Its cells have shifted, so its coordinates cannot be trusted.
  const fault = width > positions.size ? 'extra_cells' : undefined;
  return { row, fields: new TableRow(positions, cells), fault };
}

/** Empties `rows` as it goes, so that a large table is not held twice. */
export function readTable(rows: unknown[][]): Source {
  const headerIndex = findHeader(rows);
  const columns = nameColumns(rows[headerIndex] ?? []);
  const positions = new Map(columns.map((name, position) => [name, position]));
  const records: SourceRecord[] = [];
  for (let index = headerIndex + 1; index < rows.length; index += 1) {
    const record = toRecord(rows[index] ?? [], positions, index + 1);
    rows[index] = [];
    if (record) records.push(record);
    if (records.length > limits.importRecords) throw new SourceError('too_many_records');
  }
  return { records, columns };
}
