import Papa from 'papaparse';
import { SourceError } from '../faults';
import { isDegreesName } from '../mapping/names';
import type { Cell, Source } from '../source';
import { decodeText } from './decode';
import { HEADER_SEARCH_ROWS, headerScore, Table } from './table';

const { parse } = Papa;

const DELIMITERS = [',', ';', '\t', '|'];

function firstRows(text: string, delimiter?: string): string[][] {
  // The fast mode would split the whole text into lines first.
  return parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: HEADER_SEARCH_ROWS,
    fastMode: false,
  }).data;
}

/** Title rows and decimal commas mislead Papa Parse's own guess, so the header decides first. */
function findDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(0, ...firstRows(text, delimiter).map(headerScore)),
  );
  const best = Math.max(...scores);
  if (best > 1) return DELIMITERS[scores.indexOf(best)];
  return parse(text, { preview: HEADER_SEARCH_ROWS, skipEmptyLines: 'greedy' }).meta.delimiter;
}

// Three digits after the mark could be thousands, so they are no evidence either way.
const SURE_DECIMAL_COMMA = /^[-+−]?[\d.]+,(\d{1,2}|\d{4,})$/;
const SURE_DECIMAL_POINT = /^[-+−]?[\d,]+\.(\d{1,2}|\d{4,})$/;
const COMMA_STYLE_NUMBER = /^[-+−]?(\d+|\d{1,3}(\.\d{3})+)(,\d+)?$/;

/** Undefined when no number in the file tells. */
function usesDecimalCommas({ records, columns }: Table): boolean | undefined {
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

function swapNumberMarks(cell: Cell): Cell {
  const text = String(cell);
  if (!COMMA_STYLE_NUMBER.test(text)) return cell;
  return text.replace(/[.,]/g, (mark) => (mark === ',' ? '.' : ','));
}

function parseTable(text: string): Table {
  const delimiter = findDelimiter(text);
  const table = new Table(firstRows(text, delimiter));
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      const isBroken = errors.some(({ type }) => type === 'Quotes');
      if (isBroken) throw new SourceError('bad_csv', table.rowCount + 1);
      table.addRow(data);
    },
  });
  return table;
}

export function readCsv(bytes: Uint8Array): Source {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (/^\s*(\{|\[\s*[{\]]|<\?xml)/.test(text)) throw new SourceError('wrong_format');

  const table = parseTable(text);
  const { records, columns } = table;
  const hasCommas = usesDecimalCommas(table);
  if (hasCommas) for (const record of records) record.fields = record.fields.map(swapNumberMarks);
  return { records, columns, hasDecimalPoints: hasCommas !== undefined };
}
