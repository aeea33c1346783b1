import { extname } from 'node:path';
import { SourceError } from '../faults';
import type { Source } from '../source';
import { readCsv } from './csv';
import { decodeJson } from './decode';
import { readFeatures } from './geojson';
import { readJson } from './json';
import { readKml, readKmz } from './kml';
import { readShapefile } from './shapefile';
import { readWorkbook } from './workbook';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export async function readFile({ name, bytes }: NamedFile, recordsPath?: string): Promise<Source> {
  switch (extname(name).toLowerCase()) {
    case '.csv':
    case '.tsv':
    case '.txt':
      return readCsv(bytes);
    case '.xlsx':
      return readWorkbook(bytes);
    case '.geojson':
      return readFeatures(decodeJson(bytes));
    case '.json':
      return readJson(decodeJson(bytes), recordsPath);
    case '.kml':
      return readKml(bytes);
    case '.kmz':
      return readKmz(bytes);
    case '.zip':
      return readShapefile(bytes);
    default:
      throw new SourceError('unknown_format');
  }
}
