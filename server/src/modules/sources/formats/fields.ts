import { limits } from '@muster/domain/limits';
import { SourceError } from '../faults';
import type { Cell, Fields } from '../source';
import { shorten, storable } from '../text';
import { isTree } from './decode';

function dateToText(date: Date): string | undefined {
  if (Number.isNaN(date.getTime())) return undefined;
  // A spreadsheet's dates have no zone, and its reader gives them as UTC.
  return date.toISOString().replace(/(T00:00:00)?\.\d+Z$/, '');
}

export function toCell(value: unknown): Cell | undefined {
  if (typeof value === 'string') return storable(value) || undefined;
  if (typeof value === 'number') return Number.isFinite(value) ? value : undefined;
  if (typeof value === 'boolean') return value;
  return value instanceof Date ? dateToText(value) : undefined;
}

export function toFieldName(name: string): string {
  return shorten(storable(name), limits.propKeyLength);
}

function isBranch(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !(value instanceof Date);
}

/** A shape stays whole, as text, and a list of plain values is joined. */
function collapse(value: unknown): unknown {
  if (isTree(value) && value.type && value.coordinates) {
    return JSON.stringify({ type: value.type, coordinates: value.coordinates });
  }
  return Array.isArray(value) && !value.some(isBranch) ? value.join(', ') : value;
}

/** Names each nested value by its path, as in `unit.name`. */
export function toFields(tree: object): Fields {
  const fields = new Map<string, Cell>();

  function add(branch: object, path: string[]): void {
    if (path.length >= limits.inputDepth) throw new SourceError('too_complex');
    for (const [name, inner] of Object.entries(branch)) {
      const value = collapse(inner);
      const cell = toCell(value);
      if (isBranch(value)) add(value, [...path, name]);
      else if (cell !== undefined && name) fields.set(toFieldName([...path, name].join('.')), cell);
    }
  }

  add(tree, []);
  return fields;
}
