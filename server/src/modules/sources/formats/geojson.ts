import { SourceError } from '../faults';
import type { Source, SourceRecord } from '../source';
import { textOf, treeOf, type Tree } from './decode';
import { toFields } from './fields';

function toRecord(feature: unknown): SourceRecord {
  const { id, properties, geometry } = treeOf(feature);
  return { fields: toFields({ id, ...treeOf(properties) }), shape: geometry ?? undefined };
}

/** Older GeoJSON names its system, as in `urn:ogc:def:crs:EPSG::2263`. */
function namedSystem(document: Tree): number | undefined {
  if (!document.crs) return undefined;
  const name = textOf(treeOf(treeOf(document.crs).properties).name);
  if (/CRS:?8[34]$/i.test(name)) return undefined;
  const code = /EPSG.*[:/](\d{1,6})$/i.exec(name)?.[1];
  if (!code) throw new SourceError('unknown_projection', name);
  return Number(code);
}

function featuresIn(document: Tree): unknown[] {
  if (Array.isArray(document.features)) return document.features;
  if (document.type === 'Feature') return [document];
  if (document.coordinates || document.geometries) return [{ geometry: document }];
  throw new SourceError('wrong_format');
}

export function readFeatures(json: unknown): Source {
  const document = treeOf(json);
  return { records: featuresIn(document).map(toRecord), epsg: namedSystem(document) };
}
