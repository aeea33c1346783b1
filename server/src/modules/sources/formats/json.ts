import { deniesAccess, SourceError } from '../faults';
import type { Source } from '../source';
import { isEsriJson, readEsriFeatures } from './arcgis';
import { isTree, listOf, textOf, treeOf } from './decode';
import { toFields } from './fields';
import { readFeatures } from './geojson';

const SEARCH_DEPTH = 4;
const NEVER_RECORDS = /^(_?links|errors|warnings|meta|metadata|fields|columns)$/i;

function wordsOf(error: unknown): string {
  const { message, details, detail, code } = treeOf(error);
  const words = [error, message, ...listOf(details), detail].map(textOf).filter(Boolean);
  return words.join(' ') || String(code ?? '');
}

/** Many services answer a failure with HTTP 200. Taking that for "no records" would empty the map. */
export function refuseErrorBody(json: unknown): void {
  const { error, errors, success, ok, status } = treeOf(json);
  const [stated] = [...listOf(error), ...listOf(errors)].filter(Boolean);
  const hasFailed = success === false || ok === false || /^(error|fail)/i.test(textOf(status));
  if (!stated && !hasFailed) return;

  const isAboutAccess = deniesAccess(Number(treeOf(stated).code));
  const words = wordsOf(stated) || wordsOf(json);
  throw new SourceError(isAboutAccess ? 'access_denied' : 'feed_error', words);
}

/** The next page, where the usual conventions put it. */
export function nextLinkIn(json: unknown): string[] {
  const document = treeOf(json);
  const { links, pagination, next } = document;
  const listed = listOf(links).find((link) => treeOf(link).rel === 'next');
  const candidates = [
    treeOf(listed).href,
    treeOf(links).next,
    treeOf(pagination).next,
    document['@iot.nextLink'],
    document['@odata.nextLink'],
    next,
  ];
  return candidates
    .map(textOf)
    .filter((link) => /^https?:|[/?]/.test(link))
    .slice(0, 1);
}

function findLists(value: unknown, path: string[] = []): [path: string, list: unknown[]][] {
  if (Array.isArray(value)) {
    return value.length === 0 || value.some(isTree) ? [[path.join('.'), value]] : [];
  }
  if (path.length === SEARCH_DEPTH) return [];
  return Object.entries(treeOf(value))
    .filter(([name]) => !NEVER_RECORDS.test(name))
    .flatMap(([name, inner]) => findLists(inner, [...path, name]));
}

function valueAt(json: unknown, path: string): unknown {
  return path === '' ? json : path.split('.').reduce((inner, name) => treeOf(inner)[name], json);
}

export function readJson(json: unknown, chosenPath?: string): Source {
  if (!chosenPath && isEsriJson(json)) return readEsriFeatures(json);
  if (!chosenPath && /^Feature/.test(textOf(treeOf(json).type))) return readFeatures(json);

  const recordPaths = findLists(json).map(([path]) => path);
  const recordsPath = chosenPath ?? (recordPaths.length === 1 ? recordPaths[0] : undefined);
  const list = recordsPath === undefined ? undefined : valueAt(json, recordsPath);
  if (!Array.isArray(list)) return { records: [], recordPaths };

  const records = list.map((record) => ({ fields: toFields(treeOf(record)) }));
  return { records, recordPaths, roles: { recordsPath } };
}
