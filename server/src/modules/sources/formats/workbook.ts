import { SourceError } from '../faults';
import { examplesOf, locationCandidates } from '../mapping/guess';
import type { Source } from '../source';
import { withLeadingZeros } from './leadingZeros';
import { Table } from './table';
import { onlyLayer, repack, unzip } from './zipped';

/** A sheet that holds only a chart comes without rows. */
function readSheet(rows: unknown[][] = []): Source {
  const table = new Table(rows);
  for (const row of rows) table.addRow(row);
  return { records: table.records, columns: table.columns };
}

export async function readWorkbook(bytes: Uint8Array): Promise<Source> {
  // The library is slow to load, so it waits until a file needs it.
  const { default: readWorkbookSheets } = await import('read-excel-file/node');
  const parts = withLeadingZeros(unzip(bytes, /\.(xml|rels)$/));
  const sheets = await readWorkbookSheets(repack(parts)).catch(() => {
    throw new SourceError('bad_workbook');
  });
  const tables = sheets
    .map(({ sheet, data }) => ({ name: sheet, ...readSheet(data) }))
    .filter(({ records }) => records.length > 0);
  const located = tables.filter((table) => locationCandidates({}, examplesOf(table)).length > 0);
  const [longest] = tables.toSorted((a, b) => b.records.length - a.records.length);
  return onlyLayer(located) ?? longest ?? { records: [] };
}
