import { RowError } from '../faults';
import type { Item, Mapping } from '../item';
import type { Source, SourceRecord } from '../source';
import { digest } from '../text';
import { mayRepeatIds } from './guess';
import { readLocation } from './location';
import { plainName, ROW_NUMBER_NAMES } from './names';

export type Identity = Pick<Item, 'key' | 'content'>;

// An index cannot hold a key of any length.
const LONGEST_KEY = 300;

/** Another file's row 1 is another thing, unless the admin says that the number identifies it. */
function isGuessedRowNumber(
  { records }: Source,
  { kind, fieldMap }: Mapping,
  isChosen: boolean,
): boolean {
  const { id } = fieldMap;
  if (kind !== 'file' || isChosen || !id) return false;
  const countsRows = ({ fields }: SourceRecord): boolean => {
    const number = Number(fields.get(id) ?? 0);
    return Number.isInteger(number) && number <= records.length;
  };
  return ROW_NUMBER_NAMES.includes(plainName(id)) || records.every(countsRows);
}

/** Returns a function to call once for each record, in order. */
export function createIdentifier(
  source: Source,
  names: string[],
  mapping: Mapping,
  isIdChosen: boolean,
): (record: SourceRecord) => Identity {
  const { kind, fieldMap } = mapping;
  const idField = fieldMap.id ?? '';
  const needsSamePlace = isGuessedRowNumber(source, mapping, isIdChosen);
  // Neither the order of the columns nor their letter case makes a record another one.
  const columns = names
    .map((name) => ({ name, plain: plainName(name) }))
    .sort((a, b) => a.plain.localeCompare(b.plain, 'en'));
  const prefix = kind === 'file' ? `${plainName(idField)}=` : '';
  const timesSeen = new Map<string, number>();

  function contentOf({ fields, shape }: SourceRecord): string {
    let text = JSON.stringify(shape ?? null);
    for (const { name, plain } of columns) {
      const cell = fields.get(name);
      // No cell holds a NUL.
      if (cell !== undefined) text += `\0${plain}=${cell}`;
    }
    const sum = digest(text);
    if (fields.get(idField) !== undefined) return sum;

    // Without an id, identical records are told apart by their order.
    const earlier = timesSeen.get(sum) ?? 0;
    timesSeen.set(sum, earlier + 1);
    return earlier === 0 ? sum : `${sum}.${earlier}`;
  }

  function keyOf(record: SourceRecord, content: string): string {
    const id = record.fields.get(idField);
    if (kind === 'iot') {
      return digest([
        id ?? readLocation(record, fieldMap),
        record.fields.get(fieldMap.metric ?? ''),
      ]);
    }
    if (id === undefined && mayRepeatIds(kind)) throw new RowError('no_id');
    if (id === undefined) return content;
    const key = prefix + String(id);
    if (needsSamePlace) return digest([key, readLocation(record, fieldMap)]);
    return key.length > LONGEST_KEY ? digest(key) : key;
  }

  return (record) => {
    const content = contentOf(record);
    return { content, key: keyOf(record, content) };
  };
}
