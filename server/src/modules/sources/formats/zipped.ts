import { limits } from '@muster/domain/limits';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import { orFault, SourceError } from '../faults';
import { isLocationName } from '../mapping/names';
import type { Source } from '../source';
import { readFeatures } from './geojson';
import { readKml } from './kml';
import { Table } from './table';

// The workbook and shapefile libraries are slow to load, so they wait until a file needs them.

/** No entry unpacks to more than the size it declares, so their sum bounds the memory. */
function unzip(bytes: Uint8Array, wanted: RegExp): Unzipped {
  let total = 0;
  return orFault('bad_zip', () =>
    unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        if (!wanted.test(name) || name.startsWith('__MACOSX')) return false;
        total += Math.max(size, originalSize);
        if (total > limits.importBytes) throw new SourceError('too_large');
        return true;
      },
    }),
  );
}

/** For libraries that unzip by themselves and set no limit. */
function repack(files: Unzipped): Buffer {
  return Buffer.from(zipSync(files, { level: 0 }));
}

function readSheet(rows: unknown[][]): Source {
  const table = new Table(rows);
  for (const row of rows) table.addRow(row);
  return { records: table.records, columns: table.columns };
}

export async function readWorkbook(bytes: Uint8Array): Promise<Source> {
  const { default: readWorkbookSheets } = await import('read-excel-file/node');
  const sheets = await readWorkbookSheets(repack(unzip(bytes, /\.(xml|rels)$/))).catch(() => {
    throw new SourceError('bad_workbook');
  });
  const tables = sheets
    .map(({ sheet, data }) => ({ name: sheet, ...readSheet(data) }))
    .filter(({ records }) => records.length > 0);
  const located = tables.filter(({ columns }) => columns?.some(isLocationName));
  if (located.length > 1) {
    throw new SourceError('several_layers', located.map(({ name }) => name).join(', '));
  }
  return located[0] ?? tables[0] ?? { records: [] };
}

export async function readShapefile(bytes: Uint8Array): Promise<Source> {
  const files = unzip(bytes, /\.(shp|dbf|prj|cpg)$/i);
  const layers = Object.keys(files).filter((name) => /\.shp$/i.test(name));
  if (layers.length > 1) throw new SourceError('several_layers', layers.join(', '));
  const { parseZip } = await import('shpjs');
  const collection = await parseZip(repack(files)).catch(() => {
    throw new SourceError('bad_shapefile');
  });
  return readFeatures(collection);
}

export function readKmz(bytes: Uint8Array): Source {
  const files = unzip(bytes, /\.kml$/i);
  const [kml, ...others] = Object.values(files);
  if (others.length > 0) throw new SourceError('several_layers', Object.keys(files).join(', '));
  if (!kml) throw new SourceError('wrong_format');
  return readKml(kml);
}
