import type { FeedFormat } from '@muster/domain/connectors/kinds';
import { SourceError } from '../faults';
import type { Page, PageSource, Source } from '../source';
import { isCutShortByArcgis, isEsriJson, readEsriFeatures, withArcgisPaging } from './arcgis';
import { isCapGeoJson, readCapGeoJson, readCapXml } from './cap';
import { readCsv } from './csv';
import { decodeJson, decodeText, decodeXml, treeOf } from './decode';
import { readFeatures } from './geojson';
import { readGeoRss } from './georss';
import { nextLinkIn, readJson, refuseErrorBody } from './json';
import { readMastodon } from './mastodon';
import { readSensorThings } from './sensorThings';
import { readSocrata } from './socrata';

export interface FeedReading {
  format: FeedFormat;
  recordsPath?: string;
  now: number;
}

function withNextPage(source: Source, json: unknown, page: Page): PageSource {
  // The "GeoJSON" link of an open data portal is often an ArcGIS query.
  if (isCutShortByArcgis(json, page)) return withArcgisPaging(source, json, page);
  return { ...source, next: source.records.length > 0 ? nextLinkIn(json) : [] };
}

function readAnyFeatures(json: unknown): Source {
  return isEsriJson(json) ? readEsriFeatures(json) : readFeatures(json);
}

function readJsonPage(page: Page, { format, recordsPath, now }: FeedReading): PageSource {
  const json = decodeJson(page.bytes);
  refuseErrorBody(json);
  switch (format) {
    case 'json':
    case 'geojson':
      if (isCapGeoJson(json)) return readCapGeoJson(json, now);
      return withNextPage(
        format === 'json' ? readJson(json, recordsPath) : readAnyFeatures(json),
        json,
        page,
      );
    case 'arcgis':
      if (!treeOf(json).features) throw new SourceError('not_a_layer');
      return withArcgisPaging(readAnyFeatures(json), json, page);
    case 'socrata':
      return readSocrata(json, page);
    case 'sensorthings':
      return readSensorThings(json);
    case 'mastodon':
      return readMastodon(json, page);
    case 'cap':
      return readCapGeoJson(json, now);
    default:
      throw new SourceError('wrong_format');
  }
}

function readCsvPage({ bytes }: Page): Source {
  const source = readCsv(bytes);
  // An empty table still has its header. A bare line of text is an error message.
  const hasHeader = (source.columns?.length ?? 0) > 1;
  if (source.records.length === 0 && !hasHeader) throw new SourceError('wrong_format');
  return source;
}

export function readPage(page: Page, reading: FeedReading): PageSource {
  // A feed in any format may state its error in JSON.
  if (/^\s*\{/.test(decodeText(page.bytes))) return readJsonPage(page, reading);
  switch (reading.format) {
    case 'csv':
      return readCsvPage(page);
    case 'georss':
      return readGeoRss(decodeXml(page.bytes));
    case 'cap':
      return readCapXml(decodeXml(page.bytes), reading.now);
    default:
      return readJsonPage(page, reading);
  }
}

export function readPages(pages: Page[], reading: FeedReading): Source {
  const sources = pages.map((page) => readPage(page, reading));
  const superseded = new Set<unknown>(sources.flatMap((source) => source.superseded ?? []));
  const records = sources
    .flatMap((source) => source.records)
    .filter(({ fields }) => !superseded.has(fields.get('id')));
  const endedCount = sources.reduce((sum, source) => sum + (source.endedCount ?? 0), 0);
  return { ...sources[0], records, endedCount };
}
