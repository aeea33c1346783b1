import { arcgisToGeoJSON } from '@terraformer/arcgis';
import { SourceError } from '../faults';
import type { Page, PageSource, Source } from '../source';
import { parameterOf, withDefaults, withParameters } from './address';
import { listOf, textOf, treeOf, type Tree } from './decode';
import { toFields } from './fields';

const WEB_MERCATOR = 3857;
const ESRI_WEB_MERCATOR = [102100, 102113];
// Servers cap their pages at a multiple of this.
const SMALLEST_CAP = 500;

export function firstArcgisPage(endpoint: string): string {
  const url = new URL(endpoint);
  if (/\/(Feature|Map)Server\/?$/i.test(url.pathname)) throw new SourceError('not_a_layer');
  url.pathname = url.pathname.replace(/(\/\d+)\/?$/, '$1/query');
  const query = withDefaults(url.href, { where: '1=1', outFields: '*' });
  return withParameters(query, { outSR: 4326, f: 'json' });
}

export function isEsriJson(json: unknown): boolean {
  const { features, type, geometryType } = treeOf(json);
  if (!Array.isArray(features) || type === 'FeatureCollection') return false;
  return Boolean(geometryType) || features.every((feature) => treeOf(feature).attributes);
}

function fieldsOfType({ fields }: Tree, type: string): string[] {
  return listOf(fields)
    .map(treeOf)
    .filter((field) => field.type === type)
    .map((field) => textOf(field.name));
}

function toShape(geometry: unknown): unknown {
  try {
    const shape = arcgisToGeoJSON({ ...treeOf(geometry), spatialReference: undefined });
    return shape.type ? shape : undefined;
  } catch {
    // It is no GeoJSON either, so its record is refused and the others are kept.
    return geometry;
  }
}

export function readEsriFeatures(json: unknown): Source {
  const document = treeOf(json);
  const dateFields = fieldsOfType(document, 'esriFieldTypeDate');
  const records = listOf(document.features).map((feature) => {
    const { attributes, geometry } = treeOf(feature);
    const values = Object.entries(treeOf(attributes)).map(([name, value]) => {
      const isDate = typeof value === 'number' && dateFields.includes(name);
      return [name, isDate ? new Date(value).toJSON() : value];
    });
    return { fields: toFields(Object.fromEntries(values)), shape: toShape(geometry) };
  });

  const { latestWkid, wkid } = treeOf(document.spatialReference);
  const code = Number(latestWkid ?? wkid);
  return { records, epsg: ESRI_WEB_MERCATOR.includes(code) ? WEB_MERCATOR : code || undefined };
}

const AFTER_ID = / AND \S+ > \d+$/;

/** Old servers ignore offsets, so they are asked for the rows past the last one that they gave. */
function pageAfterLastId(address: string, document: Tree, { records }: Source): string {
  const [typed = 'OBJECTID'] = fieldsOfType(document, 'esriFieldTypeOID');
  const idField = textOf(document.objectIdFieldName) || typed;
  const lastId = records.reduce(
    (last, { fields }) => Math.max(last, Number(fields.get(idField))),
    0,
  );
  if (Number.isNaN(lastId)) throw new SourceError('paging_stuck');

  const where = parameterOf(address, 'where') ?? '1=1';
  const filter = AFTER_ID.test(where) ? where.replace(AFTER_ID, '') : `(${where})`;
  return withParameters(address, {
    where: `${filter} AND ${idField} > ${lastId}`,
    resultOffset: 0,
  });
}

function pageAtNextOffset(address: string, count: number): string {
  // A filter can empty a page that still used up its share of the offsets.
  const size = count || Number(parameterOf(address, 'resultRecordCount')) || SMALLEST_CAP;
  const resultOffset = Number(parameterOf(address, 'resultOffset')) + size;
  return withParameters(address, { resultOffset, resultRecordCount: size });
}

function limitFlagIn({ exceededTransferLimit, properties }: Tree): unknown {
  return exceededTransferLimit ?? treeOf(properties).exceededTransferLimit;
}

/** An address with a count of its own and no offset asks for just those rows. */
export function isCutShortByArcgis(json: unknown, { url }: Page): boolean {
  const asksForFew = parameterOf(url, 'resultRecordCount') && !parameterOf(url, 'resultOffset');
  return Boolean(limitFlagIn(treeOf(json))) && !asksForFew;
}

export function withArcgisPaging(source: Source, json: unknown, page: Page): PageSource {
  const document = treeOf(json);
  const count = source.records.length;
  // Old servers cut a page short without saying so.
  const hasMore = limitFlagIn(document) ?? (count > 0 && count % SMALLEST_CAP === 0);
  if (!hasMore) return source;

  const pagesById = AFTER_ID.test(parameterOf(page.url, 'where') ?? '');
  if (page.isRepeat && count > 0) {
    if (pagesById) throw new SourceError('paging_stuck');
    return { records: [], next: [pageAfterLastId(page.url, document, source)] };
  }
  const next = pagesById
    ? pageAfterLastId(page.url, document, source)
    : pageAtNextOffset(page.url, count);
  return { ...source, next: [next] };
}
