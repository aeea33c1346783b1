import { strFromU8, type Unzipped } from 'fflate';
import { SourceError } from '../faults';
import type { Source } from '../source';
import { readFeatures } from './geojson';
import { onlyLayer, repack, unzip } from './zipped';

// The library takes these old datums for WGS 84, which puts each shape up to 200 m off.
const UNSHIFTED_DATUM = /North_American_(Datum_)?1927|European_1950|Deutsches_Hauptdreiecksnetz/;
const UNREADABLE_LETTER = '\uFFFD';

/** The parts belong together by name, which on Windows has no letter case. */
function partsIn(bytes: Uint8Array): Unzipped {
  const parts = Object.entries(unzip(bytes, /\.(shp|dbf|prj|cpg)$/i));
  return Object.fromEntries(parts.map(([name, content]) => [name.toLowerCase(), content]));
}

function checkDatum(prj: Uint8Array | undefined): void {
  const datum = prj && UNSHIFTED_DATUM.exec(strFromU8(prj))?.[0];
  if (datum) throw new SourceError('unknown_projection', datum);
}

/** Without a .cpg that it knows, the library assumes UTF-8, and garbles the letters that are not. */
function checkEncoding({ records }: Source, cpg: Uint8Array | undefined): void {
  if (cpg && /UTF-?8/i.test(strFromU8(cpg))) return;
  for (const { fields } of records) {
    fields.forEach((cell) => {
      if (String(cell).includes(UNREADABLE_LETTER)) throw new SourceError('shapefile_encoding');
    });
  }
}

export async function readShapefile(bytes: Uint8Array): Promise<Source> {
  const parts = partsIn(bytes);
  const layers = Object.keys(parts).flatMap((name) => (name.endsWith('.shp') ? { name } : []));
  const layer = onlyLayer(layers)?.name.replace(/\.shp$/, '');
  if (!layer || !parts[`${layer}.dbf`]) throw new SourceError('bad_shapefile');
  checkDatum(parts[`${layer}.prj`]);

  // The library is slow to load, so it waits until a file needs it.
  const { parseZip } = await import('shpjs');
  const collection = await parseZip(repack(parts)).catch(() => {
    throw new SourceError('bad_shapefile');
  });
  const source = readFeatures(collection);
  checkEncoding(source, parts[`${layer}.cpg`]);
  return source;
}
