import Papa from 'papaparse';
import { SourceError } from '../faults';
import { isDegreesName } from '../mapping/names';
import type { Source } from '../source';
import { decodeText } from './decode';
import { HEADER_SEARCH_ROWS, headerScore, readTable } from './table';

const { parse } = Papa;

const DELIMITERS = [',', ';', '\t', '|'];

/** Title rows and decimal commas mislead Papa Parse's own guess, so the header decides first. */
function findDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS });
    return Math.max(0, ...data.map(headerScore));
  });
  const best = Math.max(...scores);
  if (best > 1) return DELIMITERS[scores.indexOf(best)];
  return parse(text, { preview: HEADER_SEARCH_ROWS, skipEmptyLines: 'greedy' }).meta.delimiter;
}

// Three digits after the mark could be thousands, so they are no evidence either way.
const SURE_DECIMAL_COMMA = /^[-+−]?[\d.]+,(\d{1,2}|\d{4,})$/;
const SURE_DECIMAL_POINT = /^[-+−]?[\d,]+\.(\d{1,2}|\d{4,})$/;
const COMMA_STYLE_NUMBER = /^[-+−]?(\d+|\d{1,3}(\.\d{3})+)(,\d+)?$/;

/** Undefined when no number in the file tells. */
function usesDecimalCommas({ records, columns = [] }: Source): boolean | undefined {
  const degreeColumns = columns.filter(isDegreesName);
  let balance = 0;
  for (const { fields } of records) {
    for (const name of columns) {
      const text = String(fields.get(name) ?? '');
      if (degreeColumns.includes(name) && /^-?\d+[.,]\d+$/.test(text)) return text.includes(',');
      if (SURE_DECIMAL_COMMA.test(text)) balance += 1;
      if (SURE_DECIMAL_POINT.test(text)) balance -= 1;
    }
  }
  return balance === 0 ? undefined : balance > 0;
}

function swapNumberMarks({ records }: Source): void {
  for (const { fields } of records) {
    fields.forEach((cell, name) => {
      if (!COMMA_STYLE_NUMBER.test(String(cell))) return;
      const swapped = String(cell).replace(/[.,]/g, (mark) => (mark === ',' ? '.' : ','));
      fields.set(name, swapped);
    });
  }
}

export function readCsv(bytes: Uint8Array): Source {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (/^\s*(\{|\[\s*[{\]]|<\?xml)/.test(text)) throw new SourceError('wrong_format');

  const { data, errors } = parse<string[]>(text, { delimiter: findDelimiter(text) });
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) throw new SourceError('bad_csv', (broken.row ?? 0) + 1);

  const source = readTable(data);
  const hasCommas = usesDecimalCommas(source);
  if (hasCommas) swapNumberMarks(source);
  return { ...source, hasDecimalPoints: hasCommas !== undefined };
}
