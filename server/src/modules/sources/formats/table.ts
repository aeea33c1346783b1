import { limits } from '@muster/domain/limits';
import { SourceError } from '../faults';
import { isPairText, isShapeText } from '../mapping/location';
import { isDegreesName, isLocationName } from '../mapping/names';
import { toNumber } from '../mapping/values';
import type { Cell, SourceRecord } from '../source';
import { toCell, toFieldName } from './fields';
import { TableRow, type Sheet } from './tableRow';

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

/** A title may say "Location" too. A header names both axes, or has a location below that word. */
function headsLocations(row: unknown[], rowsBelow: unknown[][]): boolean {
  const names = row.map((value) => String(toCell(value) ?? ''));
  if (names.filter(isDegreesName).length > 1) return true;
  return names.some((name, column) => {
    const [next = ''] = filledCells(rowsBelow.map((below) => below[column]));
    const isLocation = toNumber(next) !== undefined || isShapeText(next) || isPairText(next);
    return isLocationName(name) && isLocation;
  });
}

function findHeader(top: unknown[][]): number {
  const widest = Math.max(...top.map((row) => filledCells(row).length));
  const isWide = (row: unknown[]): boolean => filledCells(row).length > widest / 2;
  const isAllText = (row: unknown[]): boolean =>
    filledCells(row).every((cell) => !/^-?\d+[.,]\d+$/.test(String(cell)) && !isShapeText(cell));

  const scores = top.map((row) => (isWide(row) && isAllText(row) ? headerScore(row) : 0));
  const best = Math.max(...scores);
  if (best <= 0) return top.findIndex(isWide);
  const sure = top.findIndex(
    (row, index) => scores[index] === best && headsLocations(row, top.slice(index + 1)),
  );
  return sure >= 0 ? sure : scores.indexOf(best);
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

/** Blank cells count, since some programs end every row but the header with a delimiter. */
function usualLength([header = [], ...rows]: unknown[][]): number {
  const lengths = rows.filter((row) => filledCells(row).length > 1).map((row) => row.length);
  const median = lengths.sort((a, b) => a - b)[Math.floor(lengths.length / 2)] ?? 0;
  return Math.max(header.length, median);
}

/** Takes a table's rows one by one, from the very first, so that a large one is never held twice. */
export class Table {
  readonly columns: string[];
  readonly records: (SourceRecord & { fields: TableRow })[] = [];
  rowCount = 0;
  private readonly headerRow: number;
  private readonly rowLength: number;
  private readonly sheet: Sheet;

  constructor(firstRows: unknown[][]) {
    const top = firstRows.slice(0, HEADER_SEARCH_ROWS);
    const headerIndex = findHeader(top);
    this.headerRow = headerIndex + 1;
    this.rowLength = usualLength(top.slice(headerIndex));
    this.columns = nameColumns(firstRows[headerIndex] ?? []);
    this.sheet = { positions: new Map(this.columns.map((name, position) => [name, position])) };
  }

  addRow(values: unknown[]): void {
    this.rowCount += 1;
    const cells = values.map((value) => toCell(value) ?? '');
    const width = cells.findLastIndex((cell) => cell !== '') + 1;
    if (width === 0 || this.rowCount <= this.headerRow) return;
    if (this.records.length === limits.importRecords) throw new SourceError('too_many_records');

    // Its cells have shifted, so its coordinates cannot be trusted.
    const isTooLong = width > this.columns.length || cells.length > this.rowLength;
    const fault = isTooLong ? 'extra_cells' : undefined;
    this.records.push({ row: this.rowCount, fields: new TableRow(this.sheet, cells), fault });
  }
}
